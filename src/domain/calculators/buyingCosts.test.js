import { calculateBuyingCosts } from './buyingCosts';

const calculate = inputs =>
  calculateBuyingCosts({
    price: 1_500_000,
    buyerProfile: 'citizen',
    homeCount: 0,
    loanCount: 0,
    ratePct: 3,
    tenureYears: 30,
    ...inputs,
  });

test.each([
  [35, 1_125_000],
  [36, 825_000],
])(
  'a first purchase over 30 years at age %i allows %i',
  (age, expectedLoan) => {
    expect(calculate({ age }).loan).toBe(expectedLoan);
  },
);

test('cash needed is the down payment, both duties and the fees', () => {
  const inputs = { buyerProfile: 'permanentResident', otherFees: 3000 };
  expect(calculate(inputs).cashNeeded).toBe(375_000 + 44_600 + 75_000 + 3000);
});

test('a home owned without a loan leaves the loan limit unchanged', () => {
  expect(calculate({ homeCount: 1 }).loan).toBe(1_125_000);
});

test('an outstanding loan raises the minimum cash', () => {
  expect(calculate({ loanCount: 1 }).minCash).toBe(375_000);
});
