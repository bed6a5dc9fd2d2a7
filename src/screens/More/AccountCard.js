import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SyncStatusPill } from '../../components/SyncStatusPill';
import { palette, radii, shadows, spacing } from '../../constants/tokens';
import { formatFigure } from '../../domain/format';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsConnected } from '../../hooks/useIsConnected';
import { usePortfolios } from '../../hooks/usePortfolios';
import { useReports } from '../../hooks/useReports';
import { useSavedFilters } from '../../hooks/useSavedFilters';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const AVATAR_SIZE = 72;

const STATUS_MESSAGES = {
  local: 'Sign in to keep your portfolios and saved filters on every device.',
  synced: 'Your portfolios and saved filters are safe in your account.',
  waiting:
    'Your changes are saved on this device, and will sync as soon as they can.',
  failed: 'Some changes are only on this device. They are listed below.',
};

const Avatar = ({ user }) => (
  <View aria-hidden style={[styles.avatar, user && styles.userAvatar]}>
    {user ? (
      <AppText variant="display" color={palette.textInverse}>
        {Array.from(user.email)[0].toUpperCase()}
      </AppText>
    ) : (
      <Icon name="account-outline" size={38} />
    )}
  </View>
);

const CountTile = ({ singular, items }) => (
  <View accessible style={styles.countTile}>
    <AppText variant="title">{formatFigure(items.length)}</AppText>
    <AppText variant="caption" align="center">
      {items.length === 1 ? singular : `${singular}s`}
    </AppText>
  </View>
);

export const AccountCard = () => {
  const navigation = useNavigation();
  const { sync } = useServices();
  const { user } = useSession();
  const { status } = useSyncStatus();
  const isConnected = useIsConnected();
  const { runAction, isBusy } = useAsyncAction();

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar user={user} />
        <AppText
          variant="heading"
          role="heading"
          align="center"
          style={styles.name}
        >
          {user?.email ?? 'Guest'}
        </AppText>
        <SyncStatusPill />
        <AppText color={palette.textOnFill} align="center">
          {STATUS_MESSAGES[status]}
        </AppText>
      </View>
      <View style={styles.counts}>
        <CountTile singular="Portfolio" items={usePortfolios()} />
        <CountTile singular="Saved filter" items={useSavedFilters()} />
        <CountTile singular="Report" items={useReports()} />
      </View>
      {!user && (
        <ActionButton
          label="Sign in"
          icon="login"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {status === 'waiting' && isConnected && (
        <ActionButton
          label="Sync now"
          icon="sync"
          variant="secondary"
          isBusy={isBusy}
          onPress={() => runAction(sync.requestSync)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.xxl },
  identity: { alignItems: 'center', gap: spacing.sm },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.round,
    backgroundColor: palette.actionTint,
  },
  userAvatar: { backgroundColor: palette.action, boxShadow: shadows.raised },
  name: { alignSelf: 'stretch' },
  counts: { flexDirection: 'row', gap: spacing.sm },
  countTile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: palette.tile,
  },
});
