import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, radii, spacing, tones } from '../constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: palette.textInverse, backgroundColor: palette.action },
  secondary: tones.info,
  neutral: tones.neutral,
  danger: { color: palette.textInverse, backgroundColor: palette.loss },
  plain: { color: palette.action, backgroundColor: 'transparent' },
  header: {
    color: palette.textInverse,
    backgroundColor: palette.headerControl,
  },
  headerPrimary: { color: palette.action, backgroundColor: palette.surface },
};

export const ActionButton = ({
  label,
  icon,
  variant = 'primary',
  isIconOnly = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}) => {
  const { color, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        isIconOnly && styles.iconOnly,
        { backgroundColor },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {!isBusy && icon && (
        <Icon name={icon} color={color} size={isIconOnly ? 22 : 20} />
      )}
      {!isIconOnly && (
        <AppText
          variant="bodyStrong"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  plain: { paddingHorizontal: spacing.xs },
  header: { borderRadius: radii.round },
  headerPrimary: { borderRadius: radii.round },
  iconOnly: { paddingHorizontal: 0, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
