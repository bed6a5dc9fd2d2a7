import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { palette, radii, shadows, spacing } from '../constants/tokens';

const TAB_ICONS = {
  Search: 'magnify',
  Scan: 'radar',
  Compare: 'scale-balance',
  Shortlist: 'filter-variant',
  Trends: 'chart-line',
  More: 'dots-horizontal-circle-outline',
};

const RAISED_BUTTON_SIZE = 54;
const ICON_SIZE = 24;
const MAX_LABEL_SCALE = 1.1;

export const MainTabBar = ({ state, navigation, insets }) => (
  <View
    role="tablist"
    aria-label="Main"
    style={[
      styles.bar,
      {
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      },
    ]}
  >
    {state.routes.map((route, index) => {
      const isSelected = index === state.index;
      const color = isSelected ? palette.action : palette.textSecondary;
      return (
        <Touchable
          key={route.key}
          role="tab"
          label={route.name}
          aria-selected={isSelected}
          onPress={() => navigation.navigate(route.name)}
          style={styles.tab}
        >
          {route.name === 'Search' ? (
            <View style={styles.raisedButton}>
              <Icon
                name={TAB_ICONS.Search}
                size={ICON_SIZE}
                color={palette.textInverse}
              />
            </View>
          ) : (
            <Icon name={TAB_ICONS[route.name]} size={ICON_SIZE} color={color} />
          )}
          <AppText
            variant="label"
            color={color}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {route.name}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: palette.surface,
    boxShadow: shadows.bar,
  },
  tab: {
    flex: 1,
    maxWidth: 130,
    height: 68,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: spacing.md,
  },
  raisedButton: {
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: palette.surface,
    borderRadius: radii.round,
    backgroundColor: palette.action,
    boxShadow: shadows.raised,
  },
});
