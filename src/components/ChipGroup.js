import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../constants/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const Chip = ({ label, isSelected, role = 'radio', onPress }) => (
  <Touchable
    role={role}
    label={label}
    aria-checked={isSelected}
    onPress={onPress}
    style={styles.target}
  >
    <View style={[styles.chip, isSelected && styles.selected]}>
      <AppText
        variant="label"
        color={isSelected ? palette.textInverse : palette.text}
        align="center"
      >
        {label}
      </AppText>
    </View>
  </Touchable>
);

/** One choice among `options` (`{value, label}`), as chips that wrap. */
export const ChipGroup = ({ label, options, value, onChange, style }) => (
  <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 6,
  },
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.round,
    backgroundColor: palette.fill,
  },
  selected: { backgroundColor: palette.action },
});
