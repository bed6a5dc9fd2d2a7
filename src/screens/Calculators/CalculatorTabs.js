import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { palette, radii, spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { CALCULATORS } from './calculators';

/** One tab per calculator. On a phone each icon sits above a short label, so that all five fit. */
export const CalculatorTabs = ({ value, onChange }) => {
  const { isPhone } = useLayout();
  return (
    <View role="tablist" aria-label="Calculator" style={styles.track}>
      {Object.entries(CALCULATORS).map(([key, { label, shortLabel, icon }]) => {
        const isSelected = key === value;
        const color = isSelected ? palette.textInverse : palette.textOnFill;
        return (
          <Touchable
            key={key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onChange(key)}
            style={[
              styles.tab,
              isPhone ? styles.stackedTab : styles.inlineTab,
              isSelected && styles.selected,
            ]}
          >
            <Icon name={icon} color={color} />
            <AppText
              variant={isPhone ? 'label' : 'bodyStrong'}
              color={color}
              numberOfLines={1}
              style={styles.label}
            >
              {isPhone ? (shortLabel ?? label) : label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: palette.track,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: radii.sm,
  },
  inlineTab: { flexDirection: 'row', gap: spacing.sm },
  stackedTab: { gap: 2 },
  selected: { backgroundColor: palette.action },
  label: { flexShrink: 1 },
});
