import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { HeaderGradient } from '../../components/HeaderGradient';
import { Icon } from '../../components/Icon';
import { SampleDataPill } from '../../components/SampleDataPill';
import { Skyline } from '../../components/Skyline';
import { palette, spacing } from '../../constants/tokens';
import { formatMonth } from '../../domain/dates';
import { formatCount } from '../../domain/format';
import { useDataset } from '../../hooks/useDataset';
import { useLayout } from '../../hooks/useLayout';

const describeDataset = dataset =>
  dataset?.asOfMonth
    ? `${formatCount(dataset.transactionCount, 'sale')} and ${formatCount(dataset.rentalCount, 'rental')} · Data to ${formatMonth(dataset.asOfMonth)}`
    : 'Prices and rents of Singapore’s private homes';

/** The home header. `isCompact` leaves room for the content in a short window or above the keyboard. */
export const SearchBanner = ({ isCompact, style }) => {
  const insets = useSafeAreaInsets();
  const { isPhone, isWide } = useLayout();
  const dataset = useDataset();
  const paddingTop =
    Math.max(insets.top, spacing.md) +
    (isPhone || isCompact ? spacing.sm : spacing.xl);
  return (
    <HeaderGradient style={[styles.banner, style, { paddingTop }]}>
      {!isPhone && !isCompact && (
        <Skyline width={isWide ? 520 : 240} style={styles.skyline} />
      )}
      <View style={styles.brand}>
        <Icon name="office-building" size={24} color={palette.textInverse} />
        <AppText variant="heading" color={palette.textInverse}>
          Storeyline
        </AppText>
        <SampleDataPill />
      </View>
      {!isCompact && (
        <View style={styles.texts}>
          <AppText
            variant={isPhone ? 'heading' : 'display'}
            role="heading"
            color={palette.textInverse}
          >
            What does it really sell and rent for?
          </AppText>
          <AppText
            variant={isPhone ? 'caption' : 'number'}
            color={palette.textInverse}
          >
            {describeDataset(dataset.data)}
          </AppText>
        </View>
      )}
    </HeaderGradient>
  );
};

const styles = StyleSheet.create({
  banner: { gap: spacing.lg, paddingBottom: 44 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { gap: spacing.xs, paddingBottom: spacing.xs },
  skyline: { position: 'absolute', right: spacing.xxxl, bottom: 0 },
});
