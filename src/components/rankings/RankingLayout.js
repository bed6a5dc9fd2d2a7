import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { formatPeriod } from '../../domain/dates';
import { joinParts } from '../../domain/labels';
import { useLayout } from '../../hooks/useLayout';
import { useProjectSelection } from '../../hooks/useProjectSelection';
import { RANKING_SIDEBAR_WIDTH } from '../../hooks/useRankingView';
import { Card } from '../Card';
import { RequestState, SavedBanner } from '../RequestState';
import { ScreenLayout } from '../ScreenLayout';
import { SplitView } from '../SplitView';
import { FilterDialog } from './FilterDialog';
import { RankDialog } from './RankDialog';
import { RankedList } from './RankedList';
import { RankingToolbar } from './RankingToolbar';
import { RowFiguresDialog } from './RowFiguresDialog';
import { SelectionBar } from './SelectionBar';
import { TableLegend } from './TableLegend';

/**
 * The frame of Scan and Shortlist: `controls` beside or above the rows of `query`, under `heading`.
 * `view` comes from `useRankingView`. `idleContent` shows while the query is disabled, and
 * `emptyContent` when it has no rows. Rotation remounts the body, so the dialogs are kept outside it.
 */
export const RankingLayout = ({
  title,
  subtitle,
  actions = [],
  heading,
  query,
  view,
  ranks,
  criteria,
  onCriteriaChange,
  hasMarketFilters,
  controls,
  idleContent,
  emptyContent,
}) => {
  const { isWide } = useLayout();
  const selection = useProjectSelection();
  const [dialogName, setDialogName] = useState(null);
  const [explainedRow, setExplainedRow] = useState(null);
  const closeDialog = () => setDialogName(null);
  const { isCompact, columnKeys, likeForLike, sort, onSortChange } = view;
  const ranking = query.data;
  const hasRows = ranking?.items.length > 0;
  const isIdle = query.status === 'idle';

  const selectAction = {
    label: 'Select for portfolio',
    icon: 'playlist-plus',
    isDisabled: !hasRows || selection.isActive,
    onPress: selection.start,
  };
  const toolbar = !isIdle && (
    <RankingToolbar
      heading={heading}
      isLoading={query.isPreviousData}
      hasRows={hasRows}
      sort={sort}
      criteria={criteria}
      likeForLike={likeForLike}
      onRankPress={() => setDialogName('rank')}
      onFiltersPress={() => setDialogName('filters')}
      onCriteriaChange={onCriteriaChange}
    />
  );
  const status = isIdle ? (
    idleContent
  ) : (
    <RequestState query={query}>{() => emptyContent}</RequestState>
  );
  const leadingContent = (
    <>
      {!isWide && controls}
      <SavedBanner queries={[query]} />
    </>
  );
  const listProps = {
    ranking,
    columnKeys,
    isCompact,
    selection,
    sort,
    onSortChange,
    onExplainRow: setExplainedRow,
  };

  const results = isCompact ? (
    <RankedList
      {...listProps}
      leadingContent={
        <>
          {leadingContent}
          {toolbar}
        </>
      }
      emptyContent={
        <Card isFlush style={styles.statusCard}>
          {status}
        </Card>
      }
    />
  ) : (
    <>
      {leadingContent}
      <Card isFlush style={styles.tableCard}>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <RankedList {...listProps} emptyContent={status} />
        {hasRows && (
          <TableLegend rows={ranking.items} columnKeys={columnKeys} />
        )}
      </Card>
    </>
  );

  return (
    <ScreenLayout
      title={title}
      subtitle={joinParts([
        ranking?.startMonth && formatPeriod(ranking),
        subtitle,
      ])}
      actions={isIdle ? [] : [selectAction, ...actions]}
      footer={
        selection.isActive && (
          <SelectionBar
            selection={selection}
            periodMonths={ranking?.periodMonths}
          />
        )
      }
    >
      {isWide ? (
        <SplitView sidebar={controls} sidebarWidth={RANKING_SIDEBAR_WIDTH}>
          {results}
        </SplitView>
      ) : (
        results
      )}
      {dialogName === 'rank' && (
        <RankDialog
          ranks={ranks}
          sort={sort}
          onSortChange={onSortChange}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'filters' && (
        <FilterDialog
          criteria={criteria}
          hasMarketFilters={hasMarketFilters}
          onApply={onCriteriaChange}
          onClose={closeDialog}
        />
      )}
      {explainedRow && (
        <RowFiguresDialog
          row={explainedRow}
          onClose={() => setExplainedRow(null)}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  tableCard: { flex: 1 },
  statusCard: { flexGrow: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
