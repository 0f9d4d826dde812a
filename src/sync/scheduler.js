const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const JITTER_RATIO = 0.25;

/** Returns an exponential delay. `randomValue` (0 to 1) spreads the retries of many phones. */
export function getRetryDelayMs(failureCount, randomValue) {
  const delayMs = MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(
    delayMs * (1 + JITTER_RATIO * randomValue),
    MAX_RETRY_DELAY_MS,
  );
}

/**
 * Calls `runTask` on request, never concurrently, and again with backoff while it
 * rejects. Requests are ignored before `startScheduler` and after `stopScheduler`.
 */
export function createScheduler(runTask) {
  let isStarted = false;
  let isRunRequested = false;
  let activeLoop = null;
  let failureCount = 0;
  let retryTimer;

  async function runWhileRequested() {
    while (isStarted && isRunRequested) {
      isRunRequested = false;
      failureCount = await runTask().then(
        () => 0,
        () => failureCount + 1,
      );
    }
    activeLoop = null;
    if (isStarted && failureCount > 0) {
      retryTimer = setTimeout(
        requestRun,
        getRetryDelayMs(failureCount, Math.random()),
      );
    }
  }

  async function requestRun() {
    if (!isStarted) {
      return;
    }
    clearTimeout(retryTimer);
    isRunRequested = true;
    activeLoop ??= runWhileRequested();
    await activeLoop;
  }

  return {
    requestRun,
    startScheduler() {
      isStarted = true;
      return requestRun();
    },
    stopScheduler() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}
