import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PeriodControl } from '../../components/PeriodControl';
import { LikeForLikeChip } from '../../components/rankings/ToolChip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { palette, spacing } from '../../constants/tokens';
import { getComparisonPeriod } from '../../domain/compare/rows';
import { formatPeriod } from '../../domain/dates';
import { useLayout } from '../../hooks/useLayout';

const TAB_OPTIONS = [
  { value: 'table', label: 'Table' },
  { value: 'charts', label: 'Charts' },
];

/** The period that `comparison` covers, and the controls of `view` (from `useComparisonView`). */
export const ComparisonToolbar = ({ comparison, view, sortChip }) => {
  const { isPhone } = useLayout();
  const period = getComparisonPeriod(comparison.rows);
  return (
    <View style={[styles.toolbar, !view.hasTable && styles.standalone]}>
      {view.hasTabs && (
        <SegmentedControl
          label="View"
          isTabs
          options={TAB_OPTIONS}
          value={view.tabName}
          onChange={view.setTabName}
          style={isPhone ? styles.fullWidth : styles.tabs}
        />
      )}
      <View style={[styles.heading, isPhone && styles.fullWidth]}>
        <View style={styles.title}>
          <AppText variant="subheading" role="heading">
            {period ? formatPeriod(period) : `Last ${view.periodMonths} months`}
          </AppText>
          {comparison.isUpdating && (
            <ActivityIndicator aria-label="Updating" color={palette.action} />
          )}
        </View>
        {sortChip}
      </View>
      <LikeForLikeChip
        isEnabled={view.isLikeForLike}
        onPress={() => view.setIsLikeForLike(!view.isLikeForLike)}
      />
      <PeriodControl
        value={view.periodMonths}
        onChange={view.setPeriodMonths}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  standalone: { paddingBottom: spacing.md },
  tabs: { minWidth: 150, marginRight: spacing.sm },
  fullWidth: { width: '100%' },
  heading: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
