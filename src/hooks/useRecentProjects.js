import { useStore } from 'zustand';

import { useServices } from './useServices';

/**
 * @returns {import('../services/apiTypes').components['schemas']['ProjectResponse'][]} The projects opened last, newest first.
 */
export const useRecentProjects = () =>
  useStore(useServices().recentProjects.store, state => state.projects);
