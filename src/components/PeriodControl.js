import { SegmentedControl } from './SegmentedControl';

const PERIOD_OPTIONS = [12, 24, 60].map(monthCount => ({
  value: monthCount,
  label: `${monthCount} months`,
  shortLabel: String(monthCount),
}));

export const PeriodControl = props => (
  <SegmentedControl label="Period" options={PERIOD_OPTIONS} {...props} />
);
