import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

const MARGIN = { top: 10, right: 12, bottom: 24 };
const TICK_CHARACTER_WIDTH = 7.2;
const TICK_GAP = 10;
const Y_TICK_SPACING = 56;
const X_TICK_SPACING = 56;
const DOT_RADIUS = 2.8;
const SPARSE_DOT_RADIUS = 4;
const MAX_SPARSE_DOT_COUNT = 60;

const hasValue = point => point.y !== null;

/** Widens a domain whose values are all equal, so that its scale is defined. */
const padDomain = ([min, max], padding) =>
  min === max ? [min - padding, max + padding] : [min, max];

const buildCirclePath = (x, y, radius) =>
  `M${(x - radius).toFixed(1)},${y.toFixed(1)}a${radius},${radius} 0 1,0 ${2 * radius},0a${radius},${radius} 0 1,0 ${-2 * radius},0`;

const buildLinePath = points =>
  line(
    point => point.left,
    point => point.top,
  ).digits(1)(points);

const buildAreaPath = (points, baseline) =>
  area(
    point => point.left,
    baseline,
    point => point.top,
  ).digits(1)(points);

const projectPoints = (points, xScale, yScale) =>
  points
    .filter(hasValue)
    .map(point => ({ ...point, left: xScale(point.x), top: yScale(point.y) }));

/** Whole-number ticks; a domain too short to hold one gets its year at the left edge. */
const buildXTicks = (xScale, formatX) => {
  const [left, right] = xScale.range();
  const ticks = xScale
    .ticks(Math.max(2, (right - left) / X_TICK_SPACING))
    .filter(Number.isInteger)
    .map(value => ({ label: formatX(value), left: xScale(value) }));
  const firstValue = Math.floor(xScale.domain()[0]);
  return ticks.length > 0 ? ticks : [{ label: formatX(firstValue), left }];
};

/**
 * Lays out a line chart for both the screen and the PDF renderer.
 *
 * `series` is `[{points: [{x, y}], ...}]` and `dots` is `[{x, y}]`. A point whose `y` is null is
 * skipped. At least one point or dot must have a value. `xDomain` and `minLabelLength` align the
 * chart with another one.
 */
export const buildLineChartGeometry = ({
  series,
  dots = [],
  width,
  height,
  formatY,
  formatX = String,
  xDomain,
  minLabelLength = 0,
}) => {
  const allPoints = [...series.flatMap(item => item.points), ...dots].filter(
    hasValue,
  );
  const bottom = height - MARGIN.bottom;
  const yTickCount = Math.max(2, (bottom - MARGIN.top) / Y_TICK_SPACING);
  const yExtent = extent(allPoints, point => point.y);
  const yScale = scaleLinear()
    .domain(padDomain(yExtent, Math.abs(yExtent[0]) * 0.05 || 1))
    .range([bottom, MARGIN.top])
    .nice(yTickCount);
  const yTicks = yScale
    .ticks(yTickCount)
    .map(value => ({ label: formatY(value), top: yScale(value) }));

  const labelLength = Math.max(
    minLabelLength,
    ...yTicks.map(tick => tick.label.length),
  );
  const left = labelLength * TICK_CHARACTER_WIDTH + TICK_GAP;
  const right = width - MARGIN.right;
  const xScale = scaleLinear()
    .domain(
      xDomain ??
        padDomain(
          extent(allPoints, point => point.x),
          0.5,
        ),
    )
    .range([left + TICK_GAP, right - DOT_RADIUS]);
  const projectedDots = projectPoints(dots, xScale, yScale);
  const isSparse = dots.length <= MAX_SPARSE_DOT_COUNT;

  return {
    plot: { left, right, top: MARGIN.top, bottom },
    xScale,
    xTicks: buildXTicks(xScale, formatX),
    yTicks,
    dots: projectedDots,
    dotsPath: projectedDots
      .map(dot =>
        buildCirclePath(
          dot.left,
          dot.top,
          isSparse ? SPARSE_DOT_RADIUS : DOT_RADIUS,
        ),
      )
      .join(''),
    dotOpacity: isSparse ? 0.7 : 0.32,
    lines: series
      .map(item => ({
        ...item,
        points: projectPoints(item.points, xScale, yScale),
      }))
      .filter(item => item.points.length > 0)
      .map(item => ({
        ...item,
        path: buildLinePath(item.points),
        areaPath: item.isFilled ? buildAreaPath(item.points, bottom) : null,
      })),
  };
};

/** Lays out an axis-free line of `values`, or returns null with fewer than two of them. */
export const buildSparklineGeometry = ({ values, width, height }) => {
  const points = values.map((y, x) => ({ x, y })).filter(hasValue);
  if (points.length < 2) {
    return null;
  }
  const inset = 4;
  const xScale = scaleLinear(
    extent(points, point => point.x),
    [1, width - inset],
  );
  const yScale = scaleLinear(
    extent(points, point => point.y),
    [height - inset, inset],
  );
  const projectedPoints = projectPoints(points, xScale, yScale);
  return {
    path: buildLinePath(projectedPoints),
    areaPath: buildAreaPath(projectedPoints, height),
    lastPoint: projectedPoints[projectedPoints.length - 1],
  };
};
