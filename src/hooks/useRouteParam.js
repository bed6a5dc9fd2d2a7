import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Calls `onValue(value)` when the route's parameter `name` arrives, and clears the parameter so that
 * the same value can be sent again. `onValue` must be referentially stable.
 * Returns the number of arrivals, for use as the `key` of content that starts afresh on each.
 */
export const useRouteParam = (name, onValue) => {
  const navigation = useNavigation();
  const value = useRoute().params?.[name];
  const [arrivalCount, setArrivalCount] = useState(0);
  useEffect(() => {
    if (value !== undefined) {
      navigation.setParams({ [name]: undefined });
      setArrivalCount(count => count + 1);
      onValue(value);
    }
  }, [name, navigation, onValue, value]);
  return arrivalCount;
};
