import { useCallback, useMemo } from 'react';

import { palette } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useUnit } from '../../hooks/useUnit';
import { DataTable } from '../DataTable';
import { IconButton } from '../IconButton';
import { RankedCard } from './RankedCard';
import { buildRankedColumns } from './rankedColumns';

const NO_ROWS = [];
const ROW_TEST_ID = 'ranked-row';

const SelectionCheckbox = ({ project, selection }) => {
  const isChecked = selection.projects.some(({ id }) => id === project.id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isChecked}
      label={`Select ${project.name}`}
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isChecked ? palette.action : palette.textSecondary}
      onPress={() => selection.toggleProject(project)}
    />
  );
};

/**
 * The rows of `ranking` (undefined until it loads) as a table or, with `isCompact`, as cards.
 * A press opens the project, or toggles it while `selection` is active. Other props go to DataTable.
 */
export const RankedList = ({
  ranking,
  columnKeys,
  isCompact,
  selection,
  onExplainRow,
  ...tableProps
}) => {
  const unit = useUnit();
  const { fontScale, isWide } = useLayout();
  const openProject = useOpenProject();

  const columns = useMemo(
    () =>
      ranking &&
      buildRankedColumns({
        ranking,
        columnKeys,
        unit,
        fontScale,
        hasRoomForBar: isWide,
      }),
    [ranking, columnKeys, unit, fontScale, isWide],
  );

  const handleProjectPress = selection.isActive
    ? selection.toggleProject
    : openProject;
  const handleRowPress = useCallback(
    row => handleProjectPress(row.project),
    [handleProjectPress],
  );

  const renderRowAction = useCallback(
    row =>
      selection.isActive ? (
        <SelectionCheckbox project={row.project} selection={selection} />
      ) : (
        <IconButton
          icon="information-outline"
          label={`Explain the figures of ${row.project.name}`}
          onPress={() => onExplainRow(row)}
        />
      ),
    [selection, onExplainRow],
  );

  const renderCard = (row, index) => (
    <RankedCard
      row={row}
      index={index}
      rank={ranking.rank}
      columnKeys={columnKeys}
      unit={unit}
      fontScale={fontScale}
      onPress={handleRowPress}
      renderRowAction={renderRowAction}
      testID={ROW_TEST_ID}
    />
  );

  // A new order remounts the table, which renders one screen of rows and discards stale offsets.
  // The cards' list also holds the screen's controls, so it stays mounted.
  const listKey = isCompact
    ? 'cards'
    : ranking?.items.map(row => row.project.id).join();

  return (
    <DataTable
      key={listKey}
      label="Ranked projects"
      columns={columns}
      rows={ranking?.items ?? NO_ROWS}
      onRowPress={handleRowPress}
      renderRowAction={renderRowAction}
      renderRow={isCompact ? renderCard : undefined}
      rowTestID={ROW_TEST_ID}
      {...tableProps}
    />
  );
};
