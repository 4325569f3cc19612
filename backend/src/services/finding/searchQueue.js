let lastTask = Promise.resolve();
let waitingTaskCount = 0;

/** Runs `task` after all earlier ones have settled, because searches share tables and buffers. */
export function runExclusively(task) {
  waitingTaskCount += 1;
  const result = lastTask.then(() => {
    waitingTaskCount -= 1;
    return task();
  });
  lastTask = Promise.allSettled([result]);
  return result;
}

export const hasWaitingTasks = () => waitingTaskCount > 0;
