import { createStore } from 'zustand/vanilla';

import { MAX_RECENT_PROJECTS } from '../constants/limits';

/** The projects whose pages were opened last, newest first. */
export const createRecentProjects = async cachedProjects => {
  const projects = await cachedProjects.listVisitedProjects();
  const store = createStore(() => ({ projects }));

  const recordVisit = project => {
    store.setState(state => ({
      projects: [
        project,
        ...state.projects.filter(({ id }) => id !== project.id),
      ].slice(0, MAX_RECENT_PROJECTS),
    }));
    return cachedProjects.writeVisit(project);
  };

  return { store, recordVisit };
};
