import { scaleLinear } from 'd3-scale';

import { joinParts } from '../labels';

export const RADIUS_KM_OPTIONS = [0.5, 1, 2, 3];

export const formatRadius = radiusKm => `${radiusKm} km`;

const PLACE_KINDS = {
  planningArea: { label: 'Town', icon: 'city-variant-outline' },
  subzone: { label: 'Neighbourhood', icon: 'home-group' },
  mrtStation: { label: 'MRT station', icon: 'train' },
  lrtStation: { label: 'LRT station', icon: 'tram' },
  primarySchool: { label: 'Primary school', icon: 'school-outline' },
  postalSector: { label: 'Postal sector', icon: 'mailbox-outline' },
  postalCode: { label: 'Postal code', icon: 'mailbox-outline' },
  project: { label: 'Project', icon: 'office-building-outline' },
  device: { label: 'This device', icon: 'map-marker-outline' },
};

export const getPlaceIcon = place => PLACE_KINDS[place.kind].icon;

/** "Primary school · 52 King's Road, 268097". */
export const describePlace = place =>
  joinParts([PLACE_KINDS[place.kind].label, place.detail]);

/** Says how an approximate place was positioned, or null when its position is exact. */
export const describeApproximation = ({ kind, isApproximate }) => {
  if (!isApproximate || kind === 'device') {
    return null;
  }
  return kind === 'project'
    ? 'Approximate position, taken from its street'
    : 'Approximate position, at the centre of the postal sector';
};

const SOUTHERN_BORDER_LAT = 1.2;
// [lng, lat] along the Straits of Johor, west to east. A rectangle would include Johor Bahru.
const NORTHERN_BORDER = [
  [103.59, 1.3],
  [103.66, 1.41],
  [103.69, 1.447],
  [103.72, 1.458],
  [103.76, 1.45],
  [103.81, 1.478],
  [103.86, 1.468],
  [103.9, 1.43],
  [103.97, 1.43],
  [104.04, 1.445],
  [104.1, 1.42],
];
const BORDER_LNGS = NORTHERN_BORDER.map(([lng]) => lng);
const getNorthernBorderLat = scaleLinear(
  BORDER_LNGS,
  NORTHERN_BORDER.map(([, lat]) => lat),
);

export const isInSingapore = ({ lat, lng }) =>
  lng >= Math.min(...BORDER_LNGS) &&
  lng <= Math.max(...BORDER_LNGS) &&
  lat >= SOUTHERN_BORDER_LAT &&
  lat <= getNorthernBorderLat(lng);

const FALLBACK = 'Search for a place or postal code instead.';

/** `remedy` is what the notice offers: 'settings', 'retry' or nothing. */
const LOCATION_NOTICES = {
  denied: { title: 'Location not allowed', message: FALLBACK },
  blocked: {
    title: 'Location is off for Storeyline',
    message: 'Allow it in Settings, or search for a place or postal code.',
    remedy: 'settings',
  },
  unavailable: {
    title: 'Location unavailable',
    message:
      'Turn on this device’s location, or search for a place or postal code.',
    remedy: 'retry',
  },
  timeout: {
    title: 'Finding your location took too long',
    message: FALLBACK,
    remedy: 'retry',
  },
  outside: { title: 'You are outside Singapore', message: FALLBACK },
  approximate: {
    title: 'Your location is approximate',
    message:
      'Distances may be off by a kilometre or more. Search for a place to be exact.',
  },
};

// Four decimals are 11 m: enough for a scan, and no more exact than the server needs to know.
const roundCoordinate = degrees => Math.round(degrees * 1e4) / 1e4;

/** Turns the location adapter's result into a `point` to scan and a `notice`; either can be null. */
export const interpretDevicePosition = position => {
  if (position.status !== 'granted') {
    return { point: null, notice: LOCATION_NOTICES[position.status] };
  }
  if (!isInSingapore(position)) {
    return { point: null, notice: LOCATION_NOTICES.outside };
  }
  return {
    point: {
      name: 'Current location',
      kind: 'device',
      detail: null,
      lat: roundCoordinate(position.lat),
      lng: roundCoordinate(position.lng),
      isApproximate: position.isApproximate,
    },
    notice: position.isApproximate ? LOCATION_NOTICES.approximate : null,
  };
};
