import { useUserData } from './useUserData';

/** Returns the saved filters, oldest first, each with its `syncState`. */
export const useSavedFilters = () => useUserData(state => state.filters);
