import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  palette,
  radii,
  spacing,
  typography,
} from '../constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A labelled input with its error below it. Other props go to `InputComponent`, which is
 * TextInput or a component with the same props, such as a masked input.
 */
export const TextField = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  prefix,
  suffix,
  accessory,
  InputComponent = TextInput,
  onFocus,
  onBlur,
  style,
  boxStyle,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          fieldBox,
          boxStyle,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={22} />}
        {prefix && (
          <AppText variant="input" color={palette.textSecondary}>
            {prefix}
          </AppText>
        )}
        <InputComponent
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textSecondary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix && <AppText color={palette.textSecondary}>{suffix}</AppText>}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error ? (
        <AppText variant="caption" color={palette.loss} role="alert">
          {error}
        </AppText>
      ) : (
        Boolean(hint) && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
};

export const fieldBox = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingHorizontal: spacing.md,
  borderWidth: 1,
  borderColor: palette.fieldBorder,
  borderRadius: radii.md,
  backgroundColor: palette.surface,
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  focused: { borderColor: palette.brand },
  invalid: { borderColor: palette.loss },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: palette.text,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 88,
    paddingVertical: spacing.md,
    verticalAlign: 'top',
  },
  accessory: { flexDirection: 'row', marginRight: -spacing.sm },
});
