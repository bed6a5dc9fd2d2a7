import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { cardSurface } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ReportThumbnail } from '../../components/reports/ReportThumbnail';
import { Touchable } from '../../components/Touchable';
import { palette, spacing } from '../../constants/tokens';
import { formatDay } from '../../domain/dates';
import { formatByteSize } from '../../domain/format';
import { joinParts } from '../../domain/labels';
import { useLayout } from '../../hooks/useLayout';
import { REPORT_KINDS } from '../../reports/reportKinds';

export const ReportCard = ({ report, onOpen, onShare, onDelete }) => {
  const { isPhone } = useLayout();
  const { label } = REPORT_KINDS[report.kind];
  const detail = joinParts([
    formatDay(report.createdAt),
    formatByteSize(report.sizeBytes),
  ]);
  const shareProps = {
    icon: 'share-variant-outline',
    onPress: () => onShare(report),
  };
  return (
    <View testID="report-card" style={styles.card}>
      <Touchable
        label={`Open ${report.title}, ${label}, ${detail}`}
        onPress={() => onOpen(report)}
        style={styles.body}
      >
        <ReportThumbnail kind={report.kind} width={isPhone ? 44 : 52} />
        <View style={styles.texts}>
          <AppText variant="label" color={palette.action}>
            {label}
          </AppText>
          <AppText
            variant={isPhone ? 'bodyStrong' : 'subheading'}
            numberOfLines={3}
          >
            {report.title}
          </AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
      </Touchable>
      {isPhone ? (
        <IconButton
          label={`Share ${report.title}`}
          color={palette.action}
          {...shareProps}
        />
      ) : (
        <View style={styles.buttons}>
          <ActionButton
            label="Open"
            icon="open-in-new"
            variant="secondary"
            onPress={() => onOpen(report)}
          />
          <ActionButton label="Share" variant="secondary" {...shareProps} />
        </View>
      )}
      <IconButton
        label={`Delete ${report.title}`}
        icon="trash-can-outline"
        onPress={() => onDelete(report)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginRight: spacing.sm },
});
