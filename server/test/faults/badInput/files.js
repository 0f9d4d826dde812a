import { once } from 'lodash-es';
import { createUser } from '../../support/api.js';
import {
  createBookmark,
  createComment,
  createConcert,
  createEntry,
  createList,
  createLog,
} from '../../support/factories.js';

const SPREADSHEETS = [
  {
    options: { kind: 'album', ratingScale: 10, utcOffsetMinutes: 60 },
    content: [
      ['Title', 'Artist', 'Year', 'Date', 'Rating', 'Review'],
      ['Blue', 'Joni Mitchell', '1971', '2024-06-14', '9', 'Timeless'],
      ['Post', 'Björk', '1995', '2024-06-15', '8', 'Restless'],
    ],
  },
  {
    options: { kind: 'concert', ratingScale: 10, defaultCity: 'Leeds' },
    content: [
      ['Date', 'Artist', 'Venue', 'City', 'Rating', 'Notes'],
      ['2024-06-14', 'Big Thief / Low', 'Brudenell', 'Leeds', '9', 'Loud'],
      ['2024-06-15', 'Björk', 'Olympia', 'Paris', '8', 'Front row'],
    ],
  },
];

async function requestExportUrl(user) {
  const { body } = await user.post('/exports');
  return new URL(body.jsonUrl);
}

export async function buildExportInputs({ user }) {
  const { searchParams } = await requestExportUrl(user);
  return { format: 'json', ...Object.fromEntries(searchParams) };
}

/** Returns the JSON export of an account that has a row of each type. */
export const getSampleExport = once(async () => {
  const user = await createUser();
  const log = await createLog(user, { rating: 8, review: 'Timeless' });
  await createComment(user, `/logs/${log.id}`);
  await createConcert(user, { performers: ['Low'], notes: 'Loud' });
  await createBookmark(user);
  for (const kind of ['album', 'concert', 'venue']) {
    await createEntry(user, await createList(user, { kind }), { note: 'Top' });
  }
  const response = await fetch(await requestExportUrl(user));
  return response.json();
});

export async function buildImportInputs({ random }) {
  const { options, content } = random.pickElement(SPREADSHEETS);
  return random.pickElement([
    { options, file: { name: 'history.csv', content } },
    {
      options: {},
      file: { name: 'earmark.json', content: await getSampleExport() },
    },
  ]);
}

export async function createImport(user) {
  const content = Buffer.from('Title,Artist\nBlue,Joni Mitchell');
  const response = await user
    .post('/imports')
    .field('options', JSON.stringify({ kind: 'album' }))
    .attach('file', content, 'history.csv')
    .expect(201);
  return response.body;
}
