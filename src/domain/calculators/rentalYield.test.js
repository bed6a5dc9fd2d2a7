import { calculateRentalYield } from './rentalYield';

const calculate = inputs =>
  calculateRentalYield({
    price: 1_000_000,
    monthlyRent: 4000,
    annualValue: 45_000,
    monthlyMaintenance: 300,
    vacantMonths: 1,
    agentFeeMonths: 0.5,
    ratePct: 3,
    tenureYears: 25,
    buyerProfile: 'citizen',
    homeCount: 0,
    ...inputs,
  });

test("gross yield is a year's rent over the price", () => {
  expect(calculate().grossYieldPct).toBeCloseTo(4.8, 6);
});

test('net rent subtracts tax, maintenance, vacancy and agent fees', () => {
  expect(calculate().annualNetRent).toBe(48_000 - 6600 - 3600 - 4000 - 2000);
});

test('net yield divides by the price plus both duties', () => {
  const expectedYieldPct = (31_800 / (1_000_000 + 24_600 + 200_000)) * 100;
  expect(calculate({ homeCount: 1 }).netYieldPct).toBeCloseTo(
    expectedYieldPct,
    6,
  );
});

test("the annual value defaults to a year's rent", () => {
  expect(calculate({ annualValue: undefined }).annualValue).toBe(48_000);
});

test('cash flow subtracts the instalment of a 75% loan by default', () => {
  expect(calculate().monthlyCashFlow).toBeCloseTo(2650 - 3556.58, 2);
});

test('cash flow without a loan is the net rent', () => {
  expect(calculate({ downPaymentPct: 100 }).monthlyCashFlow).toBe(2650);
});
