import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { palette, radii, spacing } from '../../constants/tokens';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useLayout } from '../../hooks/useLayout';

const MAX_WIDTH = 520;

/** The card of a sign-in step. It stays near the top, clear of the keyboard. */
export const AuthLayout = ({ icon, heading, message, footnote, children }) => {
  const isConnected = useIsConnected();
  const { isPhone } = useLayout();
  return (
    <ScreenLayout title="Sign in" isScrollable maxWidth={MAX_WIDTH}>
      <Card style={[styles.card, !isPhone && styles.tabletCard]}>
        <View style={styles.introduction}>
          <IconBadge name={icon} size={56} />
          <AppText variant="title" role="heading" align="center">
            {heading}
          </AppText>
          <AppText color={palette.textOnFill} align="center">
            {message}
          </AppText>
        </View>
        {!isConnected && (
          <NoticeBanner
            icon="cloud-off-outline"
            title="Sign-in is unavailable offline"
            message="You can keep using Storeyline as a guest."
          />
        )}
        {children}
      </Card>
      <AppText variant="caption" align="center" style={styles.footnote}>
        {footnote}
      </AppText>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.xl },
  tabletCard: { marginTop: spacing.lg, padding: spacing.xxxl },
  introduction: { gap: spacing.sm, alignItems: 'center' },
  footnote: { paddingHorizontal: spacing.xxl },
});
