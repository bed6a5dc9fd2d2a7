import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tinted message with an optional `action` (`{label, onPress}`). */
export const NoticeBanner = ({
  title,
  message,
  icon = 'information-outline',
  tone = 'notice',
  action,
  style,
}) => {
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      role={tone === 'loss' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="caption" color={color}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText
            variant="bodyStrong"
            color={color}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  texts: { flex: 1, paddingVertical: 10 },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
