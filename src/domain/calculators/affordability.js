import { MAX_PRICE } from '../formSchemas';
import { calculateBuyingCosts } from './buyingCosts';
import { calculateIncomeLimits } from './loanLimits';
import { MAX_LOAN_PCT } from './rules';

/** Binary search for the highest whole price that satisfies `isAffordable`; 0 if none does. */
const findHighestPrice = isAffordable => {
  let low = 0;
  let high = MAX_PRICE;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isAffordable(middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
};

/**
 * The highest price, its buying `costs`, and the `bindingLimit`: 'tdsr', 'msr', 'ltv', or
 * null when the price reaches MAX_PRICE.
 *
 * With `savings`, it is the highest price whose down payment and duties they cover. Without, it is
 * the price at which the income's loan is MAX_LOAN_PCT; a lower loan-to-value limit then raises
 * the cash needed, never the price.
 */
export const calculateAffordability = inputs => {
  const { savings } = inputs;
  const incomeLimits = calculateIncomeLimits(inputs);
  const { tdsrLoan, msrLoan } = incomeLimits;
  const maxLoan = Math.min(tdsrLoan, msrLoan ?? Infinity);
  const calculateCosts = price =>
    calculateBuyingCosts({ ...inputs, price, maxLoan });

  const hasSavings = savings !== undefined;
  const maxPrice = hasSavings
    ? findHighestPrice(price => calculateCosts(price).cashNeeded <= savings)
    : Math.min(MAX_PRICE, Math.ceil((maxLoan * 100) / MAX_LOAN_PCT));
  const costs = calculateCosts(maxPrice);
  const incomeLimit = maxLoan < tdsrLoan ? 'msr' : 'tdsr';
  const lowestLimit =
    hasSavings && costs.ltvLoan < maxLoan ? 'ltv' : incomeLimit;

  return {
    ...incomeLimits,
    maxPrice,
    costs,
    bindingLimit: maxPrice === MAX_PRICE ? null : lowestLimit,
  };
};
