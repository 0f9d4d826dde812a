import noop from 'lodash/noop';
import BackgroundFetch from 'react-native-background-fetch';

const FETCH_CONFIG = {
  // In minutes. Neither platform accepts less.
  minimumFetchInterval: 15,
  // The other options apply only to Android.
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  startOnBoot: true,
  stopOnTerminate: false,
};

/** The system throttles an app that leaves a task unfinished, so a failed `task` also finishes. */
async function runTask(task, taskId) {
  await task().catch(noop);
  BackgroundFetch.finish(taskId);
}

export function createBackgroundFetch() {
  return {
    /** Runs `task` periodically in the background. Rejects when iOS has Background App Refresh off. */
    scheduleFetch: task =>
      BackgroundFetch.configure(
        FETCH_CONFIG,
        taskId => runTask(task, taskId),
        taskId => BackgroundFetch.finish(taskId),
      ),
    /** Runs `task` for a scheduled fetch after Android terminated the app. Call it while index.js loads. */
    registerHeadlessTask: task =>
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
      ),
  };
}
