import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const taskId = 'fetch';

function scheduleFetch(task) {
  createBackgroundFetch().scheduleFetch(task);
  const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  return ({ timeout }) => (timeout ? onTimeout(taskId) : onEvent(taskId));
}

function registerHeadlessTask(task) {
  createBackgroundFetch().registerHeadlessTask(task);
  const [onEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return ({ timeout }) => onEvent({ taskId, timeout });
}

afterEach(() => jest.clearAllMocks());

describe.each([
  ['a background fetch', scheduleFetch],
  ['an Android headless task', registerHeadlessTask],
])('%s', (_name, registerTask) => {
  test('runs the task', async () => {
    const task = jest.fn().mockResolvedValue();

    await registerTask(task)({ timeout: false });

    expect(task).toHaveBeenCalledTimes(1);
  });

  test('finishes when the task fails', async () => {
    const task = jest.fn().mockRejectedValue(new Error('request failed'));

    await registerTask(task)({ timeout: false });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(taskId);
  });

  test('finishes immediately on a timeout', () => {
    registerTask(() => new Promise(() => {}))({ timeout: true });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(taskId);
  });
});
