import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { palette, spacing } from '../../constants/tokens';

/** `entries` (`{term, definition}`) in two columns, or stacked with `isStacked`. */
export const DefinitionList = ({ entries, isStacked }) => (
  <View>
    {entries.map(({ term, definition }) => (
      <View key={term} style={[styles.entry, !isStacked && styles.row]}>
        <AppText variant="bodyStrong" style={!isStacked && styles.term}>
          {term}
        </AppText>
        <AppText
          color={palette.textOnFill}
          style={!isStacked && styles.definition}
        >
          {definition}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  entry: {
    gap: 2,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  row: { flexDirection: 'row', gap: spacing.lg },
  term: { flex: 1 },
  definition: { flex: 3 },
});
