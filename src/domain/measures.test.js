import { explainMissingMeasure } from './measures';

const STRATA_PROJECT = { areaBasis: 'strata' };

const buildMetrics = overrides => ({
  startMonth: '2024-10',
  endMonth: '2026-09',
  medianPsf: 2288,
  yieldPct: null,
  capitalGainPct: null,
  rentalCount: 0,
  firstWindowSaleCount: 5,
  lastWindowSaleCount: 5,
  ...overrides,
});

test('a measure with a value needs no explanation', () => {
  expect(
    explainMissingMeasure('price', buildMetrics(), STRATA_PROJECT),
  ).toBeNull();
});

test('a missing gain names a first window with too few sales', () => {
  const metrics = buildMetrics({ firstWindowSaleCount: 2 });
  expect(
    explainMissingMeasure('capitalGain', metrics, STRATA_PROJECT),
  ).toContain('Only 2 sales in Oct 2024 to Mar 2025');
});

test('a missing gain names a last window with too few sales', () => {
  const metrics = buildMetrics({ lastWindowSaleCount: 1 });
  expect(
    explainMissingMeasure('capitalGain', metrics, STRATA_PROJECT),
  ).toContain('Only 1 sale in Apr 2026 to Sep 2026');
});

test('a missing yield names the missing leases', () => {
  expect(
    explainMissingMeasure('yield', buildMetrics(), STRATA_PROJECT),
  ).toContain('No leases in Oct 2024 to Sep 2026');
});

test('a land-basis project has no yield because of its area basis', () => {
  expect(
    explainMissingMeasure('yield', buildMetrics(), { areaBasis: 'land' }),
  ).toContain('land area');
});

test('a land-basis project has no like-for-like gain because of its area basis', () => {
  const metrics = buildMetrics({ adjustedGainPct: null });
  expect(
    explainMissingMeasure('adjustedGain', metrics, { areaBasis: 'land' }),
  ).toContain('land area');
});
