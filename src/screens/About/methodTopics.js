import { MEASURES, UNIT_MIX_EXPLANATION } from '../../domain/measures';

const describeMeasures = measureKeys =>
  measureKeys.map(measureKey => ({
    term: MEASURES[measureKey].label,
    definition: MEASURES[measureKey].explanation,
  }));

export const METHOD_TOPICS = [
  {
    title: 'The measures',
    subtitle:
      'A period is the last 12, 24 or 60 months, ending with the month of the newest sale.',
    entries: [
      ...describeMeasures([
        'price',
        'totalPrice',
        'rent',
        'volume',
        'yield',
        'capitalGain',
        'vsDistrict',
      ]),
      {
        term: 'n/a',
        definition:
          'A median needs at least 3 records. Bulk sales count in the volume, but never in a median.',
      },
    ],
  },
  {
    title: 'Like-for-like measures',
    subtitle:
      'A plain median moves when different homes sell. These compare similar homes.',
    entries: [
      ...describeMeasures(['adjustedGain', 'matchedYield', 'vsNearby']),
      { term: 'Unit mix changed', definition: UNIT_MIX_EXPLANATION },
      {
        term: 'Against the estimate',
        definition:
          'A sale’s price against what that unit was estimated to be worth at the time, from earlier sales only.',
      },
    ],
  },
  {
    title: 'Estimates, trends and shortlists',
    entries: [
      {
        term: 'Price estimate',
        definition:
          'The project’s own sales, adjusted for date, size and floor, with the most similar counting most. About 8 in 10 sales fall inside its range.',
      },
      {
        term: 'Price index',
        definition:
          'The change in price for homes of the same project, size, floor and age. The first complete quarter is 100.',
      },
      {
        term: 'Hot sellers',
        definition: 'The most sales in the last 12 months.',
      },
      {
        term: 'Undervalued',
        definition:
          'A median price at least 10% below that of the same type of home in the district, from 3 or more sales.',
      },
      {
        term: 'Cheap deals',
        definition:
          'A completed sale in the last 6 months at least 15% below the project’s median.',
      },
    ],
  },
];
