import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ScrollColumn } from '../../components/ScrollColumn';
import {
  formatAreaBand,
  formatFloorRange,
  formatSaleFloor,
} from '../../domain/format';
import { joinParts } from '../../domain/labels';
import { getAreaUnitLabel } from '../../domain/units';
import { useUnit } from '../../hooks/useUnit';
import { CellHistory } from './CellHistory';
import { NeighbourSales } from './NeighbourSales';

const useCellHeading = (grid, cell) => {
  const unit = useUnit();
  const column = grid.columns[cell.columnIndex];
  const isUnit = grid.hasStacks && cell.rowSpan === 1;
  const areaSqft = cell.sale?.areaSqft;
  const sizes =
    isUnit && areaSqft
      ? { areaFromSqft: areaSqft, areaToSqft: areaSqft }
      : column;
  const block = grid.hasStacks && column.sales[0]?.block;
  return {
    isUnit,
    title: isUnit
      ? formatSaleFloor({ ...cell, stack: column.stack })
      : `${cell.rowSpan === 1 ? 'Floor' : 'Floors'} ${formatFloorRange(cell)}`,
    subtitle: joinParts([
      block && `Block ${block}`,
      grid.hasStacks && !isUnit && `Stack ${column.stack}`,
      sizes.areaFromSqft !== null &&
        `${formatAreaBand(sizes, unit)} ${getAreaUnitLabel(unit)}`,
    ]),
  };
};

const CheckPriceButton = ({ project, grid, cell, onPress }) => {
  const navigation = useNavigation();
  const handlePress = () => {
    onPress?.();
    navigation.navigate('PriceCheck', {
      projectId: project.id,
      areaSqft:
        cell.sale?.areaSqft ??
        grid.columns[cell.columnIndex].areaFromSqft ??
        undefined,
      floor: grid.floors[cell.rowIndex + Math.floor(cell.rowSpan / 2)],
    });
  };
  return (
    <ActionButton
      label="Check a price"
      icon="cash-check"
      variant="secondary"
      onPress={handlePress}
    />
  );
};

export const CellPanel = memo(props => {
  const { isUnit, title, subtitle } = useCellHeading(props.grid, props.cell);
  return (
    <Card style={styles.panel}>
      <View>
        <AppText variant="label">{subtitle}</AppText>
        <AppText variant="display" role="heading">
          {title}
        </AppText>
      </View>
      <ScrollColumn key={props.cell.key}>
        <CellHistory
          cell={props.cell}
          isUnit={isUnit}
          medianPsf={props.medianPsf}
        />
        <NeighbourSales grid={props.grid} cell={props.cell} />
      </ScrollColumn>
      <CheckPriceButton {...props} />
    </Card>
  );
});

export const CellDialog = ({ onClose, ...props }) => {
  const { isUnit, title, subtitle } = useCellHeading(props.grid, props.cell);
  return (
    <Dialog
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      actions={<CheckPriceButton {...props} onPress={onClose} />}
    >
      <CellHistory
        cell={props.cell}
        isUnit={isUnit}
        medianPsf={props.medianPsf}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
