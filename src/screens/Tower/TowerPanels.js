import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { spacing } from '../../constants/tokens';
import { findInitialCell } from '../../domain/tower/towerGrid';
import { listValueOptions } from '../../domain/tower/towerLabels';
import { getAreaUnitLabel } from '../../domain/units';
import { useLayout } from '../../hooks/useLayout';
import { useUnit } from '../../hooks/useUnit';
import { CellDialog, CellPanel } from './CellDetails';
import { TowerCanvas } from './TowerCanvas';
import { TowerLegend } from './TowerLegend';
import { UnplacedSales } from './UnplacedSales';

const SIDEBAR_WIDTH = 320;
const MAX_CHIP_COUNT = 4;

const ViewPicker = ({ grid, views, view, onViewChange }) => {
  const unit = useUnit();
  const pickerProps = {
    label: 'Block',
    options: views,
    value: view,
    onChange: onViewChange,
  };
  if (views.length > MAX_CHIP_COUNT) {
    return <SelectField {...pickerProps} isLabelHidden style={styles.select} />;
  }
  if (views.length > 1) {
    return <ChipGroup {...pickerProps} />;
  }
  return (
    <View style={styles.heading}>
      <AppText variant="subheading" role="heading">
        {grid.hasStacks
          ? views[0].label
          : `Floors by unit size (${getAreaUnitLabel(unit)})`}
      </AppText>
      {!grid.hasStacks && (
        <AppText variant="caption">
          Public records give a floor band, not a unit number
        </AppText>
      )}
    </View>
  );
};

/** The grid with its controls, and the selected cell: beside it when wide, else in a dialog. */
export const TowerPanels = ({
  project,
  sales,
  grid,
  referenceMetrics,
  valueKey,
  onValueKeyChange,
  ...viewProps
}) => {
  const unit = useUnit();
  const { isWide, isPhone } = useLayout();
  const [pressedCell, setPressedCell] = useState(null);
  const initialCell = useMemo(() => findInitialCell(grid), [grid]);
  const defaultCell = isWide ? initialCell : null;
  const cell = grid.cells.includes(pressedCell) ? pressedCell : defaultCell;
  const medianPsf = referenceMetrics?.medianPsf;
  const cellProps = { project, grid, cell, medianPsf };

  const legend = (
    <Card style={styles.legend}>
      <TowerLegend referenceMetrics={referenceMetrics} />
      <UnplacedSales sales={sales} />
    </Card>
  );

  return (
    <View style={[styles.panels, isWide && styles.split]}>
      <Card style={[styles.gridCard, isPhone && styles.phoneGridCard]}>
        <View style={[styles.controls, !isPhone && styles.controlsRow]}>
          <ViewPicker grid={grid} {...viewProps} />
          <SegmentedControl
            label="Cell value"
            options={listValueOptions(unit)}
            value={valueKey}
            onChange={onValueKeyChange}
          />
        </View>
        <TowerCanvas
          key={viewProps.view}
          grid={grid}
          medianPsf={medianPsf}
          valueKey={valueKey}
          selectedCell={cell}
          onCellPress={setPressedCell}
        />
      </Card>
      {isWide ? (
        <View style={styles.sidebar}>
          <CellPanel {...cellProps} />
          {legend}
        </View>
      ) : (
        legend
      )}
      {!isWide && cell && (
        <CellDialog {...cellProps} onClose={() => setPressedCell(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panels: { flex: 1, columnGap: spacing.lg, rowGap: spacing.md },
  split: { flexDirection: 'row' },
  gridCard: { flex: 1, gap: spacing.sm },
  phoneGridCard: { padding: spacing.md },
  controls: { gap: spacing.sm },
  controlsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  heading: { flexShrink: 1 },
  select: { minWidth: 160 },
  sidebar: { width: SIDEBAR_WIDTH, gap: spacing.md },
  legend: { gap: spacing.xs, paddingVertical: spacing.md },
});
