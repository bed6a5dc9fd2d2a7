import { REPORT_KINDS } from '../reports/reportKinds';
import { describeError } from '../services/errorMessages';
import { useEnqueueToast } from './useEnqueueToast';
import { useServices } from './useServices';

/** Opens and shares stored reports. A failure becomes a toast, and a report without a file is deleted. */
export const useReportFiles = () => {
  const { adapters, reports } = useServices();
  const enqueueToast = useEnqueueToast();
  const showError = error => enqueueToast(describeError(error), 'error');

  const handleFailure = async (report, error) => {
    if (error.code === 'fileMissing') {
      await reports
        .deleteReport(report.id)
        .then(() => showError(error), showError);
    } else {
      showError(error);
    }
  };

  return {
    openReport: report =>
      adapters.files
        .openFile(report.fileName)
        .catch(error => handleFailure(report, error)),
    shareReport: report =>
      adapters.share
        .shareFile({
          fileName: report.fileName,
          title: `${REPORT_KINDS[report.kind].label} - ${report.title}`,
        })
        .catch(error => handleFailure(report, error)),
  };
};
