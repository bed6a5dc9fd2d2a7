import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { palette, radii, shadows, spacing } from '../../constants/tokens';
import { formatByteSize } from '../../domain/format';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ReportThumbnail } from './ReportThumbnail';

const BADGE_SIZE = 40;

const ReportStatus = ({ report, badge, message, ...props }) => (
  <View style={styles.status} {...props}>
    <View>
      <ReportThumbnail kind={report.kind} width={96} />
      <View style={styles.badge}>{badge}</View>
    </View>
    <View style={styles.texts}>
      <AppText variant="subheading" align="center">
        {report.title}
      </AppText>
      <AppText color={palette.textOnFill} align="center">
        {message}
      </AppText>
    </View>
  </View>
);

export const ReportProgress = ({ report }) => (
  <ReportStatus
    accessible
    role="progressbar"
    aria-label="Creating your PDF"
    report={report}
    badge={<ActivityIndicator aria-hidden color={palette.action} />}
    message="Creating your PDF…"
  />
);

export const ReportReady = ({ report }) => (
  <ReportStatus
    role="status"
    report={report}
    badge={<Icon name="check-circle" size={32} color={palette.gain} />}
    message={`${formatByteSize(report.sizeBytes)} · Kept in Reports, under More`}
  />
);

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    borderRadius: radii.lg,
    backgroundColor: palette.tile,
  },
  badge: {
    position: 'absolute',
    right: -spacing.lg,
    bottom: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.round,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
  texts: { gap: spacing.xs },
});
