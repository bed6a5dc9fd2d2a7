import { formatCount } from '../domain/format';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { Pill } from './Pill';

const describeStatus = ({ status, waitingCount, failedChanges }) =>
  ({
    local: { tone: 'neutral', label: 'On this device' },
    synced: { tone: 'gain', label: 'Synced' },
    waiting: {
      tone: 'notice',
      label: `${formatCount(waitingCount, 'change')} waiting`,
    },
    failed: {
      tone: 'loss',
      label: `${formatCount(failedChanges.length, 'change')} not synced`,
    },
  })[status];

/** Whether the portfolios and saved filters have reached the account. */
export const SyncStatusPill = ({ style }) => (
  <Pill {...describeStatus(useSyncStatus())} style={style} />
);
