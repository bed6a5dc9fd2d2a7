import { calculateIncomeLimits, getLoanToValueLimit } from './loanLimits';

describe('loan-to-value', () => {
  test.each([
    [0, 30, 75, 5],
    [1, 30, 45, 25],
    [2, 30, 35, 25],
    [0, 31, 55, 10],
    [1, 31, 25, 25],
    [2, 31, 15, 25],
  ])(
    'with %i loans over %i years is %i percent, with %i percent in cash',
    (loanCount, tenureYears, loanPct, minCashPct) => {
      const limit = getLoanToValueLimit({ loanCount, tenureYears });
      expect(limit).toMatchObject({ loanPct, minCashPct });
    },
  );

  test('for an entity is 15 percent', () => {
    const inputs = { buyerProfile: 'entity', tenureYears: 25 };
    expect(getLoanToValueLimit(inputs).loanPct).toBe(15);
  });
});

describe('income limits', () => {
  const calculate = inputs =>
    calculateIncomeLimits({ ratePct: 3, tenureYears: 25, ...inputs });

  test('TDSR on 10,000 over 30 years allows 1,152,036', () => {
    const inputs = { fixedIncome: 10_000, tenureYears: 30 };
    expect(calculate(inputs).tdsrLoan).toBe(1_152_036);
  });

  test('TDSR counts 70% of variable income and subtracts debt', () => {
    const inputs = {
      fixedIncome: 8000,
      variableIncome: 4000,
      monthlyDebt: 1000,
    };
    expect(calculate(inputs).tdsrLoan).toBe(935_895);
  });

  test('TDSR allows no loan when debt exceeds the ratio', () => {
    expect(calculate({ fixedIncome: 5000, monthlyDebt: 3000 }).tdsrLoan).toBe(
      0,
    );
  });

  test.each([
    [0, 4],
    [5, 5],
  ])(
    'a loan at %i percent is tested at %i percent',
    (ratePct, expectedRatePct) => {
      const { stressRatePct } = calculate({ fixedIncome: 8000, ratePct });
      expect(stressRatePct).toBe(expectedRatePct);
    },
  );

  const executiveCondo = { fixedIncome: 8000, isNewExecutiveCondo: true };

  test('MSR on 8,000 over 25 years allows 454,685', () => {
    expect(calculate(executiveCondo).msrLoan).toBe(454_685);
  });

  test('MSR subtracts housing debt only', () => {
    const debts = { monthlyDebt: 500, monthlyHousingDebt: 1200 };
    expect(calculate({ ...executiveCondo, ...debts }).msrLoan).toBe(227_342);
  });

  test('MSR does not apply to other homes', () => {
    expect(calculate({ fixedIncome: 8000 }).msrLoan).toBeNull();
  });
});
