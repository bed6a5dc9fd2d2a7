import { useUserData } from './useUserData';

/** Returns the report records, newest first. */
export const useReports = () => useUserData(state => state.reports);
