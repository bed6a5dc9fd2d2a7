import {
  buildPresetSettings,
  buildSavedFilterFields,
  buildShortlistParams,
  changePreset,
  describeShortlistSettings,
  readSavedFilter,
} from './shortlistSettings';

const SETTINGS = {
  preset: 'cheapDeals',
  periodMonths: 24,
  criteria: { maxPrice: 1_800_000, district: [3] },
  sort: { key: 'vsEstimate', order: 'desc' },
};

test('the request holds the preset, period, filters, rank and order', () => {
  expect(buildShortlistParams(SETTINGS)).toEqual({
    preset: 'cheapDeals',
    period: 24,
    maxPrice: 1_800_000,
    district: [3],
    rank: 'vsEstimate',
    order: 'desc',
  });
});

test('Hot sellers requests 12 months whatever the chosen period', () => {
  const settings = changePreset(SETTINGS, 'hotSellers');
  expect(buildShortlistParams(settings).period).toBe(12);
});

test('another preset keeps the filters and takes its own rank', () => {
  expect(changePreset(SETTINGS, 'undervalued')).toEqual({
    ...SETTINGS,
    preset: 'undervalued',
    sort: { key: 'vsDistrict', order: 'asc' },
  });
});

test('choosing the current preset keeps the rank', () => {
  expect(changePreset(SETTINGS, 'cheapDeals')).toBe(SETTINGS);
});

test('a saved filter restores the settings that it was saved from', () => {
  expect(readSavedFilter(buildSavedFilterFields(SETTINGS))).toEqual(SETTINGS);
});

test.each([{}, { rank: 'discount', order: 'asc' }])(
  'a saved custom filter with criteria %j takes the default rank',
  criteria => {
    expect(
      readSavedFilter({ preset: null, periodMonths: 12, criteria }),
    ).toEqual(buildPresetSettings(null));
  },
);

test('the description names the preset, the filters and the period', () => {
  expect(describeShortlistSettings(SETTINGS, 'psf')).toBe(
    'Cheap deals · Up to $1.80m · D3 · 24 months',
  );
});
