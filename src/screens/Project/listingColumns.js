import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { TwoLineCell } from '../../components/TableRows';
import { formatDay } from '../../domain/dates';
import {
  formatArea,
  formatPriceRate,
  formatSgd,
  formatSignedPercent,
  NOT_AVAILABLE,
} from '../../domain/format';
import { describeBedrooms } from '../../domain/labels';
import { getChangeTone } from '../../domain/measures';
import { formatListingMedianDifference } from '../../domain/projectText';

export const LISTING_SORT_VALUES = {
  posted: listing => listing.postedAt,
  area: listing => listing.areaSqft,
  price: listing => listing.askingPrice,
  psf: listing => listing.psf,
  estimate: listing => listing.vsEstimatePct,
};

// A price below the estimate favours the buyer, so the usual tones are reversed.
const renderEstimateDifference = ({ vsEstimatePct }) =>
  vsEstimatePct === null ? (
    <AppText variant="caption">{NOT_AVAILABLE}</AppText>
  ) : (
    <Pill
      label={formatSignedPercent(vsEstimatePct)}
      tone={getChangeTone(-vsEstimatePct)}
    />
  );

export const buildListingColumns = ({ unit, isPhone, medianPsf }) => {
  const columns = [
    {
      key: 'area',
      title: 'Home',
      flex: 1.1,
      renderCell: listing => (
        <TwoLineCell
          title={formatArea(listing.areaSqft, unit)}
          detail={
            listing.bedrooms !== null && describeBedrooms(listing.bedrooms)
          }
        />
      ),
    },
    !isPhone && {
      key: 'posted',
      title: 'Posted',
      renderCell: listing => formatDay(listing.postedAt),
    },
    {
      key: 'price',
      title: 'Asking',
      align: 'right',
      flex: 1.2,
      defaultOrder: 'asc',
      renderCell: listing => (
        <TwoLineCell
          title={formatSgd(listing.askingPrice)}
          detail={isPhone && `${formatPriceRate(listing.psf, unit)} ${unit}`}
          align="right"
        />
      ),
    },
    !isPhone && {
      key: 'psf',
      title: unit,
      align: 'right',
      defaultOrder: 'asc',
      renderCell: listing => formatPriceRate(listing.psf, unit),
    },
    {
      key: 'median',
      title: 'vs median',
      align: 'right',
      flex: 0.9,
      renderCell: listing => formatListingMedianDifference(listing, medianPsf),
    },
    {
      key: 'estimate',
      title: 'vs estimate',
      align: 'right',
      defaultOrder: 'asc',
      renderCell: renderEstimateDifference,
    },
  ];
  return columns.filter(Boolean).map(column => ({
    ...column,
    isSortable: column.key in LISTING_SORT_VALUES,
  }));
};
