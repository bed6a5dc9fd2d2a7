import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { palette } from '../../constants/tokens';
import { formatCount } from '../../domain/format';
import {
  findCellAt,
  getCellFrame,
  isOverlapping,
  listRegions,
  measureGrid,
} from '../../domain/tower/towerGeometry';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useUnit } from '../../hooks/useUnit';
import { ColumnLabels, FLOOR_LABEL_WIDTH, FloorLabels } from './TowerAxes';
import { TowerRegion } from './TowerRegion';

// Scroll offsets are rounded to this step, which is also the margin drawn around the viewport.
const SCROLL_STEP = 120;
const MAX_TAP_DISTANCE = 10;
const SELECTION_OUTSET = 2;

const roundOffset = offset => Math.round(offset / SCROLL_STEP) * SCROLL_STEP;

const SelectionRing = ({ frame }) => (
  <View
    style={[
      styles.ring,
      {
        left: frame.x - SELECTION_OUTSET,
        top: frame.y - SELECTION_OUTSET,
        width: frame.width + SELECTION_OUTSET * 2,
        height: frame.height + SELECTION_OUTSET * 2,
      },
    ]}
  />
);

const summarizeGrid = grid => {
  const soldCount = grid.cells.filter(cell => cell.sale).length;
  const columns = formatCount(
    grid.columns.length,
    grid.hasStacks ? 'stack' : 'unit size',
  );
  return `Tower grid of ${formatCount(grid.floors.length, 'floor')} by ${columns}, with a sale in ${formatCount(soldCount, 'cell')}. The project's Sales tab lists each one.`;
};

/** The scrolling grid. Its labels stay in view, and only the regions near the viewport are drawn. */
export const TowerCanvas = ({
  grid,
  medianPsf,
  valueKey,
  selectedCell,
  onCellPress,
}) => {
  const unit = useUnit();
  const columnLabelsRef = useRef(null);
  const [size, handleLayout] = useMeasuredSize();
  const [offsetX, setOffsetX] = useState(0);
  const [offsetY, setOffsetY] = useState(0);
  const viewportWidth = size ? size.width - FLOOR_LABEL_WIDTH : 0;
  const viewportHeight = size?.height ?? 0;
  const geometry = useMemo(
    () => measureGrid(grid, { width: viewportWidth, height: viewportHeight }),
    [grid, viewportWidth, viewportHeight],
  );
  const regions = useMemo(
    () => (size ? listRegions(grid, geometry) : []),
    [size, grid, geometry],
  );
  const drawnArea = {
    x: offsetX - SCROLL_STEP,
    y: offsetY - SCROLL_STEP,
    width: viewportWidth + SCROLL_STEP * 2,
    height: viewportHeight + SCROLL_STEP * 2,
  };
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: point => onCellPress(findCellAt(grid, geometry, point)),
  });

  const handleHorizontalScroll = event => {
    const { x } = event.nativeEvent.contentOffset;
    columnLabelsRef.current.scrollTo({ x, animated: false });
    setOffsetX(roundOffset(x));
  };

  return (
    <View style={styles.canvas}>
      <ColumnLabels
        ref={columnLabelsRef}
        columns={grid.columns}
        columnPitch={geometry.columnPitch}
        unit={unit}
      />
      <ScrollView
        role="group"
        tabIndex={0}
        onLayout={handleLayout}
        onScroll={event =>
          setOffsetY(roundOffset(event.nativeEvent.contentOffset.y))
        }
        scrollEventThrottle={16}
        style={styles.canvas}
        contentContainerStyle={styles.rows}
      >
        <FloorLabels floors={grid.floors} rowPitch={geometry.rowPitch} />
        <ScrollView
          horizontal
          role="group"
          tabIndex={0}
          bounces={false}
          onScroll={handleHorizontalScroll}
          scrollEventThrottle={16}
        >
          <GestureDetector gesture={tap} touchAction="manipulation">
            <View
              accessible
              role="img"
              aria-label={summarizeGrid(grid)}
              collapsable={false}
              style={{ width: geometry.width, height: geometry.height }}
            >
              {regions
                .filter(region => isOverlapping(region, drawnArea))
                .map(region => (
                  <TowerRegion
                    key={region.key}
                    region={region}
                    geometry={geometry}
                    medianPsf={medianPsf}
                    valueKey={valueKey}
                    unit={unit}
                  />
                ))}
              {size && selectedCell && (
                <SelectionRing frame={getCellFrame(selectedCell, geometry)} />
              )}
            </View>
          </GestureDetector>
        </ScrollView>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  rows: { flexDirection: 'row' },
  ring: {
    position: 'absolute',
    borderWidth: 2.5,
    borderColor: palette.text,
    borderRadius: 8,
    boxShadow: `inset 0 0 0 1.5px ${palette.surface}`,
  },
});
