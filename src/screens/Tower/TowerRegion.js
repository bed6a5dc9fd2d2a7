import { groups } from 'd3-array';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '../../constants/tokens';
import { getCellFrame } from '../../domain/tower/towerGeometry';
import { describeCell } from '../../domain/tower/towerLabels';
import { getCellColors } from '../../domain/tower/towerScale';

const RADIUS = 6;

const buildCellPath = ({ x, y, width, height }) => {
  const innerWidth = width - RADIUS * 2;
  const innerHeight = height - RADIUS * 2;
  const arc = `a${RADIUS},${RADIUS} 0 0 1`;
  return `M${x + RADIUS},${y}h${innerWidth}${arc} ${RADIUS},${RADIUS}v${innerHeight}${arc} -${RADIUS},${RADIUS}h-${innerWidth}${arc} -${RADIUS},-${RADIUS}v-${innerHeight}${arc} ${RADIUS},-${RADIUS}z`;
};

const renderCellText = ({ cell, geometry, valueKey, unit }) => {
  const frame = getCellFrame(cell, geometry);
  const x = frame.x + frame.width / 2;
  const y = frame.y + frame.height / 2;
  const { value, detail } = describeCell(cell, valueKey, unit);
  return [
    <SvgText key={cell.key} x={x} y={detail ? y - 3 : y + 4.5}>
      {value}
    </SvgText>,
    detail && (
      <SvgText
        key={`${cell.key}:detail`}
        x={x}
        y={y + 13}
        fontFamily={fontFamilies.regular}
        fontSize={11}
      >
        {detail}
      </SvgText>
    ),
  ];
};

/** One region of the grid, with a single path per colour. */
export const TowerRegion = memo(
  ({ region, geometry, medianPsf, valueKey, unit }) => (
    <Svg
      width={region.width}
      height={region.height}
      viewBox={`${region.x} ${region.y} ${region.width} ${region.height}`}
      style={[styles.region, { left: region.x, top: region.y }]}
    >
      {groups(region.cells, cell => getCellColors(cell, medianPsf)).map(
        ([colors, cells]) => (
          <G
            key={colors.backgroundColor}
            fill={colors.color}
            fontFamily={fontFamilies.semiBold}
            fontSize={valueKey === 'date' ? 11.5 : 13}
            textAnchor="middle"
          >
            <Path
              d={cells
                .map(cell => buildCellPath(getCellFrame(cell, geometry)))
                .join('')}
              fill={colors.backgroundColor}
            />
            {cells
              .filter(cell => cell.sale)
              .flatMap(cell =>
                renderCellText({ cell, geometry, valueKey, unit }),
              )}
          </G>
        ),
      )}
    </Svg>
  ),
);

const styles = StyleSheet.create({
  region: { position: 'absolute', pointerEvents: 'none' },
});
