import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ConfirmActionDialog } from '../../components/ConfirmActionDialog';
import { RankDialog } from '../../components/rankings/RankDialog';
import { RowFiguresDialog } from '../../components/rankings/RowFiguresDialog';
import { RankChip } from '../../components/rankings/ToolChip';
import { ALL_MEASURE_KEYS, getRowValue } from '../../domain/compare/measures';
import { isRowReady } from '../../domain/compare/rows';
import { useServices } from '../../hooks/useServices';
import { useSortedRows } from '../../hooks/useSortedRows';
import { ComparisonNotes } from './ComparisonNotes';
import { ComparisonTable } from './ComparisonTable';
import { ComparisonToolbar } from './ComparisonToolbar';

const VALUE_GETTERS = {
  name: row => row.name.toLowerCase(),
  ...Object.fromEntries(
    ALL_MEASURE_KEYS.map(key => [key, row => getRowValue(key, row)]),
  ),
};

/** The toolbar and table of a comparison, with the dialogs of its rows. */
export const ComparisonCard = ({ portfolio, comparison, view }) => {
  const { removeProject } = useServices().portfolios;
  const { rows, sort, onSortChange } = useSortedRows(
    comparison.rows,
    VALUE_GETTERS,
    null,
  );
  const [isRankDialogOpen, setIsRankDialogOpen] = useState(false);
  const [explainedRow, setExplainedRow] = useState(null);
  const [removedRow, setRemovedRow] = useState(null);
  const { measureKeys, hasTable, hasFixedToolbar, isStacked } = view;
  // Stacked rows have no column titles to press.
  const hasSortChip = hasTable && isStacked && rows.length > 1;
  const measureSort = sort?.key === 'name' ? null : sort;

  return (
    <Card isFlush style={hasFixedToolbar && hasTable && styles.scrollingCard}>
      <ComparisonToolbar
        comparison={comparison}
        view={view}
        sortChip={
          hasSortChip && (
            <RankChip
              sort={measureSort}
              onPress={() => setIsRankDialogOpen(true)}
            />
          )
        }
      />
      {hasTable && (
        <>
          <ComparisonTable
            rows={rows}
            sort={sort}
            measureKeys={measureKeys}
            isStacked={isStacked}
            isScrollable={hasFixedToolbar}
            onSortChange={onSortChange}
            onExplain={setExplainedRow}
            onRemove={setRemovedRow}
          />
          <ComparisonNotes
            rows={rows.filter(isRowReady)}
            measureKeys={measureKeys}
          />
        </>
      )}
      {isRankDialogOpen && (
        <RankDialog
          ranks={measureKeys}
          sort={measureSort}
          onSortChange={onSortChange}
          onClose={() => setIsRankDialogOpen(false)}
        />
      )}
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
  scrollingCard: { flexShrink: 1 },
});
