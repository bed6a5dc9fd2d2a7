import { useEffect, useState } from 'react';

import { createServices } from '../services/createServices';
import { createTaskQueue } from '../storage/taskQueue';

// A database opens only once, so a start waits for the previous stop. Android
// remounts the app at once when it recreates the activity, as for a new font size.
const enqueueLifecycleTask = createTaskQueue();

/** Creates the services from `adapters`, and stops them on unmount. */
export const useStartup = adapters => {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    const creation = enqueueLifecycleTask(() => createServices(adapters)).then(
      services => {
        setResult({ services });
        return services;
      },
      error => {
        console.error('createServices failed', error);
        setResult({ hasFailed: true });
      },
    );
    return () => {
      enqueueLifecycleTask(() => creation.then(services => services?.stop()));
    };
  }, [adapters, attemptCount]);

  const retry = () => {
    setResult({});
    setAttemptCount(attemptCount + 1);
  };
  return { ...result, retry };
};
