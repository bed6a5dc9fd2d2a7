import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../constants/tokens';
import { formatSignedPercent, NOT_AVAILABLE } from '../domain/format';
import { getChangeTone } from '../domain/measures';
import { AppText } from './AppText';

export const Pill = ({ label, tone = 'neutral', style }) => (
  <View
    style={[
      styles.pill,
      { backgroundColor: tones[tone].backgroundColor },
      style,
    ]}
  >
    <AppText variant="label" color={tones[tone].color} numberOfLines={1}>
      {label}
    </AppText>
  </View>
);

/** A signed percentage, green for a rise and red for a fall. */
export const ChangePill = ({ percent }) =>
  percent === null ? (
    <AppText variant="caption">{NOT_AVAILABLE}</AppText>
  ) : (
    <Pill label={formatSignedPercent(percent)} tone={getChangeTone(percent)} />
  );

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: radii.round,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
