import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing, towerScale } from '../../constants/tokens';
import { describeTowerScale } from '../../domain/projectText';
import {
  NO_SALE_COLORS,
  TOWER_STEP_LABELS,
} from '../../domain/tower/towerScale';
import { useUnit } from '../../hooks/useUnit';

const Swatch = ({ colors, label }) => (
  <View style={styles.step}>
    <View
      style={[styles.swatch, { backgroundColor: colors.backgroundColor }]}
    />
    <AppText variant="caption" align="center" allowFontScaling={false}>
      {label}
    </AppText>
  </View>
);

export const TowerLegend = ({ referenceMetrics }) => {
  const unit = useUnit();
  const description = describeTowerScale(referenceMetrics, unit);
  if (referenceMetrics === null) {
    return <AppText variant="caption">{description}</AppText>;
  }
  return (
    <View style={styles.legend}>
      <AppText variant="label">{description}</AppText>
      <View style={styles.steps}>
        {towerScale.map((colors, index) => (
          <Swatch
            key={index}
            colors={colors}
            label={TOWER_STEP_LABELS[index]}
          />
        ))}
        <Swatch colors={NO_SALE_COLORS} label="No sale" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { gap: spacing.sm },
  steps: { flexDirection: 'row', gap: 2 },
  step: { flex: 1, gap: spacing.xs },
  swatch: { height: 10, borderRadius: 3 },
});
