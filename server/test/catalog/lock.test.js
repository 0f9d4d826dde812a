import { setTimeout } from 'node:timers/promises';
import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { lockCatalog } from '../../src/catalog/bulkQueries.js';
import { buildAlbumFile, importFile } from '../imports/support.js';
import { createUser, server } from '../support/api.js';
import { createItem } from '../support/factories.js';

/** The time in which the requests reach the lock. */
const REQUEST_DELAY_MS = 500;

test.each([
  ['new items', user => createItem(user)],
  ['imports', user => importFile(user, buildAlbumFile(1))],
  ['account deletions', user => user.delete('/me').expect(204)],
])(
  'serves the feed while %s wait for the catalog lock',
  async (name, sendWrite) => {
    const users = await Promise.all(
      times(server.pool.options.max, () => createUser()),
    );
    const viewer = await createUser();
    let pendingWrites;

    const response = await server.db.runTransaction(async db => {
      await lockCatalog(db);
      pendingWrites = Promise.all(users.map(sendWrite));
      await setTimeout(REQUEST_DELAY_MS);
      return viewer.get('/feed');
    });
    await pendingWrites;

    expect(response.status).toBe(200);
  },
);
