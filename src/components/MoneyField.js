import MaskInput, { createNumberMask } from 'react-native-mask-input';

import { TextField } from './TextField';

const MAX_TEXT_LENGTH = 16;

const buildDigitMask = createNumberMask({ delimiter: ',', precision: 0 });

// The mask ends at the decimal point, so pasted cents do not multiply the amount by 100.
const buildDollarMask = (text = '') => buildDigitMask(text.split('.')[0]);

const stripLeadingZeros = digits => digits.replace(/^0+(?=\d)/, '');

/**
 * Whole dollars, shown with thousands separators. `value` and the argument of `onChangeText` are
 * strings of digits, '' when empty. Other props go to TextField.
 */
export const MoneyField = ({ onChangeText, placeholder = '', ...props }) => (
  <TextField
    InputComponent={MaskInput}
    mask={buildDollarMask}
    prefix="$"
    placeholder={placeholder}
    inputMode="numeric"
    enterKeyHint="done"
    maxLength={MAX_TEXT_LENGTH}
    onChangeText={(_maskedText, digits) =>
      onChangeText(stripLeadingZeros(digits))
    }
    {...props}
  />
);
