import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/SelectField';
import { spacing } from '../../constants/tokens';
import { getPreset, PRESET_OPTIONS } from '../../domain/rankings/presets';
import { useLayout } from '../../hooks/useLayout';
import { PresetPeriodControl } from './PresetPeriodControl';
import { PresetTiles } from './PresetTiles';

/** The preset and the period, with `savedFilters` below or beside them. */
export const ShortlistControls = ({
  settings,
  onPresetChange,
  onPeriodChange,
  savedFilters,
}) => {
  const { isWide, isPhone } = useLayout();
  const { preset, periodMonths } = settings;
  const periodControl = (
    <PresetPeriodControl
      preset={preset}
      value={periodMonths}
      onChange={onPeriodChange}
    />
  );

  if (isWide) {
    return (
      <>
        <Card style={styles.card}>
          <PresetTiles value={preset} onChange={onPresetChange} />
          {periodControl}
        </Card>
        {savedFilters}
      </>
    );
  }

  return (
    <Card style={styles.card}>
      {isPhone ? (
        <>
          <SelectField
            label="List"
            isLabelHidden
            options={PRESET_OPTIONS}
            value={preset}
            onChange={onPresetChange}
          />
          <AppText variant="caption">{getPreset(preset).description}</AppText>
        </>
      ) : (
        <PresetTiles value={preset} onChange={onPresetChange} isGrid />
      )}
      <View style={styles.row}>
        <View style={isPhone ? styles.period : styles.half}>
          {periodControl}
        </View>
        <View style={!isPhone && styles.half}>{savedFilters}</View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  period: { flexGrow: 1 },
  half: { flexGrow: 1, flexBasis: '40%' },
});
