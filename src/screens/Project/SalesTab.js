import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import {
  buildSaleColumns,
  NEWEST_SALE_FIRST,
  SALE_SORT_VALUES,
} from '../../components/saleColumns';
import { SelectField } from '../../components/SelectField';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../constants/tokens';
import {
  filterSales,
  listSaleTypeOptions,
  listSizeOptions,
} from '../../domain/saleFilters';
import { useLayout } from '../../hooks/useLayout';
import { useSortedRows } from '../../hooks/useSortedRows';
import { useUnit } from '../../hooks/useUnit';
import { PriceChartCard } from './PriceChartCard';
import { TablePanel } from './TablePanel';

const NO_FILTER = { size: null, saleType: null };

export const SalesTab = ({ sales }) => {
  const unit = useUnit();
  const { isPhone } = useLayout();
  const [filter, setFilter] = useState(NO_FILTER);
  const sizeOptions = useMemo(
    () => listSizeOptions(sales, unit),
    [sales, unit],
  );
  const saleTypeOptions = useMemo(() => listSaleTypeOptions(sales), [sales]);
  const sizeOption =
    sizeOptions.find(option => option.value === filter.size) ?? sizeOptions[0];
  const filteredSales = useMemo(
    () => filterSales(sales, { sizeOption, saleType: filter.saleType, unit }),
    [sales, sizeOption, filter.saleType, unit],
  );
  const columns = useMemo(
    () => buildSaleColumns({ unit, isPhone }),
    [unit, isPhone],
  );
  const sortProps = useSortedRows(
    filteredSales,
    SALE_SORT_VALUES,
    NEWEST_SALE_FIRST,
  );

  if (sales.length === 0) {
    return (
      <StatusMessage
        icon="tag-off-outline"
        title="No sales on record"
        message="No home here has changed hands in the years that the records cover. See Rentals for what it rents for."
      />
    );
  }

  const sizeProps = {
    label: 'Size',
    options: sizeOptions,
    value: sizeOption.value,
    onChange: size => setFilter({ ...filter, size }),
  };
  const filters = (
    <View style={[styles.filters, isPhone && styles.phoneFilters]}>
      {sizeOptions.length > 1 &&
        (isPhone ? (
          <SelectField {...sizeProps} isLabelHidden style={styles.phoneField} />
        ) : (
          <ChipGroup {...sizeProps} />
        ))}
      {saleTypeOptions.length > 2 && (
        <SelectField
          label="Sale type"
          isLabelHidden
          options={saleTypeOptions}
          value={filter.saleType}
          onChange={saleType => setFilter({ ...filter, saleType })}
          style={isPhone && styles.phoneField}
        />
      )}
    </View>
  );

  return (
    <TablePanel
      label="Sales"
      columns={columns}
      {...sortProps}
      rowTestID="sale-row"
      emptyContent={
        <StatusMessage
          icon="filter-off-outline"
          title="No sales match"
          action={{
            label: 'Clear filters',
            variant: 'secondary',
            onPress: () => setFilter(NO_FILTER),
          }}
        />
      }
    >
      <PriceChartCard sales={filteredSales} filters={filters} />
    </TablePanel>
  );
};

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
  },
  phoneFilters: { width: '100%' },
  phoneField: { flex: 1, marginTop: spacing.xs },
});
