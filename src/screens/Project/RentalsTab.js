import { useMemo } from 'react';

import { StatusMessage } from '../../components/StatusMessage';
import { formatQuarter } from '../../domain/dates';
import { formatAreaBand, formatSgd } from '../../domain/format';
import { getAreaUnitLabel } from '../../domain/units';
import { useLayout } from '../../hooks/useLayout';
import { useSortedRows } from '../../hooks/useSortedRows';
import { useUnit } from '../../hooks/useUnit';
import { RentCards } from './RentCards';
import { TablePanel } from './TablePanel';

const SORT_VALUES = {
  quarter: rental => rental.month,
  bedrooms: rental => rental.bedrooms,
  area: rental => rental.areaFromSqft ?? 0,
  rent: rental => rental.monthlyRent,
};

const NEWEST_FIRST = { key: 'quarter', order: 'desc' };

const buildColumns = (unit, isPhone) =>
  [
    {
      key: 'quarter',
      title: 'Quarter',
      renderCell: rental => formatQuarter(rental.quarter),
    },
    {
      key: 'bedrooms',
      title: isPhone ? 'Beds' : 'Bedrooms',
      align: 'right',
      flex: 0.7,
      renderCell: rental => String(rental.bedrooms ?? '–'),
    },
    {
      key: 'area',
      title: `Area (${getAreaUnitLabel(unit)})`,
      align: 'right',
      flex: 1.4,
      renderCell: rental => formatAreaBand(rental, unit),
    },
    {
      key: 'rent',
      title: isPhone ? 'Rent' : 'Monthly rent',
      align: 'right',
      isStrong: true,
      renderCell: rental => formatSgd(rental.monthlyRent),
    },
  ].map(column => ({ ...column, isSortable: true }));

export const RentalsTab = ({ rentals, resources, periodMonths }) => {
  const unit = useUnit();
  const { isPhone } = useLayout();
  const columns = useMemo(() => buildColumns(unit, isPhone), [unit, isPhone]);
  const sortProps = useSortedRows(rentals, SORT_VALUES, NEWEST_FIRST);
  const breakdown = resources.breakdown.data;

  if (rentals.length === 0) {
    return (
      <StatusMessage
        icon="key-outline"
        title="No rentals on record"
        message="A project has no leases until it is completed. Similar projects nearby, under Summary, show what the area rents for."
      />
    );
  }
  return (
    <TablePanel
      label="Rental contracts"
      columns={columns}
      {...sortProps}
      rowTestID="rental-row"
    >
      {breakdown && (
        <RentCards
          breakdown={breakdown}
          periodMonths={periodMonths}
          rentalCount={rentals.length}
        />
      )}
    </TablePanel>
  );
};
