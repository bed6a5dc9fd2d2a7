import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { palette, radii, spacing } from '../../constants/tokens';
import { formatSgd } from '../../domain/format';
import { buildGaugeGeometry } from '../../domain/priceCheck';

const TRACK_HEIGHT = 14;
const MARKER_SIZE = 22;

/** Sits at `position` (0 to 1) of the row's width, and never past either end. */
const Positioned = ({ position, style, children }) => (
  <View style={[styles.positioned, style]}>
    <View style={{ flexGrow: position }} />
    {children}
    <View style={{ flexGrow: 1 - position }} />
  </View>
);

const ScaleLabel = ({ title, detail }) => (
  <View style={styles.scaleLabel}>
    <AppText variant="numberStrong">{title}</AppText>
    <AppText variant="caption">{detail}</AppText>
  </View>
);

/** The 80% range on a track, with a tick at the estimate and a marker at the asking price. */
export const RangeGauge = ({ estimate, askingPrice }) => {
  const { lowPrice, highPrice } = estimate;
  const geometry = buildGaugeGeometry(estimate, askingPrice);
  const hasAskingPrice = geometry.asking !== null;
  const marker = hasAskingPrice
    ? { position: geometry.asking, label: `Asking ${formatSgd(askingPrice)}` }
    : { position: geometry.estimate, label: 'Estimate' };
  const summary = `80% range from ${formatSgd(lowPrice)} to ${formatSgd(highPrice)}.`;

  return (
    <View
      accessible
      role="img"
      aria-label={hasAskingPrice ? `${summary} ${marker.label}.` : summary}
      style={styles.gauge}
    >
      <Positioned position={marker.position}>
        <View style={styles.callout}>
          <AppText variant="label" color={palette.textInverse}>
            {marker.label}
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
        <Positioned position={marker.position} style={styles.overlay}>
          <View style={styles.marker} />
        </Positioned>
      </View>
      {/* The range is the middle half of the track, so each label is centred on its bound. */}
      <View style={styles.scale}>
        <ScaleLabel title={formatSgd(lowPrice)} detail="Low of the 80% range" />
        <ScaleLabel
          title={formatSgd(highPrice)}
          detail="High of the 80% range"
        />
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
  range: { backgroundColor: palette.brand },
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
  scaleLabel: { flex: 1, alignItems: 'center' },
});
