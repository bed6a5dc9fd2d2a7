import {
  buildLineChartGeometry,
  buildSparklineGeometry,
} from './chartGeometry';

const SIZE = { width: 400, height: 200 };

const buildGeometry = points =>
  buildLineChartGeometry({ series: [{ points }], formatY: String, ...SIZE });

test('a single point lies inside the plot', () => {
  const { plot, lines } = buildGeometry([{ x: 2026.2, y: 2000 }]);
  const [{ left, top }] = lines[0].points;
  expect(
    left > plot.left &&
      left < plot.right &&
      top > plot.top &&
      top < plot.bottom,
  ).toBe(true);
});

test('a point without a value is skipped', () => {
  const { lines } = buildGeometry([
    { x: 1, y: 5 },
    { x: 2, y: null },
    { x: 3, y: 7 },
  ]);
  expect(lines[0].points.map(point => point.x)).toEqual([1, 3]);
});

test('a domain inside one year is labelled with that year', () => {
  const { xTicks } = buildGeometry([
    { x: 2026.2, y: 1 },
    { x: 2026.7, y: 2 },
  ]);
  expect(xTicks.map(tick => tick.label)).toEqual(['2026']);
});

test('a sparkline needs two values', () => {
  expect(buildSparklineGeometry({ values: [null, 2000], ...SIZE })).toBeNull();
});
