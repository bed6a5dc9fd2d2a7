import { formatPeriod } from '../domain/dates';
import {
  explainMissingMeasure,
  MEASURES,
  UNIT_MIX_EXPLANATION,
} from '../domain/measures';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { NoticeBanner } from './NoticeBanner';

/** Explains a measure and, given a project's `metrics`, why it is "n/a" or misleading there. */
export const MeasureDialog = ({ measureKey, project, metrics, onClose }) => {
  const measure = MEASURES[measureKey];
  const missingReason =
    metrics && explainMissingMeasure(measureKey, metrics, project);
  return (
    <Dialog
      title={measure.label}
      subtitle={metrics && `${project.name} · ${formatPeriod(metrics)}`}
      onClose={onClose}
    >
      <AppText>{measure.explanation}</AppText>
      {missingReason && (
        <NoticeBanner
          title="Why it is n/a"
          message={missingReason}
          tone="info"
        />
      )}
      {measure.isChange && metrics?.hasUnitMixChanged && (
        <NoticeBanner title="Unit mix changed" message={UNIT_MIX_EXPLANATION} />
      )}
    </Dialog>
  );
};
