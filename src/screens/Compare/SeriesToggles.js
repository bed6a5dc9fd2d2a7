import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SeriesDot } from '../../components/portfolios/SeriesDot';
import { chipShape } from '../../components/rankings/ToolChip';
import { Touchable } from '../../components/Touchable';
import { palette, spacing } from '../../constants/tokens';

const LINE_COUNT = 3;

const SeriesToggle = ({ series, isVisible, onPress }) => (
  <Touchable
    role="checkbox"
    label={`Line of ${series.name}`}
    aria-checked={isVisible}
    onPress={onPress}
    style={styles.target}
  >
    <View style={[styles.chip, isVisible && styles.visibleChip]}>
      <View style={styles.mark}>
        {isVisible ? (
          <SeriesDot color={series.color} isDashed={series.isDashed} />
        ) : (
          <Icon name="plus" size={14} color={palette.textOnFill} />
        )}
      </View>
      <AppText
        variant="label"
        color={isVisible ? palette.text : undefined}
        numberOfLines={1}
        style={styles.name}
      >
        {series.name}
      </AppText>
    </View>
  </Touchable>
);

/** A legend whose entries show and hide their lines. It scrolls sideways to stay beside the chart. */
export const SeriesToggles = ({ allSeries, visibleSeries, onChange }) => (
  <ScrollView horizontal style={styles.scroll}>
    <View>
      {Array.from({ length: LINE_COUNT }, (_, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {allSeries
            .filter((series, index) => index % LINE_COUNT === lineIndex)
            .map(series => {
              const isVisible = visibleSeries.includes(series);
              return (
                <SeriesToggle
                  key={series.key}
                  series={series}
                  isVisible={isVisible}
                  onPress={() => onChange(series.key, !isVisible)}
                />
              );
            })}
        </View>
      ))}
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  line: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center' },
  chip: { ...chipShape, borderColor: palette.divider },
  visibleChip: {
    borderColor: palette.actionTint,
    backgroundColor: palette.actionTint,
  },
  mark: { width: 14, alignItems: 'center' },
  name: { maxWidth: 200 },
});
