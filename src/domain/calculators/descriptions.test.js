import { describeLoanAgeRule } from './descriptions';

const LONG_LOAN_LIMIT = { isLongLoan: true, loanPct: 55 };
const STANDARD_LIMIT = { isLongLoan: false, loanPct: 75 };

test.each([
  [{ age: 45, tenureYears: 25 }, 'up to 20 years'],
  [{ age: 25, tenureYears: 35 }, 'up to 30 years'],
  [{ tenureYears: 35 }, 'up to 30 years'],
])('a long loan for %j suggests a tenure of %s', (inputs, expectedText) => {
  expect(describeLoanAgeRule(inputs, LONG_LOAN_LIMIT)).toContain(expectedText);
});

test('no tenure is suggested from age 65', () => {
  const inputs = { age: 65, tenureYears: 10 };
  expect(describeLoanAgeRule(inputs, LONG_LOAN_LIMIT)).not.toContain('tenure');
});

test('without an age, the assumed age is stated', () => {
  expect(describeLoanAgeRule({ tenureYears: 25 }, STANDARD_LIMIT)).toContain(
    '40 or younger',
  );
});
