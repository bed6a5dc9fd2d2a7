import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { palette, spacing } from '../../constants/tokens';
import { getColumnTitle } from '../../domain/compare/measures';
import { useLayout } from '../../hooks/useLayout';
import { useUnit } from '../../hooks/useUnit';
import { ExplainButton, RemoveButton, RowFigure, RowTitle } from './RowParts';

// Fixed widths keep the figures of neighbouring rows in line.
const FIGURE_WIDTHS = {
  price: 62,
  rent: 58,
  volume: 40,
  yield: 54,
  capitalGain: 82,
  matchedYield: 108,
  adjustedGain: 108,
  vsNearby: 82,
};

/** A row of the comparison for a narrow window: the name over the labelled figures. */
export const StackedRow = ({
  row,
  measureKeys,
  onPress,
  onExplain,
  onRemove,
}) => {
  const unit = useUnit();
  const { fontScale } = useLayout();
  const TitleContainer = onPress ? Touchable : View;
  const hasFigures = ['ready', 'loading'].includes(row.status);

  return (
    <View testID="comparison-row" style={styles.row}>
      <View style={styles.header}>
        <TitleContainer style={styles.title} {...(onPress && { onPress })}>
          <RowTitle row={row} />
        </TitleContainer>
        <ExplainButton row={row} onPress={onExplain} />
        <RemoveButton row={row} onPress={onRemove} />
      </View>
      {hasFigures && (
        <View style={styles.figures}>
          {measureKeys.map(key => (
            <View
              key={key}
              accessible
              style={[styles.figure, { width: FIGURE_WIDTHS[key] * fontScale }]}
            >
              <AppText variant="caption">{getColumnTitle(key, unit)}</AppText>
              <View style={styles.value}>
                <RowFigure measureKey={key} row={row} unit={unit} />
              </View>
            </View>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, justifyContent: 'center' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingRight: spacing.sm,
  },
  figure: { flexGrow: 1 },
  value: { minHeight: 26, justifyContent: 'center' },
});
