import { StyleSheet, View } from 'react-native';

import { TableHeaderRow, TableRow } from '../../components/TableRows';
import { MIN_TOUCH_SIZE, palette, spacing } from '../../constants/tokens';
import {
  ALL_MEASURE_KEYS,
  getColumnTitle,
  getRowValue,
} from '../../domain/compare/measures';
import { isRowReady } from '../../domain/compare/rows';
import { useLayout } from '../../hooks/useLayout';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useSortedRows } from '../../hooks/useSortedRows';
import { useUnit } from '../../hooks/useUnit';
import { ExplainButton, RemoveButton, RowFigure, RowTitle } from './RowParts';
import { StackedRow } from './StackedRow';

// The window width that a table needs: its name column, buttons and gutters, plus each measure.
const BASE_TABLE_WIDTH = 360;
const MEASURE_COLUMN_WIDTH = 88;

const VALUE_GETTERS = {
  name: row => row.name.toLowerCase(),
  ...Object.fromEntries(
    ALL_MEASURE_KEYS.map(key => [key, row => getRowValue(key, row)]),
  ),
};

const buildColumns = (measureKeys, unit) => [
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
    align: 'right',
    isSortable: true,
    renderCell: row => <RowFigure measureKey={key} row={row} unit={unit} />,
  })),
];

/** One row per project. Where the columns do not fit, each row's figures go under its name. */
export const ComparisonTable = ({ rows, measureKeys, onExplain, onRemove }) => {
  const unit = useUnit();
  const openProject = useOpenProject();
  const { width, fontScale } = useLayout();
  const sorted = useSortedRows(rows, VALUE_GETTERS, null);
  const tableWidth =
    (BASE_TABLE_WIDTH + measureKeys.length * MEASURE_COLUMN_WIDTH) * fontScale;
  const getPressHandler = row =>
    isRowReady(row) ? () => openProject(row.project) : undefined;

  if (width < tableWidth) {
    return (
      <View style={styles.stack}>
        {sorted.rows.map(row => (
          <StackedRow
            key={row.id}
            row={row}
            measureKeys={measureKeys}
            onPress={getPressHandler(row)}
            onExplain={onExplain}
            onRemove={onRemove}
          />
        ))}
      </View>
    );
  }

  const columns = buildColumns(measureKeys, unit);
  return (
    <View>
      <TableHeaderRow
        columns={columns}
        sort={sorted.sort}
        onSortChange={sorted.onSortChange}
        style={styles.header}
      />
      {sorted.rows.map(row => (
        <View key={row.id} testID="comparison-row" style={styles.row}>
          <View style={styles.cells}>
            <TableRow
              columns={columns}
              row={row}
              onPress={getPressHandler(row)}
            />
          </View>
          <View style={styles.buttons}>
            <ExplainButton row={row} onPress={onExplain} />
            <RemoveButton row={row} onPress={onRemove} />
          </View>
        </View>
      ))}
    </View>
  );
};

const BUTTONS_WIDTH = 2 * MIN_TOUCH_SIZE + spacing.xs;
const TABLE_ROW_PADDING = 10;

const styles = StyleSheet.create({
  stack: { paddingTop: spacing.md },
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
