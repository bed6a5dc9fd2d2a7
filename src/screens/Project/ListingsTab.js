import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { Card } from '../../components/Card';
import { MetricTile, MetricTileGrid } from '../../components/MetricTile';
import { StatusMessage } from '../../components/StatusMessage';
import { formatPeriod } from '../../domain/dates';
import {
  formatCompactSgd,
  formatCount,
  formatPriceRate,
} from '../../domain/format';
import { useLayout } from '../../hooks/useLayout';
import { useSortedRows } from '../../hooks/useSortedRows';
import { useUnit } from '../../hooks/useUnit';
import { buildListingColumns, LISTING_SORT_VALUES } from './listingColumns';
import { TablePanel } from './TablePanel';

const CHEAPEST_FIRST = { key: 'price', order: 'asc' };

const NO_LISTINGS = {
  title: 'No listings for this project',
  message: 'Nothing here is on the market at the moment.',
};

const NOT_LOADED = {
  title: 'No listings loaded',
  message:
    'Official records hold completed sales, not asking prices, and no listings have been added.',
};

const ListingsSummary = ({ listings, metrics, canEstimate }) => {
  const unit = useUnit();
  const lowestPrice = Math.min(...listings.map(listing => listing.askingPrice));
  return (
    <Card
      title={`${formatCount(listings.length, 'home')} on the market`}
      subtitle={
        canEstimate && 'Tap a listing to check its price against recent sales'
      }
    >
      <MetricTileGrid>
        <MetricTile
          label="Asking from"
          value={formatCompactSgd(lowestPrice)}
          detail="lowest listing"
        />
        {metrics && (
          <MetricTile
            label={`Median sold ${unit}`}
            value={formatPriceRate(metrics.medianPsf, unit)}
            detail={formatPeriod(metrics)}
          />
        )}
      </MetricTileGrid>
    </Card>
  );
};

export const ListingsTab = ({
  project,
  metrics,
  listings,
  isLoaded,
  onShowSales,
}) => {
  const navigation = useNavigation();
  const unit = useUnit();
  const { isPhone } = useLayout();
  const medianPsf = metrics?.medianPsf ?? null;
  const canEstimate = project.type !== 'landed';
  const columns = useMemo(
    () => buildListingColumns({ unit, isPhone, medianPsf }),
    [unit, isPhone, medianPsf],
  );
  const sortProps = useSortedRows(
    listings,
    LISTING_SORT_VALUES,
    CHEAPEST_FIRST,
  );
  const checkPrice = useCallback(
    listing =>
      navigation.navigate('PriceCheck', {
        projectId: project.id,
        areaSqft: listing?.areaSqft,
        askingPrice: listing?.askingPrice,
      }),
    [navigation, project.id],
  );

  if (listings.length === 0) {
    const action = canEstimate
      ? {
          label: 'Check an asking price',
          icon: 'cash-check',
          onPress: () => checkPrice(),
        }
      : { label: 'See past sales', onPress: onShowSales };
    return (
      <StatusMessage
        icon="home-search-outline"
        {...(isLoaded ? NO_LISTINGS : NOT_LOADED)}
        action={action}
      />
    );
  }
  return (
    <TablePanel
      label="Listings"
      columns={columns}
      {...sortProps}
      onRowPress={canEstimate ? checkPrice : undefined}
      rowTestID="listing-row"
    >
      <ListingsSummary
        listings={listings}
        metrics={metrics}
        canEstimate={canEstimate}
      />
    </TablePanel>
  );
};
