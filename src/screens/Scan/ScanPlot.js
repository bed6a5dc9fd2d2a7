import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { ChartTouchArea } from '../../components/charts/ChartTouchArea';
import { fontFamilies, palette } from '../../constants/tokens';
import { formatCount } from '../../domain/format';
import {
  BADGE_RADIUS,
  buildScanPlot,
  findTouchedMarker,
} from '../../domain/rankings/scanPlot';
import { formatRadius } from '../../domain/rankings/scanPoint';

const NUMBER_FONT_SIZE = 11;

const MARKER_RADIUS = 3;

/** An approximate position is drawn hollow. */
const getMarkerColors = ({ isApproximate }, color) =>
  isApproximate
    ? { fill: palette.surface, stroke: color }
    : { fill: color, stroke: palette.surface };

const Badge = ({ marker, x, y }) => {
  const colors = getMarkerColors(marker, palette.action);
  return (
    <G>
      <Circle cx={x} cy={y} r={BADGE_RADIUS} {...colors} />
      <Text
        x={x}
        y={y + NUMBER_FONT_SIZE * 0.36}
        fill={colors.stroke}
        fontFamily={fontFamilies.bold}
        fontSize={NUMBER_FONT_SIZE}
        textAnchor="middle"
      >
        {marker.position}
      </Text>
    </G>
  );
};

/** The ranked projects around `point`, north up. A touch calls `onSelect` with the nearest row. */
export const ScanPlot = ({
  point,
  radiusKm,
  rows,
  size,
  selectedRow,
  onSelect,
}) => {
  const plot = buildScanPlot({ point, radiusKm, rows, size });
  const { centre, ringRadius, markers, badges } = plot;
  const selected = markers.find(marker => marker.row === selectedRow);
  const ring = { cx: centre, cy: centre, stroke: palette.chartBar };

  return (
    <View
      accessible
      role="img"
      aria-label={`Plot of ${formatCount(markers.length, 'project')} within ${formatRadius(radiusKm)} of ${point?.name ?? 'a point'}`}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...ring} r={ringRadius} fill={palette.actionTint} />
        <Circle
          {...ring}
          r={ringRadius / 2}
          fill="none"
          strokeDasharray="3 3"
        />
        {markers.map(marker => (
          <Circle
            key={marker.position}
            cx={marker.x}
            cy={marker.y}
            r={MARKER_RADIUS}
            {...getMarkerColors(marker, palette.brand)}
          />
        ))}
        {badges.map(({ marker, x, y }) => (
          <Line
            key={marker.position}
            x1={marker.x}
            y1={marker.y}
            x2={x}
            y2={y}
            stroke={palette.action}
          />
        ))}
        {badges.map(badge => (
          <Badge key={badge.marker.position} {...badge} />
        ))}
        <Circle
          cx={centre}
          cy={centre}
          r={3.5}
          fill={palette.text}
          stroke={palette.surface}
        />
        {selected && (
          <Circle
            cx={selected.x}
            cy={selected.y}
            r={BADGE_RADIUS + 1}
            fill="none"
            stroke={palette.highlight}
            strokeWidth={3}
          />
        )}
      </Svg>
      <AppText variant="caption" style={styles.north}>
        N ↑
      </AppText>
      <AppText variant="caption" style={styles.radius}>
        {formatRadius(radiusKm)}
      </AppText>
      <ChartTouchArea
        onTouch={touch => onSelect(findTouchedMarker(plot, touch)?.row)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  north: { position: 'absolute', top: 0, left: 0 },
  radius: { position: 'absolute', right: -4, bottom: -4 },
});
