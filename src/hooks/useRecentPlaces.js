import { useEffect, useState } from 'react';

import { parseJsonObject } from '../services/parseJsonObject';
import { useServices } from './useServices';

const SETTINGS_KEY = 'recentPlaces';
const MAX_PLACE_COUNT = 4;

/**
 * The last places scanned, newest first. Place search needs the server, so these are the way back
 * to a cached scan while offline. The list is a convenience: a storage failure is not reported.
 */
export const useRecentPlaces = () => {
  const { settings } = useServices().adapters;
  const [places, setPlaces] = useState([]);

  useEffect(() => {
    settings
      .readItem(SETTINGS_KEY)
      .then(text => setPlaces(parseJsonObject(text)?.places ?? []))
      .catch(() => {});
  }, [settings]);

  const recordPlace = place => {
    const otherPlaces = places.filter(
      ({ name, kind }) => name !== place.name || kind !== place.kind,
    );
    const nextPlaces = [place, ...otherPlaces].slice(0, MAX_PLACE_COUNT);
    setPlaces(nextPlaces);
    settings
      .writeItem(SETTINGS_KEY, JSON.stringify({ places: nextPlaces }))
      .catch(() => {});
  };

  return { places, recordPlace };
};
