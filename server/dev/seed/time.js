const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the `timestamp` and `date` of `dayCount` days ago. */
export function getPastTime(dayCount) {
  const timestamp = new Date(Date.now() - dayCount * MS_PER_DAY).toISOString();
  return { timestamp, date: timestamp.split('T')[0] };
}
