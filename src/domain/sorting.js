/** Returns a copy of `rows` sorted by `getValue`. Null values sort last in both orders. */
export const sortRows = (rows, getValue, order) => {
  const direction = order === 'asc' ? 1 : -1;
  return rows
    .map((row, index) => ({ row, index, value: getValue(row) }))
    .sort((a, b) => {
      if (a.value === b.value) {
        return a.index - b.index;
      }
      if (a.value === null || b.value === null) {
        return a.value === null ? 1 : -1;
      }
      return a.value < b.value ? -direction : direction;
    })
    .map(entry => entry.row);
};

/** The sort after pressing the header of column `key`. */
export const toggleSort = (sort, key, defaultOrder = 'desc') => {
  if (sort?.key !== key) {
    return { key, order: defaultOrder };
  }
  return { key, order: sort.order === 'desc' ? 'asc' : 'desc' };
};
