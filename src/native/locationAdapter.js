import { applyTimeout } from './timeout';

const POSITION_TIMEOUT_MS = 15_000;
const CALLBACK_TIMEOUT_MS = POSITION_TIMEOUT_MS + 2_000;
// Both platforms report a kilometre or more when the user shares an approximate location.
const MAX_PRECISE_ACCURACY_METRES = 500;

const POSITION_OPTIONS = {
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  // Bypasses Google Play services, which some devices lack.
  forceLocationManager: true,
  maximumAge: 60_000,
  timeout: POSITION_TIMEOUT_MS,
};

// The numeric keys are the library's PositionError values.
const STATUS_BY_ERROR_CODE = { 1: 'denied', 3: 'timeout', timeout: 'timeout' };

// Android grants coarse location alone when the user chooses "Approximate".
const STATUS_PRECEDENCE = ['granted', 'denied', 'blocked'];

export const createLocationAdapter = ({
  loadGeolocation,
  permissions,
  platform,
}) => {
  const requestPermission = async () => {
    const { ANDROID, IOS } = permissions.PERMISSIONS;
    const results = await permissions.requestMultiple(
      platform === 'ios'
        ? [IOS.LOCATION_WHEN_IN_USE]
        : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    );
    const statuses = Object.values(results);
    return (
      STATUS_PRECEDENCE.find(status => statuses.includes(status)) ??
      'unavailable'
    );
  };

  const requestPosition = () =>
    new Promise((resolve, reject) => {
      loadGeolocation().getCurrentPosition(resolve, reject, POSITION_OPTIONS);
    });

  return {
    readDevicePosition: async () => {
      try {
        const status = await requestPermission();
        if (status !== 'granted') {
          return { status };
        }
        const { coords } = await applyTimeout(
          requestPosition(),
          CALLBACK_TIMEOUT_MS,
        );
        return {
          status,
          lat: coords.latitude,
          lng: coords.longitude,
          isApproximate: coords.accuracy > MAX_PRECISE_ACCURACY_METRES,
        };
      } catch (error) {
        return { status: STATUS_BY_ERROR_CODE[error.code] ?? 'unavailable' };
      }
    },
    openSettings: () => permissions.openSettings('application'),
  };
};
