/** localStorage answers at once, so a long read has to make way for paints and taps itself. */
export const letScreenDraw = (): Promise<void> =>
  new Promise((resolve) => {
    // Safari has no task priorities.
    if (typeof scheduler === 'undefined') setTimeout(resolve);
    else void scheduler.postTask(resolve, { priority: 'background' });
  });
