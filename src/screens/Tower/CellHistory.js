import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Sparkline } from '../../components/charts/Sparkline';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Pill } from '../../components/Pill';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../constants/tokens';
import {
  formatArea,
  formatCount,
  formatDifference,
  formatFigure,
  formatFloorRange,
  formatSgd,
  formatSignedPercent,
} from '../../domain/format';
import { hasExactFloor } from '../../domain/tower/towerGrid';
import { getMedianDifferencePct } from '../../domain/tower/towerScale';
import { listUnitGains } from '../../domain/tower/unitGains';
import { useUnit } from '../../hooks/useUnit';
import { SaleHistoryRow } from './SaleHistoryRow';

const COLLAPSED_SALE_COUNT = 10;

const GainBanner = ({ gain }) => {
  const isLoss = gain.amount < 0;
  const rate =
    gain.yearlyGainPct === null
      ? `${formatSignedPercent(gain.gainPct)} in under a year`
      : `${formatSignedPercent(gain.yearlyGainPct)} a year over ${formatFigure(gain.yearCount, 1)} years`;
  return (
    <NoticeBanner
      tone={isLoss ? 'loss' : 'gain'}
      icon={isLoss ? 'trending-down' : 'trending-up'}
      title={`Last owner ${isLoss ? 'lost' : 'gained'} ${formatSgd(Math.abs(gain.amount))} before costs`}
      message={rate}
    />
  );
};

/** The sales behind a cell. Only a cell that is one unit (`isUnit`) shows gains between them. */
export const CellHistory = ({ cell, isUnit, medianPsf }) => {
  const unit = useUnit();
  const [isExpanded, setIsExpanded] = useState(false);
  const { sale: latestSale, history } = cell;
  if (latestSale === null) {
    return (
      <StatusMessage
        icon="tag-off-outline"
        title="No sale on record"
        message="You can still estimate its price from the other sales."
      />
    );
  }

  const gains = isUnit ? listUnitGains(history) : [];
  const visibleSales = isExpanded
    ? history
    : history.slice(0, COLLAPSED_SALE_COUNT);
  const describeSale = sale => {
    if (!isUnit) {
      return formatArea(sale.areaSqft, unit);
    }
    const gain = gains.find(item => item.sale === sale);
    return hasExactFloor(sale)
      ? gain && formatSignedPercent(gain.gainPct)
      : `Floors ${formatFloorRange(sale)}`;
  };

  return (
    <>
      {medianPsf && (
        <Pill
          label={`Latest sale ${formatDifference(getMedianDifferencePct(latestSale, medianPsf), 'the median').toLowerCase()}`}
          tone="info"
          style={styles.pill}
        />
      )}
      {history.length > 1 && (
        <Sparkline
          values={history.map(sale => sale.psf).reverse()}
          summary="Price of each sale, oldest first"
          style={styles.sparkline}
        />
      )}
      {gains.length > 0 && <GainBanner gain={gains[0]} />}
      <View>
        <View style={styles.heading}>
          <AppText variant="subheading" role="heading">
            {isUnit ? 'Unit history' : formatCount(history.length, 'sale')}
          </AppText>
          {!isUnit && history.length > 1 && (
            <AppText variant="caption">
              Not necessarily of the same unit
            </AppText>
          )}
        </View>
        {visibleSales.map(sale => (
          <SaleHistoryRow key={sale.id} sale={sale} note={describeSale(sale)} />
        ))}
        {visibleSales.length < history.length && (
          <ActionButton
            label="Show all sales"
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start' },
  sparkline: { height: 72 },
  heading: { paddingBottom: spacing.sm },
});
