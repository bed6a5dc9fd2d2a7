import {
  addYears,
  differenceInCalendarDays,
  format,
  parseISO,
  subDays,
} from 'date-fns';

import { MAX_SELLER_DUTY_YEARS, SELLER_DUTY_SCHEDULES } from './rules';
import { applyRate } from './taxes';

// Every date here is an ISO date, so string order is date order.
export const formatIsoDate = date => format(date, 'yyyy-MM-dd');

const getAnniversary = (isoDate, yearCount) =>
  formatIsoDate(addYears(parseISO(isoDate), yearCount));

const getPreviousDay = isoDate => formatIsoDate(subDays(parseISO(isoDate), 1));

const findSchedule = purchaseDate =>
  SELLER_DUTY_SCHEDULES.find(
    schedule => schedule.effectiveFrom <= purchaseDate,
  );

/** False when the sale may have been taxed under a schedule older than the rule table. */
export const isSaleCoveredByRules = ({ purchaseDate, saleDate }) =>
  findSchedule(purchaseDate) !== undefined ||
  saleDate >= getAnniversary(purchaseDate, MAX_SELLER_DUTY_YEARS);

/**
 * The duty on a sale, the `periods` of each rate, and the `dutyFreeDate` from which none is due.
 * A purchase older than the rule table has no periods and a null `dutyFreeDate`.
 */
export const calculateSellerDuty = ({ price, purchaseDate, saleDate }) => {
  const schedule = findSchedule(purchaseDate);
  const periods = (schedule?.ratesPct ?? []).map((ratePct, yearIndex) => {
    const startDate = getAnniversary(purchaseDate, yearIndex);
    const endDate = getPreviousDay(getAnniversary(purchaseDate, yearIndex + 1));
    return {
      startDate,
      endDate,
      ratePct,
      duty: applyRate(price, ratePct),
      hasSaleDate: startDate <= saleDate && saleDate <= endDate,
    };
  });
  const salePeriod = periods.find(period => period.hasSaleDate);
  const dutyFreeDate = schedule
    ? getAnniversary(purchaseDate, periods.length)
    : null;

  return {
    duty: salePeriod?.duty ?? 0,
    ratePct: salePeriod?.ratePct ?? 0,
    periods,
    dutyFreeDate,
    daysUntilDutyFree: salePeriod
      ? differenceInCalendarDays(parseISO(dutyFreeDate), parseISO(saleDate))
      : 0,
  };
};
