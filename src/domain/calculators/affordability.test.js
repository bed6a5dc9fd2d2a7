import { calculateAffordability } from './affordability';

// This income allows a loan of 1,152,036.
const calculate = inputs =>
  calculateAffordability({
    fixedIncome: 10_000,
    buyerProfile: 'citizen',
    homeCount: 0,
    loanCount: 0,
    ratePct: 3,
    tenureYears: 30,
    ...inputs,
  });

test("without savings, the income's loan is 75% of the price", () => {
  expect(calculate()).toMatchObject({
    maxPrice: 1_536_048,
    bindingLimit: 'tdsr',
  });
});

test('a lower loan-to-value limit does not raise the price', () => {
  expect(calculate({ age: 50 }).maxPrice).toBe(1_536_048);
});

test('small savings set the price through loan-to-value', () => {
  expect(calculate({ savings: 250_000 + 24_600 })).toMatchObject({
    maxPrice: 1_000_000,
    bindingLimit: 'ltv',
  });
});

test("large savings add to the income's loan", () => {
  const savings = 2_000_000 - 1_152_036 + 69_600;
  expect(calculate({ savings })).toMatchObject({
    maxPrice: 2_000_000,
    bindingLimit: 'tdsr',
  });
});

test('savings also pay the additional duty', () => {
  const inputs = { buyerProfile: 'foreigner', savings: 274_600 + 600_000 };
  expect(calculate(inputs).maxPrice).toBe(1_000_000);
});

test('MSR sets the price of an executive condo from the developer', () => {
  expect(calculate({ isNewExecutiveCondo: true }).bindingLimit).toBe('msr');
});

test('an income used up by debt affords nothing', () => {
  expect(calculate({ monthlyDebt: 6000 })).toMatchObject({
    maxPrice: 0,
    costs: { cashNeeded: 0 },
  });
});

test("no limit is named at the calculator's maximum price", () => {
  expect(calculate({ fixedIncome: 1_000_000 })).toMatchObject({
    maxPrice: 100_000_000,
    bindingLimit: null,
  });
});
