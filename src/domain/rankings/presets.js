const HOT_SELLERS_PERIOD_MONTHS = 12;

/** The shortlist's starting points. `value` is the API's `preset`; null applies only the filters. */
export const PRESET_OPTIONS = [
  {
    value: 'hotSellers',
    label: 'Hot sellers',
    description: 'The most sales in the last 12 months',
    icon: 'fire',
    defaultRank: 'volume',
    fixedPeriodMonths: HOT_SELLERS_PERIOD_MONTHS,
  },
  {
    value: 'undervalued',
    label: 'Undervalued',
    description: 'At least 10% below the district median, on 3+ sales',
    icon: 'tag-outline',
    defaultRank: 'vsDistrict',
  },
  {
    value: 'cheapDeals',
    label: 'Cheap deals',
    description: 'Sold 15%+ below its median in the last 6 months',
    icon: 'sale',
    defaultRank: 'discount',
  },
  {
    value: null,
    label: 'Custom filters',
    description: 'Your own budget, area or yield',
    icon: 'tune-variant',
    defaultRank: 'volume',
  },
];

export const getPreset = preset =>
  PRESET_OPTIONS.find(option => option.value === preset);
