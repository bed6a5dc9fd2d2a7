import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { SkeletonRows } from '../../components/Skeleton';
import { spacing } from '../../constants/tokens';
import { describePlace, getPlaceIcon } from '../../domain/rankings/scanPoint';

const MAX_SUGGESTION_COUNT = 7;

export const PlaceList = ({ places, onSelect }) => (
  <View>
    {places.map((place, index) => (
      <ListRow
        key={index}
        icon={getPlaceIcon(place)}
        title={place.name}
        detail={describePlace(place)}
        accessory={null}
        hasDivider={index > 0}
        testID="place-suggestion"
        onPress={() => onSelect(place)}
      />
    ))}
  </View>
);

/** The states of a /places `query`, compact enough to sit under the search field. */
export const PlaceSuggestions = ({ query, onSelect }) => {
  if (query.status === 'loading') {
    return <SkeletonRows rowCount={2} style={styles.skeleton} />;
  }
  if (query.status === 'needsConnection') {
    return (
      <NoticeBanner
        icon="cloud-off-outline"
        title="Needs connection"
        message="Scans that you have already run stay available offline."
      />
    );
  }
  if (query.status !== 'ready') {
    return (
      <NoticeBanner
        tone="loss"
        icon="alert-circle-outline"
        title="Could not search"
        action={{ label: 'Retry', onPress: () => query.retry() }}
      />
    );
  }
  const places = query.data.items.slice(0, MAX_SUGGESTION_COUNT);
  return places.length > 0 ? (
    <PlaceList places={places} onSelect={onSelect} />
  ) : (
    <NoticeBanner
      tone="neutral"
      icon="magnify-close"
      title="No matching place"
      message="Try a town, station, primary school, project or six-digit postal code."
    />
  );
};

const styles = StyleSheet.create({
  skeleton: { paddingVertical: spacing.md },
});
