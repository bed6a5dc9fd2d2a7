import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { SplitView } from '../../components/SplitView';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';

export const MetricsSkeleton = () => (
  <>
    <SkeletonBlock width="55%" height={64} style={styles.spaced} />
    <SkeletonBlock height={176} />
  </>
);

export const ProjectSkeleton = () => {
  const { isWide } = useLayout();
  const tabs = (
    <SkeletonBlock height={MIN_TOUCH_SIZE} style={!isWide && styles.spaced} />
  );
  const metrics = (
    <Card style={!isWide && styles.spaced}>
      <SkeletonBlock height={MIN_TOUCH_SIZE} />
      <MetricsSkeleton />
    </Card>
  );
  const rows = (
    <Card style={styles.rows}>
      <SkeletonRows rowCount={10} />
    </Card>
  );
  return isWide ? (
    <SplitView
      sidebar={
        <>
          {metrics}
          <Card style={styles.rows}>
            <SkeletonRows rowCount={4} />
          </Card>
        </>
      }
    >
      {tabs}
      {rows}
    </SplitView>
  ) : (
    <>
      {tabs}
      {metrics}
      {rows}
    </>
  );
};

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.md },
  rows: { flex: 1, overflow: 'hidden' },
});
