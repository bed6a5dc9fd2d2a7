import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '../constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/**
 * An optional icon, a title over a detail line, and a trailing `value`. With `onPress` it is a
 * button, and `accessory` defaults to a chevron.
 */
export const ListRow = ({
  icon,
  tone,
  title,
  detail,
  value,
  onPress,
  accessory = onPress && (
    <Icon name="chevron-right" color={palette.textSecondary} />
  ),
  hasDivider = false,
  style,
  ...props
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      style={[styles.row, hasDivider && styles.divider, style]}
      {...(onPress && { onPress })}
      {...props}
    >
      {icon && <IconBadge name={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={tone === 'loss' ? palette.loss : undefined}
        >
          {title}
        </AppText>
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      </View>
      {value !== undefined && <AppText variant="numberStrong">{value}</AppText>}
      {accessory}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: 1, borderTopColor: palette.hairline },
  texts: { flex: 1 },
});
