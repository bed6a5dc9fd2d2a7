import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns the projects that were opened last, newest first. */
export const useRecentProjects = () =>
  useStore(useServices().recentProjects.store, state => state.projects);
