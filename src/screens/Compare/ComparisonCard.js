import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmActionDialog } from '../../components/ConfirmActionDialog';
import { PeriodControl } from '../../components/PeriodControl';
import { RowFiguresDialog } from '../../components/rankings/RowFiguresDialog';
import { ToolChip } from '../../components/rankings/ToolChip';
import { palette, spacing } from '../../constants/tokens';
import { getComparisonPeriod, isRowReady } from '../../domain/compare/rows';
import { formatPeriod } from '../../domain/dates';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { ComparisonNotes } from './ComparisonNotes';
import { ComparisonTable } from './ComparisonTable';

/** The table of a comparison, with its controls and the dialogs of its rows. */
export const ComparisonCard = ({
  portfolio,
  comparison: { rows, isUpdating },
  measureKeys,
  periodMonths,
  isLikeForLike,
  onPeriodChange,
  onLikeForLikeChange,
}) => {
  const { removeProject } = useServices().portfolios;
  const { isPhone } = useLayout();
  const [explainedRow, setExplainedRow] = useState(null);
  const [removedRow, setRemovedRow] = useState(null);
  const period = getComparisonPeriod(rows);

  return (
    <Card isFlush>
      <View style={styles.header}>
        <View style={[styles.title, isPhone && styles.phoneTitle]}>
          <AppText variant="subheading" role="heading">
            {period ? formatPeriod(period) : `Last ${periodMonths} months`}
          </AppText>
          {isUpdating && (
            <ActivityIndicator aria-label="Updating" color={palette.action} />
          )}
        </View>
        <ToolChip
          text="Like for like"
          role="checkbox"
          aria-checked={isLikeForLike}
          icon={isLikeForLike ? 'check' : 'approximately-equal'}
          isActive={isLikeForLike}
          onPress={() => onLikeForLikeChange(!isLikeForLike)}
        />
        <PeriodControl value={periodMonths} onChange={onPeriodChange} />
      </View>
      <ComparisonTable
        rows={rows}
        measureKeys={measureKeys}
        onExplain={setExplainedRow}
        onRemove={setRemovedRow}
      />
      <ComparisonNotes
        rows={rows.filter(isRowReady)}
        measureKeys={measureKeys}
      />
      {explainedRow && (
        <RowFiguresDialog
          row={explainedRow}
          onClose={() => setExplainedRow(null)}
        />
      )}
      {removedRow && (
        <ConfirmActionDialog
          title="Remove this project?"
          message={`${removedRow.name} will be removed from “${portfolio.name}”.`}
          confirmLabel="Remove"
          successMessage="Project removed"
          action={() => removeProject(portfolio.id, removedRow.id)}
          onClose={() => setRemovedRow(null)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  title: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  phoneTitle: { width: '100%' },
});
