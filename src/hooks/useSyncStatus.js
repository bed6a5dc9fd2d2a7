import { useUserData } from './useUserData';

/** @returns {{status: 'local'|'synced'|'waiting'|'failed', waitingCount: number, failedChanges: object[]}} */
export const useSyncStatus = () => useUserData(state => state.syncStatus);
