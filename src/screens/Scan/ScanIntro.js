import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { palette, spacing } from '../../constants/tokens';
import { getPlaceIcon } from '../../domain/rankings/scanPoint';
import { useLayout } from '../../hooks/useLayout';
import { useMarketQueries } from '../../hooks/useMarketQuery';
import { ScanIllustration } from './ScanIllustration';

const EXAMPLE_REQUESTS = [
  'Orchard MRT',
  'Queenstown MRT',
  'Tao Nan School',
  'Tampines',
].map(name => ({ path: '/places', params: { q: name } }));

/** The first state: what a scan does, and points that start one in a single tap. */
export const ScanIntro = ({
  recentPlaces,
  isLocating,
  onLocate,
  onPlaceSelect,
}) => {
  const { isPhone } = useLayout();
  const examples = useMarketQueries(EXAMPLE_REQUESTS)
    .map(query => query.data?.items[0])
    .filter(Boolean);
  const hasRecentPlaces = recentPlaces.length > 0;
  const places = hasRecentPlaces ? recentPlaces : examples;

  return (
    <View style={styles.intro}>
      <ScanIllustration size={isPhone ? 132 : 220} />
      <View style={styles.texts}>
        <AppText
          variant={isPhone ? 'heading' : 'title'}
          role="heading"
          align="center"
        >
          Where would you like to live?
        </AppText>
        <AppText color={palette.textOnFill} align="center">
          Search a station, school, town or postal code, and rank the projects
          around it by price, rent, yield or gain.
        </AppText>
      </View>
      <ActionButton
        label="Scan near me"
        icon="crosshairs-gps"
        isBusy={isLocating}
        onPress={onLocate}
      />
      {places.length > 0 && (
        <View style={styles.shortcuts}>
          <AppText variant="label" align="center">
            {hasRecentPlaces ? 'Recent places' : 'Or try one of these'}
          </AppText>
          <View style={styles.places}>
            {places.map((place, index) => (
              <ActionButton
                key={index}
                label={place.name}
                icon={getPlaceIcon(place)}
                variant="secondary"
                onPress={() => onPlaceSelect(place)}
                style={styles.place}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  texts: { maxWidth: 420, gap: spacing.xs },
  shortcuts: { alignSelf: 'stretch', gap: spacing.sm },
  places: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  place: { maxWidth: '100%', paddingHorizontal: spacing.md },
});
