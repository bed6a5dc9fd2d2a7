import { buildRankedRow } from '../../testing/rankingFixtures';
import { BADGE_RADIUS, buildScanPlot, findTouchedMarker } from './scanPlot';

const POINT = { lat: 1.3, lng: 103.8 };
const DEGREES_PER_KM = 1 / 111.195;

const buildRowAt = ({ northKm = 0, eastKm = 0 }) =>
  buildRankedRow({
    project: {
      lat: POINT.lat + northKm * DEGREES_PER_KM,
      lng: POINT.lng + eastKm * DEGREES_PER_KM,
    },
  });

const buildPlot = offsets =>
  buildScanPlot({
    point: POINT,
    radiusKm: 2,
    rows: offsets.map(buildRowAt),
    size: 200,
  });

test('a project due north at the radius is at the top of the ring', () => {
  const { centre, ringRadius, markers } = buildPlot([{ northKm: 2 }]);
  expect(markers[0].x).toBeCloseTo(centre);
  expect(markers[0].y).toBeCloseTo(centre - ringRadius);
});

test('a project due east at half the radius is halfway to the right', () => {
  const { centre, ringRadius, markers } = buildPlot([{ eastKm: 1 }]);
  expect(markers[0].x).toBeCloseTo(centre + ringRadius / 2, 1);
  expect(markers[0].y).toBeCloseTo(centre);
});

test('a project outside the radius has no marker', () => {
  expect(buildPlot([{ northKm: 2.5 }]).markers).toEqual([]);
});

test('only the top three have a badge', () => {
  const { badges } = buildPlot([{}, {}, {}, {}]);
  expect(badges.map(badge => badge.marker.position)).toEqual([1, 2, 3]);
});

test('a badge with room sits on its marker', () => {
  const { badges, markers } = buildPlot([{ eastKm: 1 }]);
  expect(badges[0]).toMatchObject({ x: markers[0].x, y: markers[0].y });
});

test('the badges of projects at one position do not overlap', () => {
  const [first, second] = buildPlot([{ eastKm: 1 }, { eastKm: 1 }]).badges;
  expect(
    Math.hypot(first.x - second.x, first.y - second.y),
  ).toBeGreaterThanOrEqual(2 * BADGE_RADIUS);
});

test('a touch finds the nearest marker', () => {
  const plot = buildPlot([{ eastKm: 1 }, { eastKm: -1 }, {}]);
  expect(findTouchedMarker(plot, { x: 40, y: 90 }).position).toBe(2);
});

test('a touch on a displaced badge finds its marker', () => {
  const plot = buildPlot([{ eastKm: 1 }, { eastKm: 1 }]);
  expect(findTouchedMarker(plot, plot.badges[1]).position).toBe(2);
});

test('a touch on an empty plot finds nothing', () => {
  expect(findTouchedMarker(buildPlot([]), { x: 0, y: 0 })).toBeNull();
});
