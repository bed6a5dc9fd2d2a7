const KM_PER_DEGREE = 111.195;
const SINGAPORE_LAT = 1.35;
const NUMBERED_MARKER_COUNT = 3;
const NUMBERED_MARKER_RADIUS = 9;
const MARKER_RADIUS = 3.5;
// The flat projection differs from the server's great-circle distance by far less than this.
const RADIUS_TOLERANCE = 1.01;

/**
 * Lays out `rows` around `point` in a square of side `size`, north up. Returns the `centre`
 * coordinate, the `ringRadius` that stands for `radiusKm`, and `markers` in drawing order: each
 * is `{row, position (1-based), x, y, radius, isNumbered, isApproximate}`.
 */
export const buildScanPlot = ({ point, radiusKm, rows, size }) => {
  const centre = size / 2;
  const ringRadius = centre - NUMBERED_MARKER_RADIUS;
  const scaleY = (KM_PER_DEGREE * ringRadius) / radiusKm;
  const scaleX = scaleY * Math.cos((SINGAPORE_LAT * Math.PI) / 180);

  const markers = rows
    .map((row, index) => {
      const isNumbered = index < NUMBERED_MARKER_COUNT;
      return {
        row,
        position: index + 1,
        x: centre + (row.project.lng - point.lng) * scaleX,
        y: centre - (row.project.lat - point.lat) * scaleY,
        radius: isNumbered ? NUMBERED_MARKER_RADIUS : MARKER_RADIUS,
        isNumbered,
        isApproximate: row.project.isPositionApproximate,
      };
    })
    // The rows of the previous scan stay on screen while the next one loads.
    .filter(
      ({ x, y }) =>
        Math.hypot(x - centre, y - centre) <= ringRadius * RADIUS_TOLERANCE,
    )
    .reverse();

  return { centre, ringRadius, markers };
};

/** The marker nearest to a touch at `{x, y}`, or null when there are no markers. */
export const findNearestMarker = (markers, { x, y }) => {
  const getDistance = marker => Math.hypot(marker.x - x, marker.y - y);
  return markers.reduce(
    (nearest, marker) =>
      nearest && getDistance(nearest) < getDistance(marker) ? nearest : marker,
    null,
  );
};
