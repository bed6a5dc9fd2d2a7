import { formatDay } from '../dates';
import { formatCount } from '../format';
import { ADDITIONAL_BUYER_DUTY, BUYER_DUTY, LOAN_TO_VALUE } from './rules';

/** "at 3% over 25 years". */
export const describeLoanTerms = ({ ratePct, tenureYears }) =>
  `at ${ratePct}% over ${formatCount(tenureYears, 'year')}`;

const describeEffectiveDate = table =>
  `rates from ${formatDay(table.effectiveFrom)}`;

export const describeBuyerDuty = () => {
  const { bands } = BUYER_DUTY;
  return `${bands[0].ratePct}% to ${bands.at(-1).ratePct}% in bands, ${describeEffectiveDate(BUYER_DUTY)}`;
};

export const describeAdditionalDuty = ({ additionalDutyRatePct }) =>
  `${additionalDutyRatePct}% of the price, ${describeEffectiveDate(ADDITIONAL_BUYER_DUTY)}`;

/** Says why the loan limit is lower, or from what age it would be; null when neither applies. */
export const describeLoanAgeRule = (inputs, { isLongLoan, loanPct }) => {
  const { maxStandardTenureYears, maxStandardEndAge } = LOAN_TO_VALUE;
  if (isLongLoan) {
    const yearCount = Math.min(
      maxStandardTenureYears,
      maxStandardEndAge - (inputs.age ?? 0),
    );
    const rule = `A loan that runs over ${maxStandardTenureYears} years or past age ${maxStandardEndAge} is limited to ${loanPct}% of the price.`;
    return yearCount > 0
      ? `${rule} A tenure of up to ${formatCount(yearCount, 'year')} lifts that limit.`
      : rule;
  }
  return inputs.age === undefined && inputs.buyerProfile !== 'entity'
    ? `This assumes you are ${maxStandardEndAge - inputs.tenureYears} or younger, so that the loan ends by age ${maxStandardEndAge}.`
    : null;
};

/** Who the treaty rate applies to; null when neither buyer claims it. */
export const describeTreatyRule = ({ buyerProfile, jointBuyerProfile }) =>
  [buyerProfile, jointBuyerProfile].includes('treatyNational')
    ? "US nationals, and nationals and permanent residents of Iceland, Liechtenstein, Norway and Switzerland, pay a citizen's stamp duty."
    : null;
