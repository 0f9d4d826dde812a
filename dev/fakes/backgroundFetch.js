export function createFakeBackgroundFetch() {
  let scheduledTask = null;
  return {
    async scheduleFetch(task) {
      scheduledTask = task;
    },
    runScheduledTask: () => scheduledTask(),
  };
}
