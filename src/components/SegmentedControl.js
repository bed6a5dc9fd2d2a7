import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../constants/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * One choice among `options` (`{value, label, shortLabel?}`), as radio buttons or, with `isTabs`,
 * as tabs. An option shows its `shortLabel` while it is not selected.
 */
export const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  isTabs = false,
  style,
}) => (
  <View
    role={isTabs ? 'tablist' : 'radiogroup'}
    aria-label={label}
    style={[styles.track, style]}
  >
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={String(option.value)}
          role={isTabs ? 'tab' : 'radio'}
          label={option.label}
          aria-selected={isTabs ? isSelected : undefined}
          aria-checked={isTabs ? undefined : isSelected}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="bodyStrong"
              color={isSelected ? palette.textInverse : palette.textOnFill}
              align="center"
            >
              {isSelected ? option.label : (option.shortLabel ?? option.label)}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: palette.track,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: palette.action },
});
