import { range } from 'd3-array';
import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { palette } from '../constants/tokens';

const HEIGHT = 168;
const WINDOW_SIZE = 7;
const COLUMN_PITCH = 12;
const FLOOR_PITCH = 14;
const WALL_WIDTH = 8;
const BUILDING_GAP = 8;

// [columnCount, floorCount] of each building, from the right.
const BUILDING_SIZES = [
  [3, 4],
  [4, 9],
  [2, 6],
  [4, 11],
  [3, 7],
  [4, 10],
  [2, 5],
  [4, 7],
  [3, 3],
];

const WINDOW_STYLES = [
  { fill: palette.highlight, fillOpacity: 0.8 },
  { fill: palette.textInverse, fillOpacity: 0.65 },
  { fill: palette.textInverse, fillOpacity: 0.2 },
];

/** An index into WINDOW_STYLES that looks random and never changes. */
const getWindowStyleIndex = (x, y) => {
  const hash = (x * x * 7 + y * y * 13 + x * y) % 23;
  if (hash === 0) {
    return 0;
  }
  return hash < 8 ? 1 : 2;
};

const layOutBuildings = width => {
  let right = width;
  return BUILDING_SIZES.map(([columnCount, floorCount]) => {
    const buildingWidth =
      columnCount * COLUMN_PITCH +
      WALL_WIDTH * 2 -
      (COLUMN_PITCH - WINDOW_SIZE);
    const x = right - buildingWidth;
    const y = HEIGHT - floorCount * FLOOR_PITCH - WALL_WIDTH;
    right = x - BUILDING_GAP;
    const windows = range(columnCount).flatMap(column =>
      range(floorCount).map(floor => [
        x + WALL_WIDTH + column * COLUMN_PITCH,
        y + WALL_WIDTH + floor * FLOOR_PITCH,
      ]),
    );
    return { x, y, width: buildingWidth, windows };
  }).filter(building => building.x >= 0);
};

/** The decorative row of towers in the home header. */
export const Skyline = memo(({ width, style }) => {
  const buildings = layOutBuildings(width);
  const windows = buildings.flatMap(building => building.windows);
  return (
    <Svg width={width} height={HEIGHT} style={style} aria-hidden>
      <G fill={palette.textInverse} fillOpacity={0.12}>
        {buildings.map(building => (
          <Rect
            key={building.x}
            x={building.x}
            y={building.y}
            width={building.width}
            height={HEIGHT}
            rx={4}
          />
        ))}
      </G>
      {WINDOW_STYLES.map((windowStyle, styleIndex) => (
        <Path
          key={styleIndex}
          {...windowStyle}
          d={windows
            .filter(([x, y]) => getWindowStyleIndex(x, y) === styleIndex)
            .map(
              ([x, y]) =>
                `M${x},${y}h${WINDOW_SIZE}v${WINDOW_SIZE}h-${WINDOW_SIZE}z`,
            )
            .join('')}
        />
      ))}
    </Svg>
  );
});
