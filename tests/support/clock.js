/** Wednesday 6 January 2027. It is in the past, because the API refuses future dates. */
const START_TIME = Date.parse('2027-01-06T12:00:00Z');

/** Makes `Date.now` run from START_TIME, so that no screen depends on the date of the test run. */
export function startTestClock() {
  const getSystemTime = Date.now;
  const offsetMs = START_TIME - getSystemTime();
  Date.now = () => getSystemTime() + offsetMs;
}
