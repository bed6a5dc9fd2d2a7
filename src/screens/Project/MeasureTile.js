import { useState } from 'react';

import { MeasureDialog } from '../../components/MeasureDialog';
import { MetricTile } from '../../components/MetricTile';
import { palette } from '../../constants/tokens';
import {
  formatMeasure,
  getChangeTone,
  getMeasureValue,
  MEASURES,
} from '../../domain/measures';
import { describeMeasureDetail } from '../../domain/projectText';
import { useUnit } from '../../hooks/useUnit';

/** One measure of a project, which explains itself when pressed. */
export const MeasureTile = ({ measureKey, project, metrics }) => {
  const unit = useUnit();
  const [isExplained, setIsExplained] = useState(false);
  const { label, isChange } = MEASURES[measureKey];
  const value = getMeasureValue(measureKey, metrics);
  return (
    <>
      <MetricTile
        label={label}
        value={formatMeasure(measureKey, metrics, unit)}
        detail={
          value === null
            ? 'Tap to see why'
            : describeMeasureDetail(measureKey, metrics, unit)
        }
        color={isChange ? palette[getChangeTone(value)] : undefined}
        onPress={() => setIsExplained(true)}
      />
      {isExplained && (
        <MeasureDialog
          measureKey={measureKey}
          project={project}
          metrics={metrics}
          onClose={() => setIsExplained(false)}
        />
      )}
    </>
  );
};
