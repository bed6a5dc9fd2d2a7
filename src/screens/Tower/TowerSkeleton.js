import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../constants/tokens';

export const TowerSkeleton = () => (
  <Card style={styles.card}>
    {range(8).map(rowIndex => (
      <View key={rowIndex} style={styles.row}>
        {range(6).map(columnIndex => (
          <SkeletonBlock key={columnIndex} height="100%" style={styles.cell} />
        ))}
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs },
  row: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
});
