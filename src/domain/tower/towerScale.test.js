import { findReferenceMetrics, getStepIndex } from './towerScale';

test.each([
  [1800, 0],
  [1801, 1],
  [1940, 1],
  [1941, 2],
  [2059, 2],
  [2060, 3],
  [2199, 3],
  [2200, 4],
])('%p psf against a median of 2,000 is step %p', (psf, expected) => {
  expect(getStepIndex({ psf }, 2000)).toBe(expected);
});

test('a sale takes the middle step when there is no median', () => {
  expect(getStepIndex({ psf: 5000 }, undefined)).toBe(2);
});

test('the reference is the shortest period that has a median', () => {
  const metricsByPeriod = {
    12: { data: { medianPsf: null } },
    24: { data: { medianPsf: 2100 } },
    60: { data: { medianPsf: 1900 } },
  };
  expect(findReferenceMetrics(metricsByPeriod).medianPsf).toBe(2100);
});
