import {
  DEBT_SERVICING,
  MAX_LOAN_PCT,
  SELLER_DUTY_SCHEDULES,
} from '../../domain/calculators/rules';
import { formatDay } from '../../domain/dates';

const describeSchedule = ({ effectiveFrom, ratesPct }) => ({
  icon: 'calendar-range-outline',
  title: `Bought from ${formatDay(effectiveFrom)}`,
  detail: `${ratesPct[0]}% in the first year, and none after ${ratesPct.length} years.`,
});

export const MORTGAGE_NOTES = [
  {
    icon: 'bank-outline',
    title: `Banks lend up to ${MAX_LOAN_PCT}%`,
    detail: 'Less for a second loan or a long one. Buying costs finds yours.',
  },
  {
    icon: 'swap-vertical',
    title: 'Rates move',
    detail:
      'This holds one rate throughout. Most loans reprice within a few years.',
  },
  {
    icon: 'chart-bell-curve-cumulative',
    title: 'Interest comes first',
    detail:
      'Early instalments carry the most interest, so the balance falls slowly at first.',
  },
];

export const RENTAL_YIELD_NOTES = [
  {
    icon: 'percent-outline',
    title: 'Gross yield',
    detail: "A year's rent divided by the price.",
  },
  {
    icon: 'home-percent-outline',
    title: 'Net yield',
    detail:
      'The rent left after running costs, divided by the price plus stamp duties.',
  },
  {
    icon: 'cash-sync',
    title: 'Cash flow',
    detail: 'Net rent less the instalment, part of which repays your loan.',
  },
];

export const BUYING_COSTS_NOTES = [
  {
    icon: 'home-group',
    title: 'Homes and loans differ',
    detail: 'Homes set the duty; loans set the limit.',
  },
];

export const AFFORDABILITY_NOTES = [
  {
    icon: 'scale-balance',
    title: 'The bank decides',
    detail: `It counts ${DEBT_SERVICING.variableIncomeSharePct}% of variable income, and may lend less than these limits.`,
  },
];

export const SELLER_DUTY_NOTES = [
  ...SELLER_DUTY_SCHEDULES.map(describeSchedule),
  {
    icon: 'calendar-check-outline',
    title: 'On the anniversary',
    detail: 'A sale on that day already pays the lower rate.',
  },
];
