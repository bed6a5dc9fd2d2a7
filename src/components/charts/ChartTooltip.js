import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../../constants/tokens';
import { AppText } from '../AppText';

const POINT_GAP = 12;

/** A value beside `point` (`{left, top}`), on the side that has more room in `size`. */
export const ChartTooltip = ({
  point,
  size,
  title,
  detail,
  isAbove = point.top >= size.height / 2,
}) => {
  const horizontal =
    point.left < size.width / 2
      ? { left: point.left + POINT_GAP }
      : { right: size.width - point.left + POINT_GAP };
  const vertical = isAbove
    ? { bottom: size.height - point.top + POINT_GAP }
    : { top: point.top + POINT_GAP };
  return (
    <View style={[styles.tooltip, horizontal, vertical]}>
      <AppText variant="bodyStrong" color={palette.textInverse}>
        {title}
      </AppText>
      <AppText variant="caption" color={palette.divider}>
        {detail}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
});
