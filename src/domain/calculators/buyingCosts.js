import { getLoanToValueLimit } from './loanLimits';
import { calculateInstalment } from './mortgage';
import { applyRate, calculateBuyerDuties } from './taxes';

/** What a purchase needs upfront with the largest loan that loan-to-value and `maxLoan` allow. */
export const calculateBuyingCosts = inputs => {
  const { price, otherFees = 0, maxLoan = Infinity } = inputs;
  const duties = calculateBuyerDuties(inputs);
  const limit = getLoanToValueLimit(inputs);
  const ltvLoan = applyRate(price, limit.loanPct);
  const loan = Math.min(ltvLoan, maxLoan);
  const downPayment = price - loan;

  return {
    ...duties,
    ...limit,
    price,
    ltvLoan,
    loan,
    downPayment,
    minCash: Math.ceil((price * limit.minCashPct) / 100),
    otherFees,
    cashNeeded: downPayment + duties.totalDuty + otherFees,
    instalment: calculateInstalment({ ...inputs, loan }),
  };
};
