import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { palette, radii, spacing } from '../../constants/tokens';
import { PRESET_OPTIONS } from '../../domain/rankings/presets';

/** The presets as radio tiles, in one column or, with `isGrid`, in two. */
export const PresetTiles = ({ value, onChange, isGrid = false }) => (
  <View
    role="radiogroup"
    aria-label="List"
    style={[styles.tiles, isGrid && styles.grid]}
  >
    {PRESET_OPTIONS.map(option => {
      const isSelected = option.value === value;
      const color = isSelected ? palette.textInverse : undefined;
      return (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={[
            styles.tile,
            isGrid && styles.gridTile,
            isSelected && styles.selected,
          ]}
        >
          <IconBadge name={option.icon} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong" color={color}>
              {option.label}
            </AppText>
            <AppText variant="caption" color={color}>
              {option.description}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  tiles: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: palette.tile,
  },
  gridTile: { flexGrow: 1, flexBasis: '40%' },
  selected: { backgroundColor: palette.action },
  texts: { flex: 1 },
});
