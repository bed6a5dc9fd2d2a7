import { useCallback, useMemo, useState } from 'react';

/** A selection mode over projects. It outlives the rows, so it can span several rankings. */
export const useProjectSelection = () => {
  const [projects, setProjects] = useState(null);

  const toggleProject = useCallback(
    project =>
      setProjects(selected =>
        selected.some(({ id }) => id === project.id)
          ? selected.filter(({ id }) => id !== project.id)
          : [...selected, project],
      ),
    [],
  );

  return useMemo(
    () => ({
      isActive: projects !== null,
      projects: projects ?? [],
      start: () => setProjects([]),
      stop: () => setProjects(null),
      toggleProject,
    }),
    [projects, toggleProject],
  );
};
