import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '../constants/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

/** Says why there is nothing to show and what to do next. `action` is ActionButton's props. */
export const StatusMessage = ({
  icon,
  tone,
  title,
  message,
  action,
  children,
}) => (
  <View style={styles.container}>
    <IconBadge name={icon} tone={tone} size={64} />
    <View style={styles.texts}>
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color={palette.textOnFill} align="center">
          {message}
        </AppText>
      )}
    </View>
    {action && <ActionButton {...action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  texts: { maxWidth: 400, gap: spacing.xs },
});
