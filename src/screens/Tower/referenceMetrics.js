import { findReferenceMetrics } from '../../domain/tower/towerScale';

/** The metrics that colour the tower, from the results of `useProjectResources`. */
export const getReferenceMetrics = ({ metricsByPeriod }) =>
  findReferenceMetrics(
    Object.fromEntries(
      Object.entries(metricsByPeriod).map(([period, query]) => [
        period,
        query.data,
      ]),
    ),
  );
