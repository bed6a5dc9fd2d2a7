import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from './useServices';

/**
 * Saves whole Project pages for offline use. `status` is 'idle', 'saving',
 * 'saved' or 'failed', and `savedCount` counts projects. Unmounting cancels.
 */
export const useOfflineSave = () => {
  const { offlineStorage } = useServices();
  const [progress, setProgress] = useState({ status: 'idle', savedCount: 0 });
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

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

      setProgress({ status: 'saving', savedCount: 0 });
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

  return { ...progress, saveProjects };
};
