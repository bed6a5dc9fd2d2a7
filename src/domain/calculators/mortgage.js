import { range } from 'd3-array';

export const MONTHS_PER_YEAR = 12;

/** The loan that a payment of 1 a month repays over `tenureYears`: (1 − (1 + r)^−n) ÷ r. */
export const calculateAnnuityFactor = ({ ratePct, tenureYears }) => {
  const monthlyRate = ratePct / 100 / MONTHS_PER_YEAR;
  const monthCount = tenureYears * MONTHS_PER_YEAR;
  return monthlyRate === 0
    ? monthCount
    : (1 - (1 + monthlyRate) ** -monthCount) / monthlyRate;
};

export const calculateInstalment = ({ loan, ratePct, tenureYears }) =>
  loan / calculateAnnuityFactor({ ratePct, tenureYears });

/** The instalment and totals of a loan, and its position at the end of each year from year 0. */
export const calculateMortgage = ({
  price,
  downPaymentPct = 0,
  ratePct,
  tenureYears,
}) => {
  const downPayment = Math.round((price * downPaymentPct) / 100);
  const loan = price - downPayment;
  const instalment = calculateInstalment({ loan, ratePct, tenureYears });

  const schedule = range(tenureYears + 1).map(year => {
    const balance =
      instalment *
      calculateAnnuityFactor({ ratePct, tenureYears: tenureYears - year });
    const principalPaid = loan - balance;
    const totalPaid = instalment * year * MONTHS_PER_YEAR;
    // Rounding error can leave a negative remainder at 0%.
    const interestPaid = Math.max(0, totalPaid - principalPaid);
    return { year, balance, principalPaid, interestPaid };
  });
  const totalInterest = schedule[tenureYears].interestPaid;

  return {
    downPayment,
    loan,
    instalment,
    totalInterest,
    totalRepaid: loan + totalInterest,
    schedule,
  };
};
