import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TableHeaderRow, TableRow } from '../../components/TableRows';
import { MIN_TOUCH_SIZE, palette, spacing } from '../../constants/tokens';
import { getColumnTitle } from '../../domain/compare/measures';
import { isRowReady } from '../../domain/compare/rows';
import { FIGURES } from '../../domain/rankings/figures';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useUnit } from '../../hooks/useUnit';
import { ExplainButton, RemoveButton, RowFigure, RowTitle } from './RowParts';
import { StackedRow } from './StackedRow';

const COLUMN_FLEXES = { volume: 0.75, yield: 0.9, capitalGain: 1.25 };

const buildColumns = (measureKeys, unit, sort) => [
  {
    key: 'name',
    title: 'Project',
    flex: 2.6,
    isSortable: true,
    defaultOrder: 'asc',
    renderCell: row => <RowTitle row={row} />,
  },
  ...measureKeys.map(key => ({
    key,
    title: getColumnTitle(key, unit),
    flex: COLUMN_FLEXES[key],
    align: 'right',
    isSortable: true,
    isHighlighted: key === sort?.key,
    defaultOrder: FIGURES[key].defaultOrder,
    renderCell: row => <RowFigure measureKey={key} row={row} unit={unit} />,
  })),
];

const ColumnRow = ({ row, columns, onPress, onExplain, onRemove }) => (
  <View testID="comparison-row" style={styles.row}>
    <View style={styles.cells}>
      <TableRow columns={columns} row={row} onPress={onPress} />
    </View>
    <View style={styles.buttons}>
      <ExplainButton row={row} onPress={onExplain} />
      <RemoveButton row={row} onPress={onRemove} />
    </View>
  </View>
);

/** One row per project. With `isScrollable`, the rows scroll under the column titles. */
export const ComparisonTable = memo(
  ({
    rows,
    sort,
    measureKeys,
    isStacked,
    isScrollable,
    onSortChange,
    onExplain,
    onRemove,
  }) => {
    const unit = useUnit();
    const openProject = useOpenProject();
    const columns = buildColumns(measureKeys, unit, sort);
    const Body = isScrollable ? ScrollView : View;

    const renderRow = row => {
      const rowProps = {
        row,
        onPress: isRowReady(row) ? () => openProject(row.project) : undefined,
        onExplain,
        onRemove,
      };
      return isStacked ? (
        <StackedRow key={row.id} measureKeys={measureKeys} {...rowProps} />
      ) : (
        <ColumnRow key={row.id} columns={columns} {...rowProps} />
      );
    };

    return (
      <>
        {!isStacked && (
          <TableHeaderRow
            columns={columns}
            sort={sort}
            onSortChange={onSortChange}
            style={styles.header}
          />
        )}
        <Body style={isStacked && styles.stack}>{rows.map(renderRow)}</Body>
      </>
    );
  },
);

const BUTTONS_WIDTH = 2 * MIN_TOUCH_SIZE + spacing.xs;
const TABLE_ROW_PADDING = 10;

const styles = StyleSheet.create({
  stack: { marginTop: spacing.md },
  header: { paddingRight: BUTTONS_WIDTH + TABLE_ROW_PADDING },
  row: { flexDirection: 'row' },
  cells: { flex: 1 },
  buttons: {
    width: BUTTONS_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
});
