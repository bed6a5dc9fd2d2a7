import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../constants/tokens';
import {
  describeColumn,
  formatFloorLabel,
} from '../../domain/tower/towerLabels';

export const FLOOR_LABEL_WIDTH = 36;

// The labels align with cells of a fixed size, so they do not follow the font scale.
const FIXED_SCALE = { allowFontScaling: false };

export const FloorLabels = memo(({ floors, rowPitch }) => (
  <View aria-hidden style={styles.floors}>
    {floors.map(floor => (
      <AppText
        key={floor}
        variant="caption"
        {...FIXED_SCALE}
        testID="floor-label"
        style={{ height: rowPitch, lineHeight: rowPitch }}
      >
        {formatFloorLabel(floor)}
      </AppText>
    ))}
  </View>
));

/** The labels above the grid. The grid scrolls them through `ref`. */
export const ColumnLabels = memo(({ ref, columns, columnPitch, unit }) => (
  <ScrollView
    ref={ref}
    aria-hidden
    horizontal
    scrollEnabled={false}
    showsHorizontalScrollIndicator={false}
    style={styles.columns}
  >
    {columns.map((column, index) => {
      const { title, detail } = describeColumn(column, unit);
      return (
        <View
          key={index}
          testID="column-label"
          style={[styles.column, { width: columnPitch }]}
        >
          <AppText variant="bodyStrong" {...FIXED_SCALE}>
            {title}
          </AppText>
          {detail !== null && (
            <AppText variant="caption" {...FIXED_SCALE}>
              {detail}
            </AppText>
          )}
        </View>
      );
    })}
  </ScrollView>
));

const styles = StyleSheet.create({
  floors: { width: FLOOR_LABEL_WIDTH },
  columns: { flexGrow: 0, flexShrink: 0, marginLeft: FLOOR_LABEL_WIDTH },
  column: { alignItems: 'center', paddingVertical: spacing.xs },
});
