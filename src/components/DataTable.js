import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../constants/tokens';
import { TableHeaderRow, TableRow } from './TableRows';

const HEADER_ITEM = Symbol('header');

// Index keys let a sort update the mounted rows in place.
const getItemKey = (_item, index) => String(index);

/**
 * A virtualized table whose header row stays visible.
 *
 * A column is `{key, title, renderCell(row, index), flex | width, align?, isStrong?, isSortable?,
 * defaultOrder?, isHighlighted?}`; `renderCell` returns text or an element. Keep `columns` and the
 * callbacks referentially stable. Put the table in a flush Card, or pass `leadingContent` to make
 * it the screen's scroll view with that content above it. `renderRow` replaces the header and the
 * rows with cards, for a phone.
 */
export const DataTable = ({
  label,
  columns,
  rows,
  sort,
  onSortChange,
  onRowPress,
  renderRowAction,
  renderRow,
  rowTestID,
  leadingContent,
  emptyContent,
}) => {
  const listRef = useRef(null);
  const shownRowsRef = useRef(rows);
  const hasLeadingContent = Boolean(leadingContent);
  const hasHeaderRow = !renderRow && rows.length > 0;
  const items = useMemo(
    () => (hasHeaderRow ? [HEADER_ITEM, ...rows] : rows),
    [hasHeaderRow, rows],
  );

  useEffect(() => {
    if (!hasLeadingContent && rows !== shownRowsRef.current) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
      shownRowsRef.current = rows;
    }
  }, [rows, hasLeadingContent]);

  const renderItem = ({ item, index }) => {
    if (renderRow) {
      return renderRow(item, index);
    }
    if (item === HEADER_ITEM) {
      return (
        <TableHeaderRow
          columns={columns}
          sort={sort}
          onSortChange={onSortChange}
          hasRowAction={Boolean(renderRowAction)}
          style={hasLeadingContent && styles.topEdge}
        />
      );
    }
    return (
      <TableRow
        columns={columns}
        row={item}
        index={index - 1}
        onPress={onRowPress}
        renderRowAction={renderRowAction}
        testID={rowTestID}
      />
    );
  };

  return (
    <FlatList
      ref={listRef}
      role="group"
      aria-label={label}
      tabIndex={0}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={
        hasLeadingContent ? (
          <View style={styles.leading}>{leadingContent}</View>
        ) : null
      }
      ListFooterComponent={
        hasLeadingContent && hasHeaderRow ? (
          <View style={styles.bottomEdge} />
        ) : null
      }
      ListEmptyComponent={emptyContent}
      stickyHeaderIndices={
        hasHeaderRow ? [hasLeadingContent ? 1 : 0] : undefined
      }
      // Android's view clipping crashes with sticky headers.
      removeClippedSubviews={false}
      initialNumToRender={9}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
};

/** A short table that renders every row, for use inside a scroll view. */
export const StaticTable = ({
  columns,
  rows,
  sort,
  onSortChange,
  onRowPress,
  renderRowAction,
  rowTestID,
}) => (
  <View>
    <TableHeaderRow
      columns={columns}
      sort={sort}
      onSortChange={onSortChange}
      hasRowAction={Boolean(renderRowAction)}
    />
    {rows.map((row, index) => (
      <TableRow
        key={index}
        columns={columns}
        row={row}
        index={index}
        onPress={onRowPress}
        renderRowAction={renderRowAction}
        testID={rowTestID}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
  leading: { gap: spacing.md, paddingBottom: spacing.md },
  topEdge: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  bottomEdge: {
    height: radii.lg,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    backgroundColor: palette.surface,
  },
});
