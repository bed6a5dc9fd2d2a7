import { useMemo, useState } from 'react';

import { sortRows } from '../domain/sorting';

/**
 * Sorts `rows` on the device and returns DataTable's `rows`, `sort` and `onSortChange` props.
 * `valueGetters` maps each sort key to a function of a row, and must be referentially stable.
 */
export const useSortedRows = (rows, valueGetters, initialSort) => {
  const [sort, setSort] = useState(initialSort);
  const sortedRows = useMemo(
    () => (sort ? sortRows(rows, valueGetters[sort.key], sort.order) : rows),
    [rows, valueGetters, sort],
  );
  return { rows: sortedRows, sort, onSortChange: setSort };
};
