import { sum } from 'd3-array';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ConfirmActionDialog } from '../../components/ConfirmActionDialog';
import { ScreenLayout } from '../../components/ScreenLayout';
import { spacing } from '../../constants/tokens';
import { formatByteSize, formatCount } from '../../domain/format';
import { useReportFiles } from '../../hooks/useReportFiles';
import { useReports } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { NoReports } from './NoReports';
import { ReportCard } from './ReportCard';

const MAX_WIDTH = 920;

const describeStorage = reports =>
  `${formatCount(reports.length, 'PDF')} · ${formatByteSize(sum(reports, report => report.sizeBytes))} on this device`;

export const ReportLibraryScreen = () => {
  const services = useServices();
  const reports = useReports();
  const { openReport, shareReport } = useReportFiles();
  const [reportToDelete, setReportToDelete] = useState(null);
  const hasReports = reports.length > 0;

  return (
    <ScreenLayout
      title="Reports"
      subtitle={hasReports && describeStorage(reports)}
      maxWidth={MAX_WIDTH}
      isScrollable={!hasReports}
    >
      {hasReports ? (
        <FlatList
          data={reports}
          renderItem={({ item }) => (
            <ReportCard
              report={item}
              onOpen={openReport}
              onShare={shareReport}
              onDelete={setReportToDelete}
            />
          )}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      ) : (
        <NoReports />
      )}
      {reportToDelete && (
        <ConfirmActionDialog
          title="Delete this report?"
          message={`“${reportToDelete.title}” will be removed from this device. Copies you have shared are not affected.`}
          confirmLabel="Delete"
          successMessage="Report deleted"
          action={() => services.reports.deleteReport(reportToDelete.id)}
          onClose={() => setReportToDelete(null)}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  // The margin and padding leave room for the cards' shadows.
  list: { margin: -spacing.xs },
  listContent: { gap: spacing.md, padding: spacing.xs },
});
