import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../constants/tokens';

export const SkeletonBlock = ({ width = '100%', height = 14, style }) => (
  <View style={[styles.block, { width, height }, style]} />
);

/** Placeholder rows in the shape of a list or a table. */
export const SkeletonRows = ({ rowCount = 6, style }) => (
  <View style={[styles.rows, style]}>
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} style={styles.row}>
        <View style={styles.texts}>
          <SkeletonBlock width={index % 2 ? '45%' : '60%'} />
          <SkeletonBlock width="30%" height={10} />
        </View>
        <SkeletonBlock width={64} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  block: { borderRadius: radii.sm, backgroundColor: palette.track },
  rows: { flexShrink: 1, gap: spacing.xxl, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.sm },
});
