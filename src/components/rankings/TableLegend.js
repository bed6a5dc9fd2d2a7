import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '../../constants/tokens';
import {
  APPROXIMATE_POSITION_LABEL,
  hasApproximateDistance,
  hasUnitMixFlag,
  UNIT_MIX_LABEL,
} from '../../domain/rankings/rowText';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { UnitMixMark } from './RowParts';

const LegendEntry = ({ mark, text }) => (
  <View style={styles.entry}>
    {mark}
    <AppText variant="caption">{text}</AppText>
  </View>
);

/** Names the marks that appear in the `columnKeys` cells of `rows`. */
export const TableLegend = ({ rows, columnKeys }) => (
  <View style={styles.legend}>
    <LegendEntry
      mark={
        <Icon
          name="information-outline"
          size={14}
          color={palette.textSecondary}
        />
      }
      text="Buying costs, and each figure explained"
    />
    {columnKeys.includes('capitalGain') && rows.some(hasUnitMixFlag) && (
      <LegendEntry mark={<UnitMixMark />} text={UNIT_MIX_LABEL} />
    )}
    {columnKeys.includes('distance') && rows.some(hasApproximateDistance) && (
      <LegendEntry text={`~ ${APPROXIMATE_POSITION_LABEL}`} />
    )}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
