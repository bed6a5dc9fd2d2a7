import { useIsFocused } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDataset } from '../hooks/useDataset';
import { useDialogHandoff } from '../hooks/useDialogHandoff';
import { usePreparedBy } from '../hooks/usePreparedBy';
import { useReportFiles } from '../hooks/useReportFiles';
import { useServices } from '../hooks/useServices';
import { useUnit } from '../hooks/useUnit';
import { buildReport, renderReport } from '../reports/buildReport';
import { reportFormSchema } from '../services/userDataSchemas';
import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';
import { NoticeBanner } from './NoticeBanner';
import { ReportFields } from './reports/ReportFields';
import { ReportProgress, ReportReady } from './reports/ReportStatus';
import { ReportSummary } from './reports/ReportSummary';

/**
 * Asks for the optional client name and note, creates the PDF of `content`, then offers it.
 * `onClose` receives the typed values when no PDF was created, to pass back as `draft`, else null.
 */
export const ReportDialog = ({ content, savedAt, draft, onClose }) => {
  const { adapters, reports } = useServices();
  const { openReport, shareReport } = useReportFiles();
  const unit = useUnit();
  const dataset = useDataset().data;
  const preparedBy = usePreparedBy();
  // The dialog steps aside, with its text, while the Prepared by screen is on top.
  const isFocused = useIsFocused();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const [storedReport, setStoredReport] = useState(null);
  const report = useMemo(() => buildReport(content, unit), [content, unit]);

  const createPdf = async values => {
    const details = {
      ...reportFormSchema.cast(values),
      createdAt: new Date(adapters.clock.getTime()).toISOString(),
      savedAt,
      dataset,
      preparedBy,
    };
    setStoredReport(await reports.createReport(renderReport(report, details)));
  };
  const form = useFormik({
    initialValues: draft ?? reportFormSchema.getDefault(),
    validationSchema: reportFormSchema,
    onSubmit: values => runAction(() => createPdf(values)),
  });

  const closeDialog = () => onClose(storedReport ? null : form.values);
  const { closeAndRun, dialogProps } = useDialogHandoff(closeDialog);

  const formStep = {
    hasUnsavedInput: form.dirty,
    actions: (
      <>
        <ActionButton label="Cancel" variant="neutral" onPress={closeDialog} />
        <ActionButton
          label={errorMessage ? 'Try again' : 'Create PDF'}
          icon="file-pdf-box"
          onPress={form.submitForm}
        />
      </>
    ),
    children: (
      <>
        {errorMessage && (
          <NoticeBanner
            tone="loss"
            icon="alert-circle-outline"
            title="The PDF was not created"
            message={errorMessage}
          />
        )}
        <ReportSummary report={report} savedAt={savedAt} />
        <ReportFields form={form} preparedBy={preparedBy} />
      </>
    ),
  };
  const progressStep = {
    isBusy: true,
    children: <ReportProgress report={report} />,
  };
  const readyStep = storedReport && {
    title: 'Your PDF is ready',
    actions: (
      <>
        <ActionButton
          label="Share"
          icon="share-variant-outline"
          variant="secondary"
          onPress={() => closeAndRun(() => shareReport(storedReport))}
        />
        <ActionButton
          label="Open"
          icon="open-in-new"
          onPress={() => closeAndRun(() => openReport(storedReport))}
        />
      </>
    ),
    children: <ReportReady report={storedReport} />,
  };
  const step = readyStep ?? (isBusy ? progressStep : formStep);

  // One Dialog serves every step, so that iOS never has to swap two modals.
  return (
    isFocused && (
      <Dialog
        title="PDF report"
        onClose={closeDialog}
        {...dialogProps}
        {...step}
      />
    )
  );
};
