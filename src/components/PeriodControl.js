import { PERIOD_MONTHS_OPTIONS } from '../constants/limits';
import { SegmentedControl } from './SegmentedControl';

const PERIOD_OPTIONS = PERIOD_MONTHS_OPTIONS.map(monthCount => ({
  value: monthCount,
  label: `${monthCount} months`,
  shortLabel: String(monthCount),
}));

export const PeriodControl = props => (
  <SegmentedControl label="Period" options={PERIOD_OPTIONS} {...props} />
);
