import { calculateMortgage } from './mortgage';

const calculate = inputs =>
  calculateMortgage({
    price: 1_000_000,
    ratePct: 3,
    tenureYears: 25,
    ...inputs,
  });

test.each([
  ['no down payment', {}, 4742.11],
  ['a 25% down payment', { downPaymentPct: 25 }, 3556.58],
  ['a 100% down payment', { downPaymentPct: 100 }, 0],
  ['0% interest', { ratePct: 0 }, 3333.33],
  ['15% interest', { ratePct: 15 }, 12_808.31],
  ['a 1-year tenure', { tenureYears: 1 }, 84_693.7],
  ['a 35-year tenure', { tenureYears: 35 }, 3848.5],
  ['a price of 1', { price: 1 }, 0.0047],
  ['a price of 100,000,000', { price: 100_000_000 }, 474_211.31],
])('the instalment with %s', (_name, inputs, expectedInstalment) => {
  expect(calculate(inputs).instalment).toBeCloseTo(expectedInstalment, 2);
});

test('total interest is every instalment less the loan', () => {
  expect(calculate().totalInterest).toBeCloseTo(422_633.94, 2);
});

test('a loan at 0% has no interest', () => {
  expect(calculate({ ratePct: 0 }).totalInterest).toBeCloseTo(0, 6);
});

test('the balance after one year equals twelve monthly steps', () => {
  const { instalment, schedule } = calculate();
  let expectedBalance = 1_000_000;
  for (let month = 0; month < 12; month += 1) {
    expectedBalance = expectedBalance * 1.0025 - instalment;
  }
  expect(schedule[1].balance).toBeCloseTo(expectedBalance, 4);
});

test('the balance is zero in the last year', () => {
  expect(calculate().schedule.at(-1)).toMatchObject({ year: 25, balance: 0 });
});
