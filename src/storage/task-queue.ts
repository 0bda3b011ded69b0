export interface TaskQueue {
  /** Runs `task` after every earlier task has settled. */
  run<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    run(task) {
      const result = lastTask.then(task);
      // The caller receives the rejection through `result`; later tasks still run.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
