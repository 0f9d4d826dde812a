import { createConcert } from '../../src/concerts/service.js';
import { findMatchingVenue } from '../../src/venues/queries.js';
import { findItemId } from './catalog.js';
import { createRandom } from './random.js';
import { readSeedFile } from './readSeedFile.js';
import { getPastTime } from './time.js';

const MAX_POSTING_DELAY_MINUTES = 20 * 60;

/** Returns the date of `event` and the later time at which `user` logged it. */
function getEventTimes({ yearsAgo = 0, daysAgo }, user) {
  const time = new Date(getPastTime(daysAgo).timestamp);
  time.setUTCFullYear(time.getUTCFullYear() - yearsAgo);
  const [attendedOn] = time.toISOString().split('T');
  const delayMinutes = createRandom(`${user.handle}:${daysAgo}`).getInteger(
    0,
    MAX_POSTING_DELAY_MINUTES,
  );
  time.setUTCMinutes(time.getUTCMinutes() + delayMinutes);
  return { attendedOn, updatedAt: time.toISOString() };
}

async function findVenueId(db, { venue: name, city }) {
  const venue = await findMatchingVenue(db, { name, city });
  if (!venue) {
    throw new Error(`starter venues have no "${name}" in "${city}"`);
  }
  return venue.id;
}

/** Creates the concerts of `user` from concerts.json. Requires the starter catalog and venues. */
export async function seedConcerts(db, user) {
  const events = await readSeedFile('concerts.json');
  for (const event of events.filter(
    ({ attendees }) => attendees[user.handle],
  )) {
    await createConcert(db, user, {
      type: event.type ?? 'concert',
      headlinerItemId:
        event.headliner &&
        (await findItemId(db, { kind: 'artist', title: event.headliner })),
      headlinerText: event.headlinerText,
      eventName: event.eventName,
      performers: event.performers,
      venueId: await findVenueId(db, event),
      utcOffsetMinutes: 0,
      ...getEventTimes(event, user),
      ...event.attendees[user.handle],
    });
  }
}
