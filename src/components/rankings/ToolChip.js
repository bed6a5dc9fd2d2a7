import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing, tones } from '../../constants/tokens';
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

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  text: { flexShrink: 1 },
});
