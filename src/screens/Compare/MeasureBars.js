import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { palette, spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';

const VALUE_WIDTH = 54;

const formatFraction = fraction => `${fraction * 100}%`;

/** Draws a chart from `buildMeasureChart`, with each bar's name and value beside it. */
export const MeasureBars = ({ chart }) => {
  const { fontScale } = useLayout();
  if (!chart.bars.some(bar => bar.hasValue)) {
    return (
      <AppText variant="caption">
        n/a for every project. A longer period may have enough records.
      </AppText>
    );
  }
  return (
    <View accessible role="img" aria-label={chart.summary}>
      {chart.bars.map(bar => (
        <View key={bar.id} style={styles.row}>
          <AppText variant="caption" numberOfLines={1} style={styles.name}>
            {bar.name}
          </AppText>
          <View style={styles.track}>
            {chart.zero > 0 && (
              <View
                style={[styles.axis, { left: formatFraction(chart.zero) }]}
              />
            )}
            <View
              style={[
                styles.bar,
                {
                  left: formatFraction(bar.start),
                  width: formatFraction(bar.length),
                  backgroundColor: bar.color,
                },
              ]}
            />
          </View>
          <AppText
            variant={bar.hasValue ? 'label' : 'caption'}
            color={bar.hasValue ? palette.text : undefined}
            align="right"
            style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}
          >
            {bar.text}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
  },
  name: { width: '46%', maxWidth: 190 },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  axis: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: palette.fieldBorder,
  },
  bar: { height: 12, borderRadius: 3 },
  value: { fontVariant: ['tabular-nums'] },
});
