import { least } from 'd3-array';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette, radii } from '../../constants/tokens';
import { buildLineChartGeometry } from '../../domain/chartGeometry';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { ChartAxes } from './ChartAxes';
import { ChartLine } from './ChartLine';
import { ChartTooltip } from './ChartTooltip';
import { ChartTouchArea } from './ChartTouchArea';

const MARKER_SIZE = 14;
// Horizontal distance selects the date; vertical distance only chooses among the series.
const HORIZONTAL_WEIGHT = 20;

const listSelectablePoints = ({ lines, dots }) =>
  lines.length > 0
    ? lines.flatMap(line => line.points.map(point => ({ line, point })))
    : dots.map(point => ({ point }));

const findNearestPoint = (geometry, touch) => {
  const weight = geometry.lines.length > 0 ? HORIZONTAL_WEIGHT : 1;
  return least(
    listSelectablePoints(geometry),
    ({ point }) =>
      Math.abs(point.left - touch.x) * weight + Math.abs(point.top - touch.y),
  );
};

const Plot = memo(({ geometry, size }) => (
  <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
    <ChartAxes {...geometry} />
    {geometry.dotsPath !== '' && (
      <Path
        d={geometry.dotsPath}
        fill={palette.brand}
        fillOpacity={geometry.dotOpacity}
      />
    )}
    {geometry.lines.map(line => (
      <ChartLine key={line.key} line={line} />
    ))}
  </Svg>
));

const Cursor = ({ plot, line, point }) => (
  <>
    <View
      style={[
        styles.rule,
        { left: point.left, top: plot.top, height: plot.bottom - plot.top },
      ]}
    />
    <View
      style={[
        styles.marker,
        {
          left: point.left - MARKER_SIZE / 2,
          top: point.top - MARKER_SIZE / 2,
          borderColor: line?.color ?? palette.action,
        },
      ]}
    />
  </>
);

/**
 * Lines over an optional scatter of `dots`, with a value on touch or drag. `style` gives the height.
 *
 * A series is `{key, color, points: [{x, y}], isFilled?, isDashed?, isDimmed?}`.
 * `describePoint(point, series)` returns the tooltip's `{title, detail}`; without lines, it
 * describes the dots. `summary` is the text for screen readers.
 * Keep `series`, `dots` and the formatters referentially stable.
 */
export const LineChart = ({
  series,
  dots,
  formatY,
  formatX,
  describePoint,
  summary,
  style,
}) => {
  const [size, handleLayout] = useMeasuredSize();
  const [touch, setTouch] = useState(null);
  const geometry = useMemo(
    () =>
      size &&
      buildLineChartGeometry({ series, dots, formatY, formatX, ...size }),
    [series, dots, formatY, formatX, size],
  );
  const selection = geometry && touch && findNearestPoint(geometry, touch);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={handleLayout}
      style={style}
    >
      {geometry && <Plot geometry={geometry} size={size} />}
      {selection && (
        <>
          <Cursor plot={geometry.plot} {...selection} />
          <ChartTooltip
            point={selection.point}
            size={size}
            {...describePoint(selection.point, selection.line)}
          />
        </>
      )}
      <ChartTouchArea onTouch={setTouch} />
    </View>
  );
};

const styles = StyleSheet.create({
  rule: {
    position: 'absolute',
    width: 1,
    backgroundColor: palette.fieldBorder,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 3,
    borderRadius: radii.round,
    backgroundColor: palette.surface,
  },
});
