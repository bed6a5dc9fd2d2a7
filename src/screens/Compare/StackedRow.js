import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { palette, spacing } from '../../constants/tokens';
import { getMeasureTitle } from '../../domain/measures';
import { useLayout } from '../../hooks/useLayout';
import { useUnit } from '../../hooks/useUnit';
import { ExplainButton, RemoveButton, RowFigure, RowTitle } from './RowParts';

const MIN_FIGURE_WIDTH = 56;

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
              style={[
                styles.figure,
                { minWidth: MIN_FIGURE_WIDTH * fontScale },
              ]}
            >
              <AppText variant="caption">{getMeasureTitle(key, unit)}</AppText>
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
