import { calculateSaleMedians } from './saleSummary';

const buildSale = (price, areaSqft, isPriced = true) => ({
  price,
  areaSqft,
  psf: price / areaSqft,
  isPriced,
});

const TWO_SALES = [buildSale(1_000_000, 500), buildSale(1_200_000, 800)];
const BULK_SALE = buildSale(90_000_000, 30_000, false);

test('the medians exclude a bulk sale', () => {
  const sales = [...TWO_SALES, buildSale(1_800_000, 1000), BULK_SALE];
  expect(calculateSaleMedians(sales)).toEqual({
    medianPsf: 1800,
    medianPrice: 1_200_000,
    medianAreaSqft: 800,
  });
});

test('two priced sales have no medians', () => {
  expect(calculateSaleMedians([...TWO_SALES, BULK_SALE])).toBeNull();
});
