import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '../constants/tokens';
import { AppText } from './AppText';

/** The main figure of a result: its `label`, a large `value` with its `unit`, and a `detail` line. */
export const HeadlineFigure = ({ label, value, unit, detail, style }) => (
  <View
    accessible
    aria-live="polite"
    testID="headline-figure"
    style={[styles.figure, style]}
  >
    <AppText variant="label">{label}</AppText>
    <View style={styles.valueRow}>
      <AppText variant="display" color={palette.action}>
        {value}
      </AppText>
      {Boolean(unit) && <AppText color={palette.textOnFill}>{unit}</AppText>}
    </View>
    {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
  </View>
);

/** The same figure on one line, for a footer that keeps it in view above the keyboard. */
export const HeadlineBar = ({ label, value }) => (
  <View accessible style={styles.bar}>
    <AppText variant="bodyStrong" style={styles.barLabel}>
      {label}
    </AppText>
    <AppText variant="title" color={palette.action}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  figure: { gap: 2 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  barLabel: { flex: 1 },
});
