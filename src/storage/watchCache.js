const CACHE_WRITE_DELAY_MS = 3000;

/**
 * Calls `writeCache`, debounced, whenever the result of `selectValue` changes.
 * lodash's debounce is unsuitable: its `flush` leaves a timer that `cancel` cannot clear.
 */
export function watchCache(store, selectValue, writeCache) {
  let previousValue = selectValue(store.getState());
  let writeTimer = null;

  function flushWrite() {
    if (writeTimer !== null) {
      clearTimeout(writeTimer);
      writeTimer = null;
      writeCache();
    }
  }

  const stopWatching = store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      clearTimeout(writeTimer);
      writeTimer = setTimeout(flushWrite, CACHE_WRITE_DELAY_MS);
    }
  });

  return { flushWrite, stopWatching };
}
