import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '../../constants/tokens';
import { describeProject } from '../../domain/labels';
import { FIGURES } from '../../domain/rankings/figures';
import {
  describeMatchingSales,
  describePriceCaution,
  hasUnitMixFlag,
  UNIT_MIX_LABEL,
} from '../../domain/rankings/rowText';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ChangePill, Pill } from '../Pill';
import { TwoLineCell } from '../TableRows';

/** A row's name and description, with the sales that match a budget or size filter. */
export const ProjectSummary = ({ row }) => {
  const caution = describePriceCaution(row);
  const matchingSales = describeMatchingSales(row);
  return (
    <>
      <TwoLineCell
        title={row.project.name}
        detail={describeProject(row.project)}
      />
      {caution !== '' && (
        <AppText variant="caption" color={palette.notice}>
          {caution}
        </AppText>
      )}
      {matchingSales && (
        <AppText variant="caption" color={palette.action}>
          {matchingSales}
        </AppText>
      )}
    </>
  );
};

export const UnitMixMark = () => (
  <View role="img" aria-label={UNIT_MIX_LABEL}>
    <Icon name="alert-outline" size={14} color={palette.notice} />
  </View>
);

/** One figure of a row. `hasMark` adds the unit mix mark to a capital gain that needs it. */
export const FigureValue = ({
  figureKey,
  row,
  unit,
  variant = 'number',
  hasMark = false,
}) => {
  const figure = FIGURES[figureKey];
  const value = figure.getValue(row);
  const isMarked =
    hasMark && figureKey === 'capitalGain' && hasUnitMixFlag(row);
  return (
    <View testID={`figure-${figureKey}`} style={styles.figure}>
      {isMarked && <UnitMixMark />}
      {figure.isChange ? (
        <ChangePill percent={value} />
      ) : (
        <AppText variant={value === null ? 'caption' : variant}>
          {figure.formatValue(row, unit)}
        </AppText>
      )}
    </View>
  );
};

/** Pills for `tags` (`{label, tone}`). Renders nothing without any. */
export const TagList = ({ tags, style }) =>
  tags.length === 0 ? null : (
    <View style={[styles.tags, style]}>
      {tags.map(({ label, tone }) => (
        <Pill key={label} label={label} tone={tone} />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
