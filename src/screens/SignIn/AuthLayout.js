import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { palette, radii, spacing } from '../../constants/tokens';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useLayout } from '../../hooks/useLayout';
import { AccountBenefits } from './AccountBenefits';

const MAX_WIDTH = 520;
const MAX_SPLIT_WIDTH = 940;
const MAX_PANEL_WIDTH = 400;
const PANEL_WIDTH_SHARE = 0.4;

/** The card of a sign-in step. It stays near the top, clear of the keyboard. */
export const AuthLayout = ({ icon, heading, message, footnote, children }) => {
  const isConnected = useIsConnected();
  const { isPhone, width } = useLayout();
  return (
    <ScreenLayout
      title="Sign in"
      isScrollable
      maxWidth={isPhone ? MAX_WIDTH : MAX_SPLIT_WIDTH}
    >
      <Card isFlush style={[styles.card, !isPhone && styles.tabletCard]}>
        {!isPhone && (
          <AccountBenefits
            width={Math.min(MAX_PANEL_WIDTH, width * PANEL_WIDTH_SHARE)}
          />
        )}
        <View style={[styles.form, !isPhone && styles.tabletForm]}>
          <View style={styles.introduction}>
            <IconBadge name={icon} size={56} />
            <AppText variant="title" role="heading" align="center">
              {heading}
            </AppText>
            <AppText
              color={palette.textOnFill}
              align="center"
              style={styles.message}
            >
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
        </View>
      </Card>
      <AppText variant="caption" align="center" style={styles.footnote}>
        {footnote}
      </AppText>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radii.xl },
  tabletCard: { marginTop: spacing.lg },
  form: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  tabletForm: { padding: spacing.xxxl },
  introduction: { gap: spacing.sm, alignItems: 'center' },
  message: { alignSelf: 'stretch' },
  footnote: { paddingHorizontal: spacing.xxl },
});
