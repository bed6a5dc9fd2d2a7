import { useUserData } from './useUserData';

/**
 * @returns {(import('../services/apiTypes').components['schemas']['SavedFilter'] & {syncState: string})[]} Oldest first.
 */
export const useSavedFilters = () => useUserData(state => state.filters);
