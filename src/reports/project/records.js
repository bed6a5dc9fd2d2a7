import { formatDay, formatQuarter, formatSaleDate } from '../../domain/dates';
import {
  formatAreaBand,
  formatAreaValue,
  formatPriceRate,
  formatSgd,
} from '../../domain/format';
import {
  describeBedrooms,
  describeUnpricedSale,
  SALE_TYPE_LABELS,
} from '../../domain/labels';
import { getChangeTone } from '../../domain/measures';
import {
  describeSaleUnit,
  formatListingMedianDifference,
} from '../../domain/projectText';
import { sortRows } from '../../domain/sorting';
import { getAreaUnitLabel } from '../../domain/units';
import { renderChangePill, renderPill } from '../parts/figures';
import { capRecords, renderTableSection } from '../parts/table';

const SALE_CAP = { maxCount: 40, noun: 'sale', ordering: 'latest' };
const RENTAL_CAP = { maxCount: 15, noun: 'lease', ordering: 'latest' };
const LISTING_CAP = { maxCount: 15, noun: 'listing', ordering: 'cheapest' };

const buildAreaColumn = (
  unit,
  formatRecordArea = record => formatAreaValue(record.areaSqft, unit),
) => ({
  title: `Area (${getAreaUnitLabel(unit)})`,
  align: 'right',
  renderCell: formatRecordArea,
});

const buildRateColumn = unit => ({
  title: unit,
  align: 'right',
  isStrong: true,
  renderCell: record => formatPriceRate(record.psf, unit),
});

const renderSaleKind = sale => {
  const unpricedLabel = describeUnpricedSale(sale);
  return unpricedLabel
    ? renderPill(unpricedLabel, 'notice')
    : SALE_TYPE_LABELS[sale.saleType];
};

export const renderSales = (sales, unit) =>
  renderTableSection({
    title: 'Sales',
    ...capRecords(
      sortRows(sales, sale => sale.date, 'desc'),
      SALE_CAP,
    ),
    columns: [
      { title: 'Date', renderCell: formatSaleDate },
      { title: 'Floor', renderCell: describeSaleUnit },
      { title: 'Sale', renderCell: renderSaleKind },
      buildAreaColumn(unit),
      {
        title: 'Price',
        align: 'right',
        renderCell: sale => formatSgd(sale.price),
      },
      buildRateColumn(unit),
    ],
  });

export const renderRentals = (rentals, unit) =>
  renderTableSection({
    title: 'Rental contracts',
    ...capRecords(
      sortRows(rentals, rental => rental.month, 'desc'),
      RENTAL_CAP,
    ),
    columns: [
      { title: 'Quarter', renderCell: rental => formatQuarter(rental.quarter) },
      {
        title: 'Bedrooms',
        renderCell: rental => describeBedrooms(rental.bedrooms),
      },
      buildAreaColumn(unit, rental => formatAreaBand(rental, unit)),
      {
        title: 'Monthly rent',
        align: 'right',
        isStrong: true,
        renderCell: rental => formatSgd(rental.monthlyRent),
      },
    ],
  });

export const renderListings = (listings, medianPsf, unit) =>
  renderTableSection({
    title: 'On the market',
    ...capRecords(
      sortRows(listings, listing => listing.askingPrice, 'asc'),
      LISTING_CAP,
    ),
    columns: [
      { title: 'Posted', renderCell: listing => formatDay(listing.postedAt) },
      {
        title: 'Bedrooms',
        renderCell: listing => describeBedrooms(listing.bedrooms),
      },
      buildAreaColumn(unit),
      {
        title: 'Asking',
        align: 'right',
        renderCell: listing => formatSgd(listing.askingPrice),
      },
      buildRateColumn(unit),
      {
        title: 'vs median',
        align: 'right',
        renderCell: listing =>
          formatListingMedianDifference(listing, medianPsf),
      },
      {
        title: 'vs estimate',
        align: 'right',
        // A price below the estimate favours the buyer, so the usual tones are reversed.
        renderCell: ({ vsEstimatePct }) =>
          renderChangePill(vsEstimatePct, getChangeTone(-vsEstimatePct)),
      },
    ],
  });
