import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TableLegend } from '../../components/rankings/TableLegend';
import { palette, spacing } from '../../constants/tokens';
import { getRowValue, LIKE_FOR_LIKE_KEYS } from '../../domain/compare/measures';
import { MEASURES } from '../../domain/measures';
import { hasUnitMixFlag } from '../../domain/rankings/rowText';

/** Explains the like-for-like columns, and the marks of the table once a row needs one. */
export const ComparisonNotes = ({ rows, measureKeys }) => {
  const explainedKeys = measureKeys.filter(key =>
    LIKE_FOR_LIKE_KEYS.includes(key),
  );
  const needsLegend = rows.some(
    row =>
      hasUnitMixFlag(row) ||
      measureKeys.some(key => getRowValue(key, row) === null),
  );
  return (
    <>
      {explainedKeys.length > 0 && (
        <View style={styles.explanations}>
          {explainedKeys.map(key => (
            <View key={key} style={styles.explanation}>
              <AppText variant="label" color={palette.text}>
                {MEASURES[key].label}
              </AppText>
              <AppText variant="caption">{MEASURES[key].explanation}</AppText>
            </View>
          ))}
        </View>
      )}
      {needsLegend && <TableLegend rows={rows} columnKeys={measureKeys} />}
    </>
  );
};

const styles = StyleSheet.create({
  explanations: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: palette.tile,
  },
  explanation: { flexGrow: 1, flexBasis: 220, gap: 2 },
});
