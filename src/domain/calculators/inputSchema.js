import { isExists } from 'date-fns';
import { boolean, mixed, number, object, string } from 'yup';

import { formatDay } from '../dates';
import {
  buildMoneySchema,
  buildNumberSchema,
  formatIntegerInput,
  priceSchema,
} from '../formSchemas';
import { SELLER_DUTY_SCHEDULES } from './rules';
import { formatIsoDate, isSaleCoveredByRules } from './sellerDuty';

const MAX_MONTHLY_AMOUNT = 1_000_000;
const MIN_YEAR = 1950;
const MAX_YEAR = 2099;
const FIRST_SCHEDULE_DATE = SELLER_DUTY_SCHEDULES.at(-1).effectiveFrom;

const buildMonthlySchema = (subject, min) =>
  buildMoneySchema({ subject, min, max: MAX_MONTHLY_AMOUNT });

const monthCountSchema = buildNumberSchema({
  min: 0,
  max: 12,
  hasDecimals: true,
  message: 'Enter 0 to 12 months',
});

/** An ISO date, undefined while a part is empty, or null when the parts name no date. */
const parseDateParts = ({ day, monthIndex, year }) => {
  if (day === '' || monthIndex === null || year === '') {
    return undefined;
  }
  const parts = [Number(year), monthIndex, Number(day)];
  const isInRange = parts[0] >= MIN_YEAR && parts[0] <= MAX_YEAR;
  return isInRange && isExists(...parts)
    ? formatIsoDate(new Date(...parts))
    : null;
};

const buildDateSchema = emptyMessage =>
  mixed()
    .transform(parseDateParts)
    .defined(emptyMessage)
    .nonNullable(`Enter a real date from ${MIN_YEAR} to ${MAX_YEAR}`);

/** A test of `{purchaseDate, saleDate}` that runs only when both dates are valid. */
const buildDatePairTest =
  predicate =>
  (saleDate, { parent: { purchaseDate } }) =>
    !purchaseDate || !saleDate || predicate({ purchaseDate, saleDate });

/** Every calculator input. A calculator picks the fields that it shows. */
export const inputSchema = object({
  price: priceSchema.required('Enter a price'),
  downPaymentPct: buildNumberSchema({
    min: 0,
    max: 100,
    hasDecimals: true,
    message: 'Enter a down payment from 0% to 100%',
  }),
  ratePct: buildNumberSchema({
    min: 0,
    max: 15,
    hasDecimals: true,
    message: 'Enter a rate from 0% to 15%',
  }).required('Enter an interest rate'),
  tenureYears: buildNumberSchema({
    min: 1,
    max: 35,
    message: 'Enter 1 to 35 whole years',
  }).required('Enter a loan tenure'),

  monthlyRent: buildMonthlySchema('a rent', 1).required('Enter a monthly rent'),
  annualValue: buildMoneySchema({ subject: 'an annual value' }),
  monthlyMaintenance: buildMonthlySchema('a fee'),
  vacantMonths: monthCountSchema,
  agentFeeMonths: monthCountSchema,

  buyerProfile: string(),
  homeCount: number(),
  jointBuyerProfile: string(),
  jointBuyerHomeCount: number(),
  isMarriedCouple: boolean(),
  loanCount: number(),
  age: buildNumberSchema({
    min: 21,
    max: 99,
    message: 'Enter an age from 21 to 99',
  }),
  otherFees: buildMoneySchema({ subject: 'fees' }),

  fixedIncome: buildMonthlySchema('an income').required(
    'Enter your monthly income',
  ),
  variableIncome: buildMonthlySchema('an income'),
  monthlyDebt: buildMonthlySchema('payments'),
  monthlyHousingDebt: buildMonthlySchema('payments'),
  savings: buildMoneySchema({ subject: 'savings' }),
  isNewExecutiveCondo: boolean(),

  purchaseDate: buildDateSchema('Enter the purchase date'),
  saleDate: buildDateSchema('Enter the sale date')
    .test(
      'isAfterPurchase',
      'The sale cannot be before the purchase',
      buildDatePairTest(dates => dates.saleDate >= dates.purchaseDate),
    )
    .test(
      'isCoveredByRules',
      `An early sale of a home bought before ${formatDay(FIRST_SCHEDULE_DATE)} is not covered`,
      buildDatePairTest(
        dates =>
          dates.saleDate < dates.purchaseDate || isSaleCoveredByRules(dates),
      ),
    ),
});

/** The form's values at first. `price` and `monthlyRent` are optional; `today` is a Date. */
export const buildInitialValues = ({ price, monthlyRent, today }) => ({
  price: formatIntegerInput(price),
  downPaymentPct: '',
  ratePct: '2.5',
  tenureYears: '25',
  monthlyRent: formatIntegerInput(monthlyRent),
  annualValue: '',
  monthlyMaintenance: '350',
  vacantMonths: '0.5',
  agentFeeMonths: '0.5',
  buyerProfile: 'citizen',
  homeCount: 0,
  jointBuyerProfile: 'none',
  jointBuyerHomeCount: 0,
  isMarriedCouple: false,
  loanCount: 0,
  age: '',
  otherFees: '',
  fixedIncome: '',
  variableIncome: '',
  monthlyDebt: '',
  monthlyHousingDebt: '',
  savings: '',
  isNewExecutiveCondo: false,
  purchaseDate: { day: '', monthIndex: null, year: '' },
  saleDate: {
    day: String(today.getDate()),
    monthIndex: today.getMonth(),
    year: String(today.getFullYear()),
  },
});
