import { formatCount, formatDifference } from './format';
import {
  describeCompletionYear,
  describeTenure,
  getProjectIcon,
  joinParts,
  TYPE_LABELS,
  TYPE_PLURAL_LABELS,
} from './labels';
import { explainMissingMeasure } from './measures';

const describeRemainingLease = project =>
  project.remainingLeaseYears === null
    ? null
    : `${formatCount(project.remainingLeaseYears, 'year')} left`;

/** A project's facts as `{icon, title, detail}` rows. An unknown fact is shown as unknown. */
export const listProjectFacts = project => {
  const completionYear = describeCompletionYear(project);
  return [
    {
      icon: 'file-document-outline',
      title: describeTenure(project) ?? 'Tenure unknown',
      detail: describeRemainingLease(project),
    },
    {
      icon: getProjectIcon(project),
      title: joinParts([
        TYPE_LABELS[project.type],
        project.units === null
          ? 'Unit count unknown'
          : formatCount(project.units, 'unit'),
      ]),
      detail: `Completion ${completionYear?.toLowerCase() ?? 'year unknown'}`,
    },
    {
      icon: 'map-marker-outline',
      title: `District ${project.district}`,
      detail: project.districtName,
    },
  ];
};

/** "16.0% below District 3 apartments", or why there is no median price. */
export const describeDistrictPosition = (metrics, project) =>
  metrics.vsDistrictPct === null
    ? explainMissingMeasure('price', metrics, project)
    : formatDifference(
        metrics.vsDistrictPct,
        `District ${project.district} ${TYPE_PLURAL_LABELS[project.type]}`,
      );

/** The `sizeBands` and `bedroomRents` of one period in a project's breakdown. */
export const findPeriodBreakdown = (breakdown, periodMonths) =>
  breakdown.periods.find(period => period.periodMonths === periodMonths);

/** The monthly rent of a home at the median price, or undefined without a yield. */
export const getTypicalRent = ({ medianPrice, matchedYieldPct, yieldPct }) =>
  yieldPct === null
    ? undefined
    : Math.round((medianPrice * (matchedYieldPct ?? yieldPct)) / 100 / 12);
