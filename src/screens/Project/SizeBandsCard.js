import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { StaticTable } from '../../components/DataTable';
import { StatusMessage } from '../../components/StatusMessage';
import { TwoLineCell } from '../../components/TableRows';
import { PERIOD_MONTHS_OPTIONS } from '../../constants/limits';
import { spacing } from '../../constants/tokens';
import {
  formatAreaBand,
  formatCount,
  formatFigure,
  formatPriceRate,
  formatSgd,
} from '../../domain/format';
import { formatPriceRange, getSizeBandsTitle } from '../../domain/projectText';
import { getAreaUnitLabel } from '../../domain/units';
import { useLayout } from '../../hooks/useLayout';
import { useUnit } from '../../hooks/useUnit';

const LONGEST_PERIOD_MONTHS = Math.max(...PERIOD_MONTHS_OPTIONS);

const buildColumns = (unit, isPhone) => {
  const size = {
    key: 'size',
    title: `Size (${getAreaUnitLabel(unit)})`,
    renderCell: band => (
      <TwoLineCell
        title={formatAreaBand(band, unit)}
        detail={isPhone && formatCount(band.saleCount, 'sale')}
      />
    ),
  };
  const price = {
    key: 'price',
    title: 'Median price',
    align: 'right',
    flex: isPhone ? 1.4 : 1,
    renderCell: band => (
      <TwoLineCell
        title={formatSgd(band.medianPrice)}
        detail={isPhone && formatPriceRange(band)}
        align="right"
        isStrong={false}
      />
    ),
  };
  const rate = {
    key: 'rate',
    title: unit,
    align: 'right',
    flex: 0.75,
    isStrong: true,
    renderCell: band => formatPriceRate(band.medianPsf, unit),
  };
  if (isPhone) {
    return [size, price, rate];
  }
  return [
    size,
    {
      key: 'count',
      title: 'Sales',
      align: 'right',
      flex: 0.5,
      renderCell: band => formatFigure(band.saleCount),
    },
    {
      key: 'range',
      title: 'Lowest to highest',
      align: 'right',
      flex: 1.6,
      renderCell: formatPriceRange,
    },
    price,
    rate,
  ];
};

export const SizeBandsCard = ({
  project,
  sizeBands,
  periodMonths,
  onPeriodChange,
}) => {
  const unit = useUnit();
  const { isPhone } = useLayout();
  const isLongestPeriod = periodMonths === LONGEST_PERIOD_MONTHS;
  return (
    <Card
      isFlush
      title={getSizeBandsTitle(project)}
      subtitle={`Sales in the last ${periodMonths} months`}
      style={styles.card}
    >
      {sizeBands.length > 0 ? (
        <StaticTable columns={buildColumns(unit, isPhone)} rows={sizeBands} />
      ) : (
        <StatusMessage
          icon="tag-off-outline"
          title="No sales in this period"
          message={
            isLongestPeriod &&
            'The Rentals tab may still show what it rents for.'
          }
          action={
            !isLongestPeriod && {
              label: `Look back ${LONGEST_PERIOD_MONTHS} months`,
              variant: 'secondary',
              onPress: () => onPeriodChange(LONGEST_PERIOD_MONTHS),
            }
          }
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
});
