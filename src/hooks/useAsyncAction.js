import { useCallback, useRef, useState } from 'react';

import { describeError } from '../services/errorMessages';

/**
 * Tracks one async action at a time. `runAction(action)` ignores calls while an
 * action is running, and turns a rejection into `errorMessage`.
 */
export const useAsyncAction = () => {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const isRunningRef = useRef(false);

  const runAction = useCallback(async action => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }, []);

  const clearError = useCallback(() => setErrorMessage(null), []);

  return { runAction, isBusy, errorMessage, clearError };
};
