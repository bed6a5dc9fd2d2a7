import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../constants/tokens';

const BAR_COUNT = 16;
const BAR_HEIGHTS = [96, 72, 110, 60, 84];

export const TrendSkeleton = () => (
  <Card style={styles.fill}>
    <SkeletonBlock width={200} height={12} />
    <SkeletonBlock width={120} height={32} />
    <SkeletonBlock height="auto" style={styles.fill} />
    <View style={styles.bars}>
      {range(BAR_COUNT).map(index => (
        <SkeletonBlock
          key={index}
          width="auto"
          height={BAR_HEIGHTS[index % BAR_HEIGHTS.length]}
          style={styles.fill}
        />
      ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
