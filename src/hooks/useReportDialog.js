import { useState } from 'react';

import { ReportDialog } from '../components/ReportDialog';
import { getSavedAt } from '../components/RequestState';

/**
 * A screen's PDF export: the header's `pdfAction`, and the `reportDialog` element to render.
 *
 * `content` is what `buildReport` takes, or a falsy value while there is nothing to print.
 * `queries` are the results that it came from. Both are captured when the action is pressed.
 */
export const useReportDialog = ({ content, queries }) => {
  const [snapshot, setSnapshot] = useState(null);
  const [draft, setDraft] = useState(null);

  const closeDialog = unusedDraft => {
    setDraft(unusedDraft);
    setSnapshot(null);
  };

  return {
    pdfAction: {
      label: 'PDF',
      icon: 'file-pdf-box',
      isDisabled: !content,
      onPress: () => setSnapshot({ content, savedAt: getSavedAt(queries) }),
    },
    reportDialog: snapshot && (
      <ReportDialog {...snapshot} draft={draft} onClose={closeDialog} />
    ),
  };
};
