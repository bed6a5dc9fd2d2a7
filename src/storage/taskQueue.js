/**
 * Returns `enqueueTask(task)`, which runs async tasks one at a time in call
 * order and resolves or rejects as its own task does.
 */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
};
