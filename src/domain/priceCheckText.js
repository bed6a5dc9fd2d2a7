import { palette } from '../constants/tokens';
import { formatCount } from './format';

export const ESTIMATE_METHOD_NOTES = [
  {
    icon: 'home-search-outline',
    title: 'Sales in this project',
    detail: 'Recent ones of a similar size count most.',
  },
  {
    icon: 'tune-variant',
    title: 'Adjusted to this home',
    detail: 'For how the market has moved since, and for size and floor.',
  },
  {
    icon: 'arrow-expand-horizontal',
    title: 'A likely range',
    detail: 'About 8 in 10 homes sell inside it.',
  },
  {
    icon: 'eye-off-outline',
    title: 'What it cannot see',
    detail:
      'Renovation, facing and view, which can put a fair price outside the range.',
  },
];

export const GAUGE_LEGEND = [
  { label: 'Likely range (80%)', color: palette.chartBar, shape: 'dot' },
  { label: 'Estimate', color: palette.chartLine, shape: 'dot' },
];

/** The `title` and `subtitle` above an estimate's comparable sales. */
export const describeComparables = ({ comparables, saleCount }, unit) => ({
  title: 'The sales that mattered most',
  subtitle: `${comparables.length} of ${formatCount(saleCount, 'sale')}, each with its ${unit} adjusted for date, size and floor`,
});
