import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StaticTable } from '../../components/DataTable';
import { Pill } from '../../components/Pill';
import { TwoLineCell } from '../../components/TableRows';
import { palette, spacing } from '../../constants/tokens';
import { describeComparable } from '../../domain/priceCheck';
import { describeComparables } from '../../domain/priceCheckText';
import { useLayout } from '../../hooks/useLayout';
import { useUnit } from '../../hooks/useUnit';

const ROW_TEST_ID = 'comparable-sale';

const ADJUSTMENTS = [
  { key: 'dateAdjustment', title: 'Date' },
  { key: 'sizeAdjustment', title: 'Size' },
  { key: 'floorAdjustment', title: 'Floor' },
];

const defineTwoLineColumn = ({
  key,
  detailKey,
  isStrong = false,
  ...rest
}) => ({
  key,
  renderCell: row => (
    <TwoLineCell
      title={row[key]}
      detail={row[detailKey]}
      align={rest.align}
      isStrong={isStrong}
    />
  ),
  ...rest,
});

const COLUMNS = [
  defineTwoLineColumn({
    key: 'date',
    detailKey: 'home',
    title: 'Sale',
    flex: 2.5,
    isStrong: true,
  }),
  defineTwoLineColumn({
    key: 'price',
    detailKey: 'rate',
    title: 'Sold for',
    flex: 1.5,
    align: 'right',
  }),
  ...ADJUSTMENTS.map(({ key, title }) => ({
    key,
    title: `For ${title.toLowerCase()}`,
    align: 'right',
    renderCell: row => row[key],
  })),
  defineTwoLineColumn({
    key: 'adjustedPrice',
    detailKey: 'adjustedRate',
    title: 'As this home',
    flex: 1.6,
    align: 'right',
    isStrong: true,
    isHighlighted: true,
  }),
  {
    key: 'weight',
    title: 'Weight',
    flex: 0.9,
    align: 'right',
    renderCell: row => row.weight,
  },
];

const ComparableItem = ({ row }) => (
  <View accessible testID={ROW_TEST_ID} style={styles.item}>
    <View style={styles.itemRow}>
      <View style={styles.sale}>
        <TwoLineCell title={`${row.date} · ${row.price}`} detail={row.home} />
      </View>
      <View>
        <AppText variant="numberStrong" color={palette.action} align="right">
          {row.adjustedPrice}
        </AppText>
        <AppText variant="caption" align="right">
          as this home
        </AppText>
      </View>
    </View>
    <View style={styles.adjustments}>
      {ADJUSTMENTS.map(({ key, title }) => (
        <Pill key={key} label={`${title} ${row[key]}`} />
      ))}
    </View>
  </View>
);

export const ComparablesCard = memo(({ estimate }) => {
  const { isPhone } = useLayout();
  const unit = useUnit();
  const rows = estimate.comparables.map(item => describeComparable(item, unit));
  return (
    <Card
      {...describeComparables(estimate, unit)}
      isFlush={!isPhone}
      style={styles.card}
    >
      {isPhone ? (
        rows.map((row, index) => <ComparableItem key={index} row={row} />)
      ) : (
        <View style={styles.table}>
          <StaticTable columns={COLUMNS} rows={rows} rowTestID={ROW_TEST_ID} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  table: { paddingTop: spacing.sm },
  item: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  itemRow: { flexDirection: 'row', gap: spacing.md },
  sale: { flex: 1 },
  adjustments: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
