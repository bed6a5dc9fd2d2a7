import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SIGN_IN_CODE_LENGTH } from '../../constants/limits';
import { palette, radii, spacing, typography } from '../../constants/tokens';

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Accepts typed digits, "123 456", or a pasted sentence that holds the code. */
const extractCode = text =>
  text.match(WHOLE_CODE_PATTERN)?.[0] ??
  text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);

/**
 * One box per digit, drawn under a single invisible input, so that paste,
 * autofill and screen readers see an ordinary field.
 */
export const CodeField = ({ value, isInvalid, onChange }) => {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === activeIndex && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={value}
        onChangeText={text => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={styles.input}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: radii.md,
    backgroundColor: palette.tile,
  },
  activeBox: {
    borderWidth: 2,
    borderColor: palette.brand,
    backgroundColor: palette.surface,
  },
  invalidBox: { borderColor: palette.loss },
  input: {
    ...typography.input,
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
  },
});
