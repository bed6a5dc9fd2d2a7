import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from './useServices';

const IDLE_PROGRESS = { status: 'idle', savedCount: 0, totalCount: 0 };

/**
 * Saves whole Project pages for offline use. `status` is 'idle', 'saving',
 * 'saved' or 'failed', and the counts are of projects. Unmounting cancels.
 */
export const useOfflineSave = () => {
  const { offlineStorage } = useServices();
  const [progress, setProgress] = useState(IDLE_PROGRESS);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const cancel = useCallback(() => {
    abortControllerRef.current?.abort();
    setProgress(IDLE_PROGRESS);
  }, []);

  const saveProjects = useCallback(
    async (projectIds, extraRequests) => {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const updateProgress = changes => {
        if (!signal.aborted) {
          setProgress(current => ({ ...current, ...changes }));
        }
      };

      const totalCount = projectIds.length;
      setProgress({ status: 'saving', savedCount: 0, totalCount });
      try {
        await offlineStorage.saveProjects({
          projectIds,
          extraRequests,
          signal,
          onProgress: savedCount => updateProgress({ savedCount }),
        });
        updateProgress({ status: 'saved' });
      } catch {
        updateProgress({ status: 'failed' });
      }
    },
    [offlineStorage],
  );

  return { ...progress, saveProjects, cancel };
};
