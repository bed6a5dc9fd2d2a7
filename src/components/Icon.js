import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { palette } from '../constants/tokens';

/** A decorative icon, hidden from screen readers: its control carries the label. */
export const Icon = ({ name, size = 20, color = palette.action }) => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);
