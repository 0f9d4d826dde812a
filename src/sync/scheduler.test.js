import fc from 'fast-check';
import { createScheduler, getRetryDelayMs } from './scheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('doubles the delay with each failure', () => {
  expect(
    [1, 2, 3].map(failureCount => getRetryDelayMs(failureCount, 0)),
  ).toEqual([1000, 2000, 4000]);
});

test('keeps the delay between 1 and 60 seconds', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 5000 }),
    fc.double({ min: 0, max: 1, noNaN: true }),
    (failureCount, randomValue) => {
      const delayMs = getRetryDelayMs(failureCount, randomValue);
      expect(delayMs).toBeGreaterThanOrEqual(1000);
      expect(delayMs).toBeLessThanOrEqual(60_000);
    },
  );

  fc.assert(property, { seed: 1 });
});

test('retries a failed task until it succeeds', async () => {
  const runTask = jest
    .fn()
    .mockRejectedValueOnce()
    .mockRejectedValueOnce()
    .mockResolvedValue();

  await createScheduler(runTask).startScheduler();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(3);
});

test('merges the requests made during a run into one more run', async () => {
  const runTask = jest.fn().mockResolvedValue();
  const scheduler = createScheduler(runTask);

  await Promise.all([
    scheduler.startScheduler(),
    scheduler.requestRun(),
    scheduler.requestRun(),
  ]);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('does not retry after it is stopped', async () => {
  const runTask = jest.fn().mockRejectedValue();
  const scheduler = createScheduler(runTask);
  await scheduler.startScheduler();

  scheduler.stopScheduler();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runTask).toHaveBeenCalledTimes(1);
});
