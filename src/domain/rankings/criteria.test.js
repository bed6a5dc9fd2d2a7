import { compactCriteria, listActiveFilters } from './criteria';

test.each([
  [{ maxPrice: 1_800_000 }, 'psf', 'Up to $1.80m'],
  [{ minPrice: 900_000, maxPrice: 1_200_000 }, 'psf', '$900k to $1.20m'],
  [{ minAreaSqft: 1076.39 }, 'psm', 'From 100 sq m'],
  [{ maxPsf: 2000 }, 'psm', 'Up to $21,528 psm'],
  [{ type: 'nonLanded' }, 'psf', 'Condo or apartment'],
  [{ tenure: 'freehold' }, 'psf', 'Freehold'],
  [{ district: [9, 10] }, 'psf', 'D9, D10'],
  [{ segment: 'CCR' }, 'psf', 'Core central'],
  [{ minYieldPct: 3.5 }, 'psf', 'Yield from 3.5%'],
  [{ minVolume: 10 }, 'psf', 'At least 10 sales'],
])('%j in %s reads "%s"', (criteria, unit, expected) => {
  const labels = listActiveFilters(criteria, unit).map(({ label }) => label);
  expect(labels).toEqual([expected]);
});

test('compacting drops empty fields and keeps zero', () => {
  expect(
    compactCriteria({
      type: null,
      maxPrice: undefined,
      district: [],
      minYieldPct: 0,
    }),
  ).toStrictEqual({ minYieldPct: 0 });
});
