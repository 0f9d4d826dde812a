import { createFieldProblem } from '../http/problems.js';

const MS_PER_MINUTE = 60_000;

/** Returns today as YYYY-MM-DD in the time zone that is `utcOffsetMinutes` east of UTC. */
export function getLocalDate(utcOffsetMinutes) {
  const localTime = new Date(Date.now() + utcOffsetMinutes * MS_PER_MINUTE);
  return localTime.toISOString().split('T')[0];
}

export function assertNotFuture(field, date, utcOffsetMinutes) {
  const today = getLocalDate(utcOffsetMinutes);
  if (date !== null && date > today) {
    const message = `${field} must not be in the future (after ${today}), received ${date}`;
    throw createFieldProblem('future_date', field, message);
  }
}
