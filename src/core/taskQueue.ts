export type EnqueueTask = <Value>(runTask: () => Promise<Value>) => Promise<Value>;

/** Returns a function that starts each task after the previous one has settled. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (runTask) => {
    const task = lastTask.then(runTask, runTask);
    lastTask = task;
    return task;
  };
}
