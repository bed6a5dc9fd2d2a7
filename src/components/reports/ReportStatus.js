import { useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { palette, radii, shadows, spacing } from '../../constants/tokens';
import { formatByteSize } from '../../domain/format';
import { useReportFiles } from '../../hooks/useReportFiles';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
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

/** Offers to open or share a stored `report`, and closes before it does either. */
export const ReportReadyDialog = ({ report, onClose }) => {
  const { openReport, shareReport } = useReportFiles();
  const [pendingOperation, setPendingOperation] = useState(null);

  const closeAndRun = operation => {
    onClose();
    operation(report);
  };
  // iOS cannot present a viewer or a share sheet until the modal has been dismissed.
  const startOperation = operation =>
    Platform.OS === 'ios'
      ? setPendingOperation(() => operation)
      : closeAndRun(operation);

  return (
    <Dialog
      title="Your PDF is ready"
      isVisible={pendingOperation === null}
      onDismiss={() => pendingOperation && closeAndRun(pendingOperation)}
      onClose={onClose}
      actions={
        <>
          <ActionButton
            label="Share"
            icon="share-variant-outline"
            variant="secondary"
            onPress={() => startOperation(shareReport)}
          />
          <ActionButton
            label="Open"
            icon="open-in-new"
            onPress={() => startOperation(openReport)}
          />
        </>
      }
    >
      <ReportStatus
        role="status"
        report={report}
        badge={<Icon name="check-circle" size={32} color={palette.gain} />}
        message={`${formatByteSize(report.sizeBytes)} · Kept in Reports, under More`}
      />
    </Dialog>
  );
};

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
