import { calculateAnnuityFactor } from './mortgage';
import { DEBT_SERVICING, LOAN_TO_VALUE } from './rules';

/**
 * Returns `{loanPct, minCashPct, isLongLoan}`. `loanCount` is 0, 1, or 2 for two or more.
 * Without an `age`, the loan is taken to end by the standard age.
 */
export const getLoanToValueLimit = ({
  buyerProfile,
  loanCount,
  tenureYears,
  age,
}) => {
  if (buyerProfile === 'entity') {
    return { ...LOAN_TO_VALUE.entityLimit, isLongLoan: false };
  }
  const isLongLoan =
    tenureYears > LOAN_TO_VALUE.maxStandardTenureYears ||
    (age !== undefined && age + tenureYears > LOAN_TO_VALUE.maxStandardEndAge);
  const limits = isLongLoan
    ? LOAN_TO_VALUE.longLoanLimits
    : LOAN_TO_VALUE.standardLimits;
  return { ...limits[loanCount], isLongLoan };
};

/** The largest loans under TDSR and MSR. `msrLoan` is null except for an EC from the developer. */
export const calculateIncomeLimits = ({
  fixedIncome,
  variableIncome = 0,
  monthlyDebt = 0,
  monthlyHousingDebt = 0,
  isNewExecutiveCondo = false,
  ratePct,
  tenureYears,
}) => {
  const stressRatePct = Math.max(ratePct, DEBT_SERVICING.minStressRatePct);
  const annuityFactor = calculateAnnuityFactor({
    ratePct: stressRatePct,
    tenureYears,
  });
  const assessedIncome =
    fixedIncome +
    (variableIncome * DEBT_SERVICING.variableIncomeSharePct) / 100;
  const calculateMaxLoan = (ratioPct, debt) => {
    const maxInstalment = (assessedIncome * ratioPct) / 100 - debt;
    return Math.floor(Math.max(0, maxInstalment) * annuityFactor);
  };

  return {
    stressRatePct,
    tdsrLoan: calculateMaxLoan(
      DEBT_SERVICING.totalDebtRatioPct,
      monthlyDebt + monthlyHousingDebt,
    ),
    msrLoan: isNewExecutiveCondo
      ? calculateMaxLoan(DEBT_SERVICING.mortgageRatioPct, monthlyHousingDebt)
      : null,
  };
};
