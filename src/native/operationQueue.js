/** Returns a function that runs each `operation` after the previous one settles. */
export const createOperationQueue = () => {
  let lastResult = Promise.resolve();
  return operation => {
    lastResult = lastResult.then(operation, operation);
    return lastResult;
  };
};
