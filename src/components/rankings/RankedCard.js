import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../../constants/tokens';
import { getColumnTitle } from '../../domain/rankings/figures';
import {
  describeDeal,
  listRowTags,
  UNIT_MIX_LABEL,
} from '../../domain/rankings/rowText';
import { AppText } from '../AppText';
import { cardSurface } from '../Card';
import { TwoLineCell } from '../TableRows';
import { Touchable } from '../Touchable';
import { FigureValue, ProjectSummary, TagList } from './RowParts';

// Fixed widths keep the figures of neighbouring cards in line.
const DEFAULT_FIGURE_WIDTH = 66;
const FIGURE_WIDTHS = {
  totalPrice: 96,
  volume: 44,
  yield: 48,
  matchedYield: 106,
  adjustedGain: 104,
};

/** The unit mix tag qualifies the capital gain, so it is shown only with that figure. */
const listCardTags = (row, columnKeys) =>
  listRowTags(row).filter(
    ({ label }) =>
      label !== UNIT_MIX_LABEL || columnKeys.includes('capitalGain'),
  );

/** A ranked row for a narrow window: the ranked figure beside the name, the others below. */
export const RankedCard = memo(
  ({
    row,
    index,
    rank,
    columnKeys,
    unit,
    fontScale,
    onPress,
    renderRowAction,
    testID,
  }) => (
    <View testID={testID} style={styles.card}>
      <Touchable onPress={() => onPress(row)} style={styles.content}>
        <View style={styles.header}>
          <View style={styles.position}>
            <AppText variant="label" color={palette.action}>
              {index + 1}
            </AppText>
          </View>
          <View style={styles.summary}>
            <ProjectSummary row={row} />
          </View>
          <View style={styles.rankedFigure}>
            <FigureValue
              figureKey={rank}
              row={row}
              unit={unit}
              variant="subheading"
            />
            <AppText variant="caption" align="right">
              {getColumnTitle(rank, row, unit)}
            </AppText>
          </View>
        </View>
        {row.deal && (
          <View style={styles.deal}>
            <TwoLineCell {...describeDeal(row.deal, unit)} />
          </View>
        )}
        <TagList tags={listCardTags(row, columnKeys)} />
        <View style={styles.figures}>
          {columnKeys
            .filter(key => key !== rank)
            .map(key => (
              <View
                key={key}
                style={[
                  styles.figure,
                  {
                    flexBasis:
                      (FIGURE_WIDTHS[key] ?? DEFAULT_FIGURE_WIDTH) * fontScale,
                  },
                ]}
              >
                <AppText variant="caption">
                  {getColumnTitle(key, row, unit)}
                </AppText>
                <View style={styles.value}>
                  <FigureValue figureKey={key} row={row} unit={unit} />
                </View>
              </View>
            ))}
        </View>
      </Touchable>
      <View style={styles.action}>{renderRowAction(row)}</View>
    </View>
  ),
);

const styles = StyleSheet.create({
  card: { ...cardSurface, marginBottom: spacing.sm },
  content: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  position: {
    minWidth: 28,
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingVertical: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: palette.actionTint,
  },
  summary: { flex: 1 },
  rankedFigure: { alignItems: 'flex-end', maxWidth: '36%' },
  deal: {
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: palette.tile,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    // Leaves room for the row action.
    paddingRight: spacing.xxxl,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  figure: { flexGrow: 1, justifyContent: 'space-between' },
  value: { minHeight: 24, justifyContent: 'center' },
  action: { position: 'absolute', right: spacing.xs, bottom: 10 },
});
