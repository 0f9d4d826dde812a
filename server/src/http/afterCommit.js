import { setTimeout } from 'node:timers/promises';

const TASK_TIMEOUT_MS = 1000;

async function runTask(task, logger) {
  try {
    await task();
  } catch (error) {
    logger.error({ err: error }, 'task after commit failed');
  }
}

/** Runs `tasks` and logs their errors. A task that exceeds the timeout continues in the background. */
export async function runTasksAfterCommit(tasks, logger) {
  for (const task of tasks) {
    await Promise.race([
      runTask(task, logger),
      setTimeout(TASK_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  }
}
