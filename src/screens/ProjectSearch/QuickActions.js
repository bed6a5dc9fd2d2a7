import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { cardSurface } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { palette, spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';

const ACTIONS = [
  {
    title: 'Near me',
    detail: 'Rank projects nearby',
    icon: 'crosshairs-gps',
    route: 'Scan',
    params: { isNearMe: true },
  },
  {
    title: 'Hot sellers',
    detail: 'Most sales in a year',
    icon: 'fire',
    route: 'Shortlist',
    params: { preset: 'hotSellers' },
  },
  {
    title: 'Undervalued',
    detail: 'Below the district',
    icon: 'tag-outline',
    route: 'Shortlist',
    params: { preset: 'undervalued' },
  },
  {
    title: 'Cheap deals',
    detail: 'Recent low prices',
    icon: 'sale',
    route: 'Shortlist',
    params: { preset: 'cheapDeals' },
  },
  {
    title: 'Calculators',
    detail: 'Loan, yield, duties',
    icon: 'calculator-variant-outline',
    route: 'Calculators',
  },
];

export const QuickActions = () => {
  const navigation = useNavigation();
  const { isPhone, isWide } = useLayout();
  const align = isWide ? undefined : 'center';
  return (
    <View style={[styles.actions, isPhone && styles.phoneActions]}>
      {ACTIONS.map(action => (
        <Touchable
          key={action.title}
          label={action.title}
          onPress={() =>
            navigation.navigate(action.route, { ...action.params })
          }
          style={[
            styles.action,
            isPhone ? styles.phoneAction : styles.tile,
            isWide && styles.wideAction,
          ]}
        >
          <IconBadge name={action.icon} size={isPhone ? 44 : 48} />
          <View style={styles.texts}>
            <AppText
              variant={isPhone ? 'label' : 'bodyStrong'}
              color={palette.text}
              align={align}
            >
              {action.title}
            </AppText>
            {!isPhone && (
              <AppText variant="caption" align={align}>
                {action.detail}
              </AppText>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  phoneActions: {
    ...cardSurface,
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 0,
    paddingVertical: spacing.md,
  },
  action: { alignItems: 'center', gap: spacing.sm },
  tile: { ...cardSurface, flex: 1, padding: spacing.md },
  phoneAction: { width: '33%' },
  wideAction: { flexDirection: 'row', gap: spacing.md },
  texts: { flexShrink: 1 },
});
