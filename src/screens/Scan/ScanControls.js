import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { PeriodControl } from '../../components/PeriodControl';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../constants/tokens';
import { getCounterpartRank } from '../../domain/rankings/columns';
import { buildDefaultSort, FIGURES } from '../../domain/rankings/figures';
import {
  formatRadius,
  RADIUS_KM_OPTIONS,
} from '../../domain/rankings/scanPoint';
import { useLayout } from '../../hooks/useLayout';
import { useOpenProject } from '../../hooks/useOpenProject';
import { ScanPlot } from './ScanPlot';

const PLOT_SIZES = { wide: 232, tablet: 168, phone: 120 };

const RADIUS_OPTIONS = RADIUS_KM_OPTIONS.map(radiusKm => ({
  value: radiusKm,
  label: formatRadius(radiusKm),
  shortLabel: String(radiusKm),
}));

/** The results' toolbar offers every rank; these are one tap away in a wide window. */
const QUICK_RANK_OPTIONS = [
  { value: 'price', label: 'Price' },
  { value: 'rent', label: 'Rent' },
  { value: 'volume', label: 'Volume' },
  { value: 'yield', label: 'Yield' },
  { value: 'capitalGain', label: 'Capital gain' },
  { value: 'distance', label: 'Distance' },
];

const LabelledControl = ({ label, isLabelHidden, children }) => (
  <View style={styles.control}>
    {!isLabelHidden && <AppText variant="label">{label}</AppText>}
    {children}
  </View>
);

/** The card that sets up a scan: `placeSearch`, the plot of `rows`, the radius and the period. */
export const ScanControls = ({
  placeSearch,
  point,
  rows = [],
  radiusKm,
  onRadiusChange,
  periodMonths,
  onPeriodChange,
  view: { sort, onSortChange, likeForLike },
}) => {
  const { isWide, isPhone } = useLayout();
  const openProject = useOpenProject();
  const [selectedRow, setSelectedRow] = useState(null);
  const selectedIndex = rows.indexOf(selectedRow);

  const plot = (
    <View style={styles.plot}>
      <ScanPlot
        point={point}
        radiusKm={radiusKm}
        rows={rows}
        size={
          isWide ? PLOT_SIZES.wide : PLOT_SIZES[isPhone ? 'phone' : 'tablet']
        }
        selectedRow={selectedRow}
        onSelect={setSelectedRow}
      />
    </View>
  );
  const selectedProject = selectedIndex >= 0 && (
    <ListRow
      title={`${selectedIndex + 1}. ${selectedRow.project.name}`}
      value={FIGURES.distance.formatValue(selectedRow)}
      testID="plot-selection"
      onPress={() => openProject(selectedRow.project)}
    />
  );
  const radiusControl = (
    <LabelledControl label="Radius" isLabelHidden={isPhone}>
      <SegmentedControl
        label="Radius"
        options={RADIUS_OPTIONS}
        value={radiusKm}
        onChange={onRadiusChange}
      />
    </LabelledControl>
  );
  const periodControl = (
    <LabelledControl label="Period" isLabelHidden={isPhone}>
      <PeriodControl value={periodMonths} onChange={onPeriodChange} />
    </LabelledControl>
  );

  if (isWide) {
    return (
      <Card style={styles.sidebar}>
        {placeSearch}
        {plot}
        {selectedProject}
        {radiusControl}
        {periodControl}
        <LabelledControl label="Rank by">
          <ChipGroup
            label="Rank by"
            options={QUICK_RANK_OPTIONS}
            value={getCounterpartRank(sort.key, false)}
            onChange={key =>
              onSortChange(
                buildDefaultSort(
                  getCounterpartRank(key, likeForLike.isEnabled),
                ),
              )
            }
          />
        </LabelledControl>
      </Card>
    );
  }

  if (isPhone) {
    return (
      <Card style={styles.phoneCard}>
        {placeSearch}
        {point && (
          <View style={styles.phoneRow}>
            {plot}
            <View style={styles.phoneSettings}>
              {radiusControl}
              {periodControl}
            </View>
          </View>
        )}
        {selectedProject}
      </Card>
    );
  }

  return (
    <Card style={styles.tabletCard}>
      <View style={styles.tabletSettings}>
        {placeSearch}
        <View style={styles.tabletRow}>
          <View style={styles.half}>{radiusControl}</View>
          <View style={styles.half}>{periodControl}</View>
        </View>
        {selectedProject}
      </View>
      {point && plot}
    </Card>
  );
};

const styles = StyleSheet.create({
  control: { gap: 6 },
  plot: { alignItems: 'center' },
  sidebar: { flexGrow: 1 },
  phoneCard: { padding: spacing.md },
  phoneRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  phoneSettings: { flexGrow: 1, flexBasis: 200, gap: spacing.sm },
  tabletCard: { flexDirection: 'row', gap: spacing.xxl },
  tabletSettings: { flex: 1, justifyContent: 'center', gap: spacing.md },
  tabletRow: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
