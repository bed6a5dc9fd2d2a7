import { TextField } from './TextField';

const MAX_TEXT_LENGTH = 9;

// A point or a minus sign is kept in every field: dropping one would change the number silently.
const stripNonNumericCharacters = text => text.replace(/[^\d.-]/g, '');

// In some regions the decimal keypad has a comma in place of the point.
const replaceDecimalComma = text => text.replace(/,(?=\d{0,2}$)/, '.');

/**
 * A number as text, '' when empty; the form's schema parses and validates it. `hasDecimals`
 * selects the decimal keypad. Other props, such as `suffix`, go to TextField.
 */
export const NumberField = ({
  hasDecimals = false,
  onChangeText,
  ...props
}) => (
  <TextField
    inputMode={hasDecimals ? 'decimal' : 'numeric'}
    enterKeyHint="done"
    maxLength={MAX_TEXT_LENGTH}
    onChangeText={text =>
      onChangeText(
        stripNonNumericCharacters(
          hasDecimals ? replaceDecimalComma(text) : text,
        ),
      )
    }
    {...props}
  />
);
