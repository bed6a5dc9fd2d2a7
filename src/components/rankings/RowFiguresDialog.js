import { View } from 'react-native';

import { formatPeriod } from '../../domain/dates';
import { listRowFigureKeys } from '../../domain/rankings/columns';
import {
  explainMissingFigure,
  FIGURES,
  getFigureLabel,
} from '../../domain/rankings/figures';
import { listRowTags } from '../../domain/rankings/rowText';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useUnit } from '../../hooks/useUnit';
import { ActionButton } from '../ActionButton';
import { Dialog } from '../Dialog';
import { ListRow } from '../ListRow';
import { NoticeBanner } from '../NoticeBanner';
import { FigureValue } from './RowParts';

/** Every figure of a row with what it means or why it is "n/a". */
export const RowFiguresDialog = ({ row, onClose }) => {
  const unit = useUnit();
  const openProject = useOpenProject();

  const handleOpen = () => {
    onClose();
    openProject(row.project);
  };

  return (
    <Dialog
      title={row.project.name}
      subtitle={formatPeriod(row.metrics)}
      onClose={onClose}
      actions={<ActionButton label="Open project" onPress={handleOpen} />}
    >
      {listRowTags(row).map(({ label, tone, explanation }) => (
        <NoticeBanner
          key={label}
          title={label}
          message={explanation}
          tone={tone}
        />
      ))}
      <View>
        {listRowFigureKeys(row).map((key, index) => (
          <ListRow
            key={key}
            title={getFigureLabel(key, unit)}
            detail={explainMissingFigure(key, row) ?? FIGURES[key].explanation}
            hasDivider={index > 0}
            accessory={
              <FigureValue
                figureKey={key}
                row={row}
                unit={unit}
                variant="numberStrong"
              />
            }
          />
        ))}
      </View>
    </Dialog>
  );
};
