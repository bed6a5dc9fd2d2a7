import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/tokens';

/** The base of every control: a minimum touch target, a role and pressed feedback. */
export const Touchable = ({
  role = 'button',
  label,
  isDisabled = false,
  style,
  ...props
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={isDisabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
