import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { palette, radii, spacing } from '../../constants/tokens';
import { formatSgd } from '../../domain/format';
import { buildGaugeGeometry } from '../../domain/priceCheck';
import { GAUGE_LEGEND } from '../../domain/priceCheckText';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';

const TRACK_HEIGHT = 14;
const MARKER_SIZE = 22;

/** Centres its child on `position` (0 to 1) of the row, but never past either end. */
const Positioned = ({ position, style, children }) => {
  const [rowSize, handleRowLayout] = useMeasuredSize();
  const [childSize, handleChildLayout] = useMeasuredSize();
  const rowWidth = rowSize?.width ?? 0;
  const childWidth = childSize?.width ?? 0;
  const centredLeft = position * rowWidth - childWidth / 2;
  const left = Math.max(0, Math.min(centredLeft, rowWidth - childWidth));
  return (
    <View onLayout={handleRowLayout} style={[styles.positioned, style]}>
      <View onLayout={handleChildLayout} style={{ left }}>
        {children}
      </View>
    </View>
  );
};

/** The 80% range on a track, with a tick at the estimate and a marker at the asking price. */
export const RangeGauge = ({ estimate, askingPrice }) => {
  const { lowPrice, highPrice } = estimate;
  const geometry = buildGaugeGeometry(estimate, askingPrice);
  const hasAskingPrice = geometry.asking !== null;
  const callout = hasAskingPrice
    ? { position: geometry.asking, label: `Asking ${formatSgd(askingPrice)}` }
    : {
        position: geometry.estimate,
        label: formatSgd(estimate.estimatedPrice),
      };
  const summary = `80% range from ${formatSgd(lowPrice)} to ${formatSgd(highPrice)}.`;

  return (
    <View
      accessible
      role="img"
      aria-label={hasAskingPrice ? `${summary} ${callout.label}.` : summary}
      style={styles.gauge}
    >
      <Positioned position={callout.position}>
        <View style={styles.callout}>
          <AppText variant="label" color={palette.textInverse}>
            {callout.label}
          </AppText>
        </View>
      </Positioned>
      <View style={styles.plot}>
        <View style={styles.track}>
          <View style={[styles.belowRange, { flexGrow: geometry.low }]} />
          <View
            style={[styles.range, { flexGrow: geometry.high - geometry.low }]}
          />
          <View style={[styles.aboveRange, { flexGrow: 1 - geometry.high }]} />
        </View>
        <Positioned position={geometry.estimate} style={styles.overlay}>
          <View style={styles.estimateTick} />
        </Positioned>
        {hasAskingPrice && (
          <Positioned position={geometry.asking} style={styles.overlay}>
            <View style={styles.marker} />
          </Positioned>
        )}
      </View>
      {/* The range is the middle half of the track, so each label is centred on its bound. */}
      <View style={styles.scale}>
        <AppText variant="numberStrong" align="center" style={styles.bound}>
          {formatSgd(lowPrice)}
        </AppText>
        <AppText variant="numberStrong" align="center" style={styles.bound}>
          {formatSgd(highPrice)}
        </AppText>
      </View>
      <View style={styles.legend}>
        <ChartLegend items={GAUGE_LEGEND} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  gauge: { gap: spacing.xs },
  positioned: { flexDirection: 'row', alignItems: 'center' },
  overlay: { position: 'absolute', width: '100%', height: '100%' },
  callout: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.sm,
    backgroundColor: palette.text,
  },
  plot: { justifyContent: 'center', height: MARKER_SIZE },
  track: {
    flexDirection: 'row',
    gap: 2,
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  belowRange: { backgroundColor: palette.gainTint },
  range: { backgroundColor: palette.chartBar },
  aboveRange: { backgroundColor: palette.noticeTint },
  estimateTick: {
    width: 4,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    backgroundColor: palette.chartLine,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 4,
    borderColor: palette.text,
    borderRadius: radii.round,
    backgroundColor: palette.surface,
  },
  scale: { flexDirection: 'row' },
  bound: { flex: 1 },
  legend: { alignItems: 'center' },
});
