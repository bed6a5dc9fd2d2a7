import { MAX_PORTFOLIO_PROJECTS } from '../constants/limits';
import { formatCount } from './format';

export const LIMIT_TITLE = `Limit ${MAX_PORTFOLIO_PROJECTS}`;

/** The label and the `tones` key of each `syncState`. */
export const SYNC_STATES = {
  local: { label: 'On this device', tone: 'neutral' },
  synced: { label: 'Synced', tone: 'gain' },
  waiting: { label: 'Waiting to sync', tone: 'notice' },
  failed: { label: 'Not synced', tone: 'loss' },
};

/** "3 of 20 projects". */
export const describeProjectCount = ({ projectIds }) =>
  `${projectIds.length} of ${MAX_PORTFOLIO_PROJECTS} projects`;

/** Why an addition was refused, given the portfolio's `remainingCount` of free slots. */
export const explainLimit = (portfolioName, remainingCount) =>
  remainingCount === 0
    ? `“${portfolioName}” is full. Remove a project, or use another portfolio.`
    : `“${portfolioName}” has room for only ${remainingCount} more, so none were added.`;

/** The notice after `addedCount` projects were added. */
export const describeAddition = (portfolioName, addedCount) =>
  addedCount === 0
    ? `Already in “${portfolioName}”`
    : `${formatCount(addedCount, 'project')} added to “${portfolioName}”`;
