import sql from 'sql-template-tag';
import { updateUser, upsertUser } from '../../src/account/queries.js';
import { hashPassword } from '../../src/auth/passwords.js';
import { updatePasswordHash } from '../../src/auth/queries.js';
import { createDatabase } from '../../src/db/database.js';
import { importVenueFile } from '../../src/venues/importVenueFile.js';
import { importStarterCatalog } from './catalog.js';
import { readSeedFile } from './readSeedFile.js';
import { seedConcerts } from './seedConcerts.js';
import { seedLists } from './seedLists.js';
import { seedLogs } from './seedLogs.js';
import { seedSocial } from './seedSocial.js';

const PASSWORD = 'needle in the groove';

async function seedUser(db, { email, handle, displayName }) {
  const userId = await upsertUser(db, email);
  await updatePasswordHash(db, userId, await hashPassword(PASSWORD));
  return updateUser(db, userId, { handle, displayName });
}

/** Loads the starter data and the test accounts, unless the database already has a user. */
export async function seedDatabase(pool) {
  const database = createDatabase(pool);
  if (await database.getRow(sql`SELECT id FROM users LIMIT 1`)) {
    return;
  }
  await importStarterCatalog(pool);
  await importVenueFile(database);
  await database.runTransaction(async db => {
    const users = [];
    for (const account of await readSeedFile('accounts.json')) {
      const user = await seedUser(db, account);
      await seedLogs(db, user, account);
      await seedConcerts(db, user);
      await seedLists(db, user);
      users.push(user);
    }
    await seedSocial(db, users);
  });
}
