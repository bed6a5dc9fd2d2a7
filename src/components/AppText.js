import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, palette, typography } from '../constants/tokens';

const SECONDARY_VARIANTS = ['label', 'caption'];

/** Text in a `typography` variant. `label` and `caption` default to the secondary colour. */
export const AppText = ({
  variant = 'body',
  color,
  align,
  style,
  ...props
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      styles[variant],
      color && { color },
      align && { textAlign: align },
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([variant, textStyle]) => [
      variant,
      {
        ...textStyle,
        color: SECONDARY_VARIANTS.includes(variant)
          ? palette.textOnFill
          : palette.text,
      },
    ]),
  ),
);
