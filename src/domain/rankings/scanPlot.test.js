import { buildRankedRow } from '../../testing/rankingFixtures';
import { buildScanPlot, findNearestMarker } from './scanPlot';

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

test('the first three are numbered and drawn last', () => {
  const { markers } = buildPlot([{}, {}, {}, {}]);
  expect(markers.map(marker => [marker.position, marker.isNumbered])).toEqual([
    [4, false],
    [3, true],
    [2, true],
    [1, true],
  ]);
});

test('a touch finds the nearest marker', () => {
  const { markers } = buildPlot([{ eastKm: 1 }, { eastKm: -1 }, {}]);
  expect(findNearestMarker(markers, { x: 40, y: 90 }).position).toBe(2);
});

test('a touch on an empty plot finds nothing', () => {
  expect(findNearestMarker([], { x: 0, y: 0 })).toBeNull();
});
