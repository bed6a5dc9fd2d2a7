import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/tokens';
import { AppText } from '../AppText';

/** `items` is `[{label, color, shape?}]`, where `shape` is 'line' (the default), 'dashed' or 'dot'. */
export const ChartLegend = ({ items }) => (
  <View style={styles.legend}>
    {items.map(({ label, color, shape = 'line' }) => (
      <View key={label} style={styles.item}>
        <View style={[styles[shape], { backgroundColor: color }]} />
        {shape === 'dashed' && (
          <View style={[styles.dashed, { backgroundColor: color }]} />
        )}
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 3 },
  line: { width: 16, height: 3, borderRadius: radii.round },
  dashed: { width: 7, height: 2 },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  label: { flexShrink: 1, marginLeft: 3 },
});
