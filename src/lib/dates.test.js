import {
  formatElapsedTime,
  formatRelativeDate,
  getToday,
  getUtcOffsetMinutes,
  isFutureDate,
} from './dates';

function setLocalTime(timeZone, timestamp) {
  global.setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(timestamp) });
}

afterEach(() => jest.useRealTimers());

test('today is 31 December in Chicago at 21:30 on that day', () => {
  setLocalTime('America/Chicago', '2026-12-31T21:30:00-06:00');

  expect(getToday()).toBe('2026-12-31');
});

describe('in Auckland at 09:00 on 13 March', () => {
  beforeEach(() =>
    setLocalTime('Pacific/Auckland', '2026-03-13T09:00:00+13:00'),
  );

  test.each([
    ['2026-03-13', false],
    ['2026-03-14', true],
  ])('isFutureDate(%s) is %s', (date, expected) => {
    expect(isFutureDate(date)).toBe(expected);
  });

  test('the UTC offset is positive', () => {
    expect(getUtcOffsetMinutes()).toBe(780);
  });
});

describe('in Los Angeles on 20 June 2026', () => {
  beforeEach(() =>
    setLocalTime('America/Los_Angeles', '2026-06-20T12:00:00-07:00'),
  );

  test.each([
    ['2026-06-20', 'Today'],
    ['2026-06-19', 'Yesterday'],
    ['2026-06-14', '14 Jun'],
    ['2025-06-14', '14 Jun 2025'],
    [null, 'No date'],
  ])('formatRelativeDate(%s) is "%s"', (date, expected) => {
    expect(formatRelativeDate(date)).toBe(expected);
  });

  test.each([
    ['2026-06-20T19:05:00Z', 'now'],
    ['2026-06-20T18:48:00Z', '12m'],
    ['2026-06-20T16:30:00Z', '2h'],
    ['2026-06-17T12:00:00Z', '3d'],
    ['2026-06-02T03:00:00Z', '1 Jun'],
  ])('formatElapsedTime(%s) is "%s"', (timestamp, expected) => {
    expect(formatElapsedTime(timestamp)).toBe(expected);
  });
});
