import { useEffect, useState } from 'react';

import { createServices } from '../services/createServices';

/** Creates the services from `adapters`, and stops them on unmount. */
export const useStartup = adapters => {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    const creation = createServices(adapters).then(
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
      creation.then(services => services?.stop());
    };
  }, [adapters, attemptCount]);

  const retry = () => {
    setResult({});
    setAttemptCount(attemptCount + 1);
  };
  return { ...result, retry };
};
