import { arc, pie } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { palette, radii, spacing } from '../../constants/tokens';
import { formatCompactSgd, formatSgd } from '../../domain/format';
import { useLayout } from '../../hooks/useLayout';

const RING_RADIUS = 88;
const RING_THICKNESS = 24;

const buildSlices = pie()
  .sort(null)
  .padAngle(0.02)
  .value(part => part.amount);

const buildSlicePath = arc()
  .innerRadius(RING_RADIUS - RING_THICKNESS)
  .outerRadius(RING_RADIUS)
  .cornerRadius(4);

// The rows beside the ring state every amount, so screen readers skip it.
const Ring = ({ parts, total }) => (
  <View aria-hidden style={styles.ring}>
    <Svg
      width={2 * RING_RADIUS}
      height={2 * RING_RADIUS}
      style={StyleSheet.absoluteFill}
    >
      <G transform={`translate(${RING_RADIUS} ${RING_RADIUS})`}>
        {buildSlices(parts.filter(part => part.amount > 0)).map(slice => (
          <Path
            key={slice.data.label}
            d={buildSlicePath(slice)}
            fill={slice.data.color}
          />
        ))}
      </G>
    </Svg>
    <AppText variant="heading">{formatCompactSgd(total.amount)}</AppText>
  </View>
);

const AmountRow = ({ label, detail, amount, color, isTotal = false }) => (
  <View accessible style={[styles.row, isTotal && styles.totalRow]}>
    {!isTotal && <View style={[styles.dot, { backgroundColor: color }]} />}
    <View style={styles.texts}>
      <AppText variant={isTotal ? 'subheading' : 'bodyStrong'}>{label}</AppText>
      {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
    </View>
    <AppText variant={isTotal ? 'subheading' : 'numberStrong'}>
      {formatSgd(amount)}
    </AppText>
  </View>
);

/** A ring chart and the rows of `parts` (`{label, detail?, amount, color}`) that sum to `total`. */
export const Breakdown = ({ parts, total }) => {
  const { isPhone } = useLayout();
  return (
    <View style={isPhone ? styles.stacked : styles.sideBySide}>
      <Ring parts={parts} total={total} />
      <View style={!isPhone && styles.rows}>
        {parts.map(part => (
          <AmountRow key={part.label} {...part} />
        ))}
        <AmountRow {...total} isTotal />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stacked: { gap: spacing.md },
  sideBySide: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxxl,
    paddingLeft: spacing.lg,
  },
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
  },
  rows: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  totalRow: {
    marginTop: 6,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  dot: { width: 10, height: 10, borderRadius: radii.round },
  texts: { flex: 1 },
});
