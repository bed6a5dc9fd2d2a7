import { StyleSheet } from 'react-native';

import { palette } from '../constants/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A bare icon inside a row or a field. `label` is what screen readers announce. */
export const IconButton = ({
  icon,
  color = palette.textSecondary,
  ...props
}) => (
  <Touchable style={styles.button} {...props}>
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
