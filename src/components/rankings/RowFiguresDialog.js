import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../../constants/tokens';
import { formatPeriod } from '../../domain/dates';
import { formatSgd } from '../../domain/format';
import { listRowFigureKeys } from '../../domain/rankings/columns';
import {
  explainMissingFigure,
  FIGURES,
  getFigureLabel,
} from '../../domain/rankings/figures';
import { getReferencePrice, listRowTags } from '../../domain/rankings/rowText';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useUnit } from '../../hooks/useUnit';
import { ActionButton } from '../ActionButton';
import { Dialog } from '../Dialog';
import { ListRow } from '../ListRow';
import { NoticeBanner } from '../NoticeBanner';
import { FigureValue } from './RowParts';

const BuyingCostsLink = ({ row, onNavigate }) => {
  const navigation = useNavigation();
  const reference = getReferencePrice(row);
  if (!reference) {
    return null;
  }
  const openBuyingCosts = () => {
    onNavigate();
    navigation.navigate('Calculators', {
      calculator: 'buyingCosts',
      projectName: row.project.name,
      price: Math.round(reference.price),
    });
  };
  return (
    <ListRow
      icon="calculator-variant-outline"
      title="Buying costs"
      detail={`The cash needed at ${formatSgd(reference.price)}, ${reference.description}`}
      onPress={openBuyingCosts}
      style={styles.link}
    />
  );
};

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
      <BuyingCostsLink row={row} onNavigate={onClose} />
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

const styles = StyleSheet.create({
  link: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: palette.tile,
  },
});
