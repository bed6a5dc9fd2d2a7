import {
  buildComparisonItem,
  buildReadyRows,
} from '../../testing/comparisonFixtures';
import {
  buildMeasureChart,
  buildPriceSeries,
  selectVisibleSeries,
} from './charts';

describe('buildMeasureChart', () => {
  const buildGainChart = gains =>
    buildMeasureChart(
      'capitalGain',
      buildReadyRows(
        gains.map((capitalGainPct, index) =>
          buildComparisonItem(`p${index}`, { metrics: { capitalGainPct } }),
        ),
      ),
      'psf',
    );

  test('orders the bars from highest to lowest, with n/a last', () => {
    const { bars } = buildGainChart([null, -2, 6]);

    expect(bars.map(bar => bar.text)).toEqual(['+6.0%', '−2.0%', 'n/a']);
  });

  test('measures positive values from the left edge', () => {
    expect(buildGainChart([8, 2]).bars).toMatchObject([
      { start: 0, length: 1 },
      { start: 0, length: 0.25 },
    ]);
  });

  test('extends a negative value to the left of zero', () => {
    expect(buildGainChart([6, -2])).toMatchObject({
      zero: 0.25,
      bars: [
        { start: 0.25, length: 0.75 },
        { start: 0, length: 0.25 },
      ],
    });
  });

  test('has empty bars when every value is zero or n/a', () => {
    const { bars } = buildGainChart([0, null]);

    expect(bars.map(bar => bar.length)).toEqual([0, 0]);
  });

  test('shows a rate in the chosen unit', () => {
    const rows = buildReadyRows([buildComparisonItem('a')]);

    expect(buildMeasureChart('price', rows, 'psm').summary).toBe(
      'Median price psm: Project a $21,528.',
    );
  });
});

describe('buildPriceSeries', () => {
  const buildSeries = (mediansById, unit = 'psf') =>
    buildPriceSeries(
      buildReadyRows(
        Object.entries(mediansById).map(([id, medians]) =>
          buildComparisonItem(id, {
            quarterlyPsf: medians.map((medianPsf, index) => ({
              quarter: `2026Q${index + 1}`,
              medianPsf,
            })),
          }),
        ),
      ),
      unit,
    );

  test('omits a project without a quarterly median', () => {
    const series = buildSeries({ a: [null], b: [2000] });

    expect(series.map(({ key }) => key)).toEqual(['b']);
  });

  test('puts the longest history first', () => {
    const series = buildSeries({ a: [1500], b: [2000, 2100] });

    expect(series.map(({ key }) => key)).toEqual(['b', 'a']);
  });

  test('converts to the chosen unit', () => {
    const [series] = buildSeries({ a: [1000] }, 'psm');

    expect(series.points[0].y).toBeCloseTo(10_763.9);
  });
});

describe('selectVisibleSeries', () => {
  const listVisibleKeys = visibilityByKey =>
    selectVisibleSeries(
      [...'abcdefg'].map(key => ({ key })),
      visibilityByKey,
    )
      .map(({ key }) => key)
      .join('');

  test('starts with the first five', () => {
    expect(listVisibleKeys({})).toBe('abcde');
  });

  test('follows the choices of the user', () => {
    expect(listVisibleKeys({ a: false, g: true })).toBe('bcdeg');
  });
});
