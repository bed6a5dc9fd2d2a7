import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../../constants/tokens';
import { formatDay } from '../../domain/dates';
import { REPORT_KINDS } from '../../reports/reportKinds';
import { AppText } from '../AppText';
import { ReportThumbnail } from './ReportThumbnail';

/** What the PDF of `report` will hold. */
export const ReportSummary = ({ report, savedAt }) => (
  <View style={styles.summary}>
    <ReportThumbnail kind={report.kind} />
    <View style={styles.texts}>
      <AppText variant="label" color={palette.action}>
        {REPORT_KINDS[report.kind].label}
      </AppText>
      <AppText variant="subheading">{report.title}</AppText>
      <AppText variant="caption">{report.summary}</AppText>
      {savedAt !== null && (
        <AppText variant="caption" color={palette.notice}>
          From the copy saved on {formatDay(savedAt)}
        </AppText>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: palette.tile,
  },
  texts: { flex: 1, gap: 2 },
});
