import { sum } from 'd3-array';

import { calculateMortgage, MONTHS_PER_YEAR } from './mortgage';
import { MAX_LOAN_PCT } from './rules';
import { calculateBuyerDuties, calculatePropertyTax } from './taxes';

/** The smallest down payment that a bank accepts. */
export const DEFAULT_LANDLORD_DOWN_PAYMENT_PCT = 100 - MAX_LOAN_PCT;

/** Gross yield on the price, net yield on the price plus duties, and cash flow after the loan. */
export const calculateRentalYield = inputs => {
  const {
    price,
    monthlyRent,
    annualValue = monthlyRent * MONTHS_PER_YEAR,
    monthlyMaintenance = 0,
    vacantMonths = 0,
    agentFeeMonths = 0,
    downPaymentPct = DEFAULT_LANDLORD_DOWN_PAYMENT_PCT,
  } = inputs;
  const annualRent = monthlyRent * MONTHS_PER_YEAR;
  const annualCosts = {
    propertyTax: calculatePropertyTax(annualValue),
    maintenance: monthlyMaintenance * MONTHS_PER_YEAR,
    vacancy: Math.round(monthlyRent * vacantMonths),
    agentFees: Math.round(monthlyRent * agentFeeMonths),
  };
  const annualNetRent = annualRent - sum(Object.values(annualCosts));
  const monthlyNetRent = annualNetRent / MONTHS_PER_YEAR;
  const { totalDuty } = calculateBuyerDuties(inputs);
  const { loan, instalment } = calculateMortgage({ ...inputs, downPaymentPct });

  return {
    annualRent,
    annualValue,
    annualCosts,
    annualNetRent,
    totalDuty,
    loan,
    instalment,
    grossYieldPct: (annualRent / price) * 100,
    netYieldPct: (annualNetRent / (price + totalDuty)) * 100,
    monthlyCashFlow: monthlyNetRent - instalment,
  };
};
