import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing, tones } from '../../constants/tokens';
import { describeSort, FIGURES } from '../../domain/rankings/figures';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const INACTIVE_COLORS = {
  color: palette.text,
  backgroundColor: palette.surface,
};

/** A compact outlined control with icons around `text`, tinted while `isActive`. */
export const ToolChip = ({ text, icon, endIcon, isActive, ...props }) => {
  const { color, backgroundColor } = isActive ? tones.info : INACTIVE_COLORS;
  const borderColor = isActive ? backgroundColor : palette.fieldBorder;
  return (
    <Touchable label={text} style={styles.target} {...props}>
      <View style={[styles.chip, { backgroundColor, borderColor }]}>
        {icon && <Icon name={icon} size={16} />}
        <AppText variant="label" color={color} style={styles.text}>
          {text}
        </AppText>
        {endIcon && <Icon name={endIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
};

/** Shows the measure and order of `sort`, which is null for rows in their stored order. */
export const RankChip = ({ sort, onPress }) =>
  sort ? (
    <ToolChip
      text={FIGURES[sort.key].label}
      label={`Rank by: ${describeSort(sort)}`}
      icon={sort.order === 'asc' ? 'arrow-up' : 'arrow-down'}
      onPress={onPress}
    />
  ) : (
    <ToolChip text="Rank by" icon="swap-vertical" onPress={onPress} />
  );

export const LikeForLikeChip = ({ isEnabled, onPress }) => (
  <ToolChip
    text="Like for like"
    role="checkbox"
    aria-checked={isEnabled}
    icon={isEnabled ? 'check' : 'approximately-equal'}
    isActive={isEnabled}
    onPress={onPress}
  />
);

export const chipShape = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.xs,
  paddingHorizontal: 10,
  paddingVertical: spacing.sm,
  borderWidth: 1,
  borderRadius: radii.round,
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: chipShape,
  text: { flexShrink: 1 },
});
