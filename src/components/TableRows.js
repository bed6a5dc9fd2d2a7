import { isValidElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, palette, spacing } from '../constants/tokens';
import { toggleSort } from '../domain/sorting';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// A figure cannot wrap, so its growth is limited to what its column holds.
const MAX_CELL_FONT_SCALE = 1.2;

const ORDER_NAMES = { asc: 'ascending', desc: 'descending' };

const getCellStyle = column => [
  styles.cell,
  column.width ? { width: column.width } : { flex: column.flex ?? 1 },
  column.align === 'right' && styles.rightCell,
  column.isHighlighted && styles.highlightedCell,
];

const HeaderCell = ({ column, sort, onSortChange }) => {
  const isSorted = sort?.key === column.key;
  const title = (
    <View style={styles.title}>
      <AppText
        variant="label"
        color={isSorted ? palette.action : undefined}
        align={column.align}
        style={styles.titleText}
      >
        {column.title}
      </AppText>
      {isSorted && (
        <Icon
          name={sort.order === 'asc' ? 'arrow-up' : 'arrow-down'}
          size={14}
        />
      )}
    </View>
  );
  if (!column.isSortable) {
    return <View style={getCellStyle(column)}>{title}</View>;
  }
  return (
    <Touchable
      label={`Sort by ${column.title}${isSorted ? `, ${ORDER_NAMES[sort.order]}` : ''}`}
      onPress={() =>
        onSortChange(toggleSort(sort, column.key, column.defaultOrder))
      }
      style={getCellStyle(column)}
    >
      {title}
    </Touchable>
  );
};

export const TableHeaderRow = ({
  columns,
  sort,
  onSortChange,
  hasRowAction,
  style,
}) => (
  <View style={[styles.row, styles.headerRow, style]}>
    {columns.map(column => (
      <HeaderCell
        key={column.key}
        column={column}
        sort={sort}
        onSortChange={onSortChange}
      />
    ))}
    {hasRowAction && <View style={styles.action} />}
  </View>
);

const renderText = (column, text, style) => (
  <AppText
    key={column.key}
    variant={column.isStrong ? 'numberStrong' : 'number'}
    align={column.align}
    maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
    style={style}
  >
    {text}
  </AppText>
);

/** A plain text cell is one element, since rows are the bulk of what a table renders. */
const renderCell = (column, row, index) => {
  const content = column.renderCell(row, index);
  if (isValidElement(content) || column.isHighlighted) {
    return (
      <View key={column.key} style={getCellStyle(column)}>
        {isValidElement(content) ? content : renderText(column, content)}
      </View>
    );
  }
  return renderText(column, content, [getCellStyle(column), styles.textCell]);
};

export const TableRow = memo(
  ({ columns, row, index, onPress, renderRowAction, testID }) => {
    const cells = columns.map(column => renderCell(column, row, index));
    return (
      <View style={styles.row} testID={testID}>
        {onPress ? (
          <Touchable onPress={() => onPress(row)} style={styles.cells}>
            {cells}
          </Touchable>
        ) : (
          <View accessible style={styles.cells}>
            {cells}
          </View>
        )}
        {renderRowAction && (
          <View style={styles.action}>{renderRowAction(row)}</View>
        )}
      </View>
    );
  },
);

/** A cell's value over a secondary line. */
export const TwoLineCell = ({ title, detail, align, isStrong = true }) => (
  <>
    <AppText
      variant={isStrong ? 'bodyStrong' : 'number'}
      align={align}
      numberOfLines={2}
    >
      {title}
    </AppText>
    {Boolean(detail) && (
      <AppText variant="caption" align={align}>
        {detail}
      </AppText>
    )}
  </>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: 10,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  headerRow: { minHeight: MIN_TOUCH_SIZE, borderBottomColor: palette.divider },
  cells: { flex: 1, flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  cell: {
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
  },
  textCell: { alignSelf: 'center' },
  rightCell: { alignItems: 'flex-end' },
  highlightedCell: { backgroundColor: palette.tile },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 2,
  },
  titleText: { flexShrink: 1 },
  action: { width: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
