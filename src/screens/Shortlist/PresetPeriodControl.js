import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PeriodControl } from '../../components/PeriodControl';
import {
  MIN_TOUCH_SIZE,
  palette,
  radii,
  spacing,
} from '../../constants/tokens';
import { getPreset } from '../../domain/rankings/presets';

/** The period control, or the period that `preset` fixes. Other props go to PeriodControl. */
export const PresetPeriodControl = ({ preset, ...props }) => {
  const { fixedPeriodMonths } = getPreset(preset);
  if (!fixedPeriodMonths) {
    return <PeriodControl {...props} />;
  }
  return (
    <View style={styles.fixed}>
      <Icon name="lock-outline" size={16} color={palette.textOnFill} />
      <AppText variant="bodyStrong" color={palette.textOnFill}>
        Last {fixedPeriodMonths} months
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  fixed: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: palette.track,
  },
});
