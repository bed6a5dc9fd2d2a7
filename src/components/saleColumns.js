import { formatSaleDate } from '../domain/dates';
import {
  formatAreaValue,
  formatPriceRate,
  formatSaleFloor,
  formatSgd,
} from '../domain/format';
import { describeUnpricedSale, SALE_TYPE_LABELS } from '../domain/labels';
import { describeSaleUnit } from '../domain/projectText';
import { getAreaUnitLabel } from '../domain/units';
import { Pill } from './Pill';
import { TwoLineCell } from './TableRows';

/** The sort keys of `buildSaleColumns`, for `useSortedRows`. */
export const SALE_SORT_VALUES = {
  date: sale => sale.date,
  floor: sale => sale.floorFrom,
  area: sale => sale.areaSqft,
  price: sale => sale.price,
  psf: sale => sale.psf,
};

export const NEWEST_SALE_FIRST = { key: 'date', order: 'desc' };

const renderSaleKind = sale => {
  const unpricedLabel = describeUnpricedSale(sale);
  return unpricedLabel ? (
    <Pill label={unpricedLabel} tone="notice" />
  ) : (
    <Pill label={SALE_TYPE_LABELS[sale.saleType]} />
  );
};

const buildPhoneColumns = unit => [
  {
    key: 'date',
    title: 'Date',
    flex: 1.25,
    renderCell: sale => (
      <TwoLineCell
        title={formatSaleDate(sale)}
        detail={describeUnpricedSale(sale) ?? SALE_TYPE_LABELS[sale.saleType]}
        isStrong={false}
      />
    ),
  },
  {
    key: 'area',
    title: getAreaUnitLabel(unit),
    align: 'right',
    flex: 0.95,
    renderCell: sale => (
      <TwoLineCell
        title={formatAreaValue(sale.areaSqft, unit)}
        detail={sale.floorFrom !== null && formatSaleFloor(sale)}
        align="right"
        isStrong={false}
      />
    ),
  },
];

const buildTabletColumns = unit => [
  { key: 'date', title: 'Date', renderCell: formatSaleDate },
  {
    key: 'floor',
    title: 'Floor',
    flex: 1.3,
    renderCell: describeSaleUnit,
  },
  { key: 'kind', title: 'Sale', renderCell: renderSaleKind },
  {
    key: 'area',
    title: `Area (${getAreaUnitLabel(unit)})`,
    align: 'right',
    renderCell: sale => formatAreaValue(sale.areaSqft, unit),
  },
];

/** DataTable columns for transactions. */
export const buildSaleColumns = ({ unit, isPhone }) =>
  [
    ...(isPhone ? buildPhoneColumns(unit) : buildTabletColumns(unit)),
    {
      key: 'price',
      title: 'Price',
      align: 'right',
      flex: isPhone ? 1.55 : 1.3,
      renderCell: sale => formatSgd(sale.price),
    },
    {
      key: 'psf',
      title: unit,
      align: 'right',
      flex: 1,
      isStrong: true,
      renderCell: sale => formatPriceRate(sale.psf, unit),
    },
  ].map(column => ({ ...column, isSortable: column.key in SALE_SORT_VALUES }));
