/** Runs the task once all earlier ones have ended, and settles as it does. */
type Enqueue = <T>(task: () => Promise<T> | T) => Promise<T>;

/** Tasks run one at a time, in order. One that fails does not stop the next. */
export function createTaskQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}
