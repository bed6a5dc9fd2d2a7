import { pairs } from 'd3-array';
import { differenceInCalendarDays, parseISO } from 'date-fns';

import { hasExactFloor } from './towerGrid';

const DAYS_PER_YEAR = 365.25;

/**
 * The gain at each resale of one unit, newest first. `history` is a cell's sales, newest first.
 * A sale known only by its floor band may be another unit's, so it is left out.
 * `yearlyGainPct` is null for a holding of under a year, where it would exaggerate.
 */
export const listUnitGains = history =>
  pairs(
    history.filter(sale => sale.stack && hasExactFloor(sale)),
    (sale, previousSale) => {
      const yearCount =
        differenceInCalendarDays(
          parseISO(sale.date),
          parseISO(previousSale.date),
        ) / DAYS_PER_YEAR;
      const priceRatio = sale.price / previousSale.price;
      return {
        sale,
        amount: sale.price - previousSale.price,
        gainPct: (priceRatio - 1) * 100,
        yearCount,
        yearlyGainPct:
          yearCount < 1 ? null : (priceRatio ** (1 / yearCount) - 1) * 100,
      };
    },
  );
