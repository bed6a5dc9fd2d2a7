import { useEffect, useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '../../constants/limits';
import { MIN_TOUCH_SIZE, palette, spacing } from '../../constants/tokens';
import {
  describeApproximation,
  getPlaceIcon,
} from '../../domain/rankings/scanPoint';
import { useLayout } from '../../hooks/useLayout';
import { useMarketQuery } from '../../hooks/useMarketQuery';
import { LocationNotice } from './LocationNotice';
import { PlaceList, PlaceSuggestions } from './PlaceSuggestions';

const LocateButton = ({ isLocating, onLocate }) =>
  isLocating ? (
    <ActivityIndicator
      aria-label="Finding your location"
      color={palette.action}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon="crosshairs-gps"
      label="Use current location"
      color={palette.action}
      onPress={onLocate}
    />
  );

/** Shows the scan's `point` and, while the user types, the places that could replace it. */
export const PlaceSearch = ({
  point,
  notice,
  recentPlaces,
  isLocating,
  onLocate,
  onPlaceSelect,
}) => {
  const { isPhone } = useLayout();
  // Null while the field shows the point's name.
  const [searchText, setSearchText] = useState(null);
  const isEditing = searchText !== null;
  const trimmedText = searchText?.trim() ?? '';
  const isSearching = trimmedText.length >= MIN_SEARCH_LENGTH;
  const query = useMarketQuery({
    path: '/places',
    params: { q: trimmedText },
    isEnabled: isSearching,
    keepsPreviousData: true,
  });

  useEffect(() => setSearchText(null), [point]);

  const stopEditing = () => {
    Keyboard.dismiss();
    setSearchText(null);
  };
  const selectPlace = place => {
    stopEditing();
    onPlaceSelect(place);
  };
  const selectBestMatch = () => {
    const place = query.data?.items[0];
    if (place && !query.isPreviousData) {
      selectPlace(place);
    }
  };
  const shownPoint = isEditing ? null : point;

  return (
    <View style={styles.search}>
      <TextField
        label="Around"
        isLabelHidden={isPhone}
        aria-label="Place or postal code"
        placeholder="Place or postal code"
        icon={shownPoint ? getPlaceIcon(shownPoint) : 'magnify'}
        hint={shownPoint && describeApproximation(shownPoint)}
        value={searchText ?? point?.name ?? ''}
        onChangeText={setSearchText}
        onSubmitEditing={selectBestMatch}
        selectTextOnFocus
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        accessory={
          isEditing ? (
            <IconButton
              icon="close-circle"
              label="Cancel search"
              onPress={stopEditing}
            />
          ) : (
            <LocateButton isLocating={isLocating} onLocate={onLocate} />
          )
        }
      />
      {isSearching && <PlaceSuggestions query={query} onSelect={selectPlace} />}
      {isEditing && (!isSearching || query.status === 'needsConnection') && (
        <PlaceList places={recentPlaces} onSelect={selectPlace} />
      )}
      {notice && !isEditing && (
        <LocationNotice notice={notice} onRetry={onLocate} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  search: { gap: spacing.sm },
  spinner: { width: MIN_TOUCH_SIZE },
});
