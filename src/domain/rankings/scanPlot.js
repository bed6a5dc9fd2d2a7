const KM_PER_DEGREE = 111.195;
const SINGAPORE_LAT = 1.35;
// The flat projection differs from the server's great-circle distance by far less than this.
const RADIUS_TOLERANCE = 1.01;

const BADGE_COUNT = 3;
export const BADGE_RADIUS = 9;
const BADGE_SPACING = 2 * BADGE_RADIUS;
const MIN_CENTRE_CLEARANCE = BADGE_RADIUS + 3;
const DIRECTION_COUNT = 12;

// No offset, then a near and a far circle of offsets.
const BADGE_OFFSETS = [0, BADGE_SPACING, 2 * BADGE_SPACING].flatMap(length =>
  Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return { x: length * Math.cos(angle), y: length * Math.sin(angle) };
  }),
);

const getDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Puts each badge on its marker, or beside it where it would hide the centre or another badge. */
const layOutBadges = (markers, origin, ringRadius) => {
  const badges = [];
  const isFree = candidate =>
    getDistance(candidate, origin) >= MIN_CENTRE_CLEARANCE &&
    getDistance(candidate, origin) <= ringRadius * RADIUS_TOLERANCE &&
    badges.every(badge => getDistance(candidate, badge) >= BADGE_SPACING);
  for (const marker of markers) {
    const { x, y } =
      BADGE_OFFSETS.map(offset => ({
        x: marker.x + offset.x,
        y: marker.y + offset.y,
      })).find(isFree) ?? marker;
    badges.push({ marker, x, y });
  }
  return badges;
};

/**
 * Lays out `rows` around `point` in a square of side `size`, north up. Returns the `centre`
 * coordinate, the `ringRadius` that stands for `radiusKm`, one of `markers` per row (`{row,
 * position (1-based), x, y, isApproximate}`) and the `badges` (`{marker, x, y}`) that number the top three.
 */
export const buildScanPlot = ({ point, radiusKm, rows, size }) => {
  const centre = size / 2;
  const origin = { x: centre, y: centre };
  const ringRadius = centre - BADGE_RADIUS;
  const scaleY = (KM_PER_DEGREE * ringRadius) / radiusKm;
  const scaleX = scaleY * Math.cos((SINGAPORE_LAT * Math.PI) / 180);

  const markers = rows
    .map((row, index) => ({
      row,
      position: index + 1,
      x: centre + (row.project.lng - point.lng) * scaleX,
      y: centre - (row.project.lat - point.lat) * scaleY,
      isApproximate: row.project.isPositionApproximate,
    }))
    // The rows of the previous scan stay on screen while the next one loads.
    .filter(
      marker => getDistance(marker, origin) <= ringRadius * RADIUS_TOLERANCE,
    );
  const topMarkers = markers.filter(({ position }) => position <= BADGE_COUNT);

  return {
    centre,
    ringRadius,
    markers,
    badges: layOutBadges(topMarkers, origin, ringRadius),
  };
};

/** The marker whose badge is under `touch`, else the nearest one, or null when there is none. */
export const findTouchedMarker = ({ markers, badges }, touch) =>
  badges.find(badge => getDistance(badge, touch) <= BADGE_RADIUS)?.marker ??
  markers.reduce(
    (nearest, marker) =>
      nearest && getDistance(nearest, touch) <= getDistance(marker, touch)
        ? nearest
        : marker,
    null,
  );
