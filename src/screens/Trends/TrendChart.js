import { least } from 'd3-array';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect, Text as SvgText } from 'react-native-svg';

import { ChartAxes } from '../../components/charts/ChartAxes';
import { ChartLine } from '../../components/charts/ChartLine';
import { ChartTooltip } from '../../components/charts/ChartTooltip';
import { ChartTouchArea } from '../../components/charts/ChartTouchArea';
import { fontFamilies, palette } from '../../constants/tokens';
import { formatQuarter } from '../../domain/dates';
import { formatCount, formatFigure } from '../../domain/format';
import { joinParts } from '../../domain/labels';
import { buildTrendGeometry, INDEX_SERIES } from '../../domain/trendGeometry';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';

export const describePoint = point => ({
  title: joinParts([
    `Index ${formatFigure(point.indexValue, 1)}`,
    point.officialIndexValue !== null &&
      `URA ${formatFigure(point.officialIndexValue, 1)}`,
  ]),
  detail: `${formatQuarter(point.quarter)} · ${formatCount(point.volume, 'sale')}`,
});

const VolumeBar = ({ bar, isSelected }) => {
  const color = isSelected ? palette.action : palette.chartBar;
  const paint = bar.point.isPartial
    ? {
        fill: palette.surface,
        stroke: color,
        strokeWidth: 1.5,
        strokeDasharray: '3 2',
      }
    : { fill: color };
  return (
    <Rect
      x={bar.center - bar.width / 2}
      y={bar.top}
      width={bar.width}
      height={bar.height}
      rx={3}
      {...paint}
    />
  );
};

const TrendPlot = ({
  hasTooltip,
  points,
  selectedPoint,
  onQuarterChange,
  size,
}) => {
  const { index, volume, bars, slotWidth } = useMemo(
    () => buildTrendGeometry({ points, ...size }),
    [points, size],
  );
  const selectedBar = bars.find(bar => bar.point === selectedPoint);
  const marker = index.lines
    .find(line => line.key === INDEX_SERIES.key)
    ?.points.find(point => point.quarter === selectedPoint.quarter);

  // The tooltip sits at the end of the plot that is farther from the line.
  const isMarkerHigh = marker?.top < index.plot.bottom / 2;
  const tooltipTop = isMarkerHigh ? index.plot.bottom : 0;

  const handleTouch = ({ x }) =>
    onQuarterChange(least(bars, bar => Math.abs(bar.center - x)).point.quarter);

  return (
    <>
      <Svg
        width={size.width}
        height={size.height}
        style={StyleSheet.absoluteFill}
      >
        <Rect
          x={selectedBar.center - slotWidth / 2}
          width={slotWidth}
          height={volume.plot.bottom + 3}
          rx={6}
          fill={palette.actionTint}
        />
        <ChartAxes {...index} xTicks={[]} />
        <ChartAxes {...volume} />
        <SvgText
          y={volume.plot.top - 12}
          fontFamily={fontFamilies.semiBold}
          fontSize={12}
          fill={palette.textOnFill}
        >
          Sales
        </SvgText>
        {index.lines.map(line => (
          <ChartLine key={line.key} line={line} />
        ))}
        {bars.map(bar => (
          <VolumeBar
            key={bar.point.quarter}
            bar={bar}
            isSelected={bar === selectedBar}
          />
        ))}
        {marker && (
          <Circle
            cx={marker.left}
            cy={marker.top}
            r={5.5}
            fill={palette.surface}
            stroke={palette.action}
            strokeWidth={3}
          />
        )}
      </Svg>
      {hasTooltip && (
        <ChartTooltip
          point={{
            left: selectedBar.center,
            top: tooltipTop,
          }}
          size={size}
          isAbove={isMarkerHigh}
          {...describePoint(selectedPoint)}
        />
      )}
      <ChartTouchArea onTouch={handleTouch} />
    </>
  );
};

/** The index over the volume bars. A tap or drag selects a quarter. `style` gives the height. */
export const TrendChart = ({ style, ...plotProps }) => {
  const [size, handleLayout] = useMeasuredSize();
  const { title, detail } = describePoint(plotProps.selectedPoint);
  return (
    <View
      accessible
      role="img"
      aria-label={`Price index and sales by quarter. Selected: ${detail} · ${title}`}
      onLayout={handleLayout}
      style={style}
    >
      {size && <TrendPlot {...plotProps} size={size} />}
    </View>
  );
};
