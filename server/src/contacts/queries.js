import sql from 'sql-template-tag';
import {
  buildProfileCondition,
  buildRelatedUserColumns,
} from '../users/queries.js';
import { MAX_HASH_COUNT } from './schemas.js';

export function updatePhoneHmac(db, userId, phoneHmac) {
  return db.execute(sql`
    UPDATE users
    SET phone_hmac = ${phoneHmac}
    WHERE id = ${userId}
  `);
}

export function findUsersByPhoneHmacs(db, phoneHmacs, viewerId) {
  return db.getRows(sql`
    SELECT ${buildRelatedUserColumns(viewerId)}
    FROM users
    WHERE users.phone_hmac = ANY(${phoneHmacs})
      AND users.id <> ${viewerId}
      AND ${buildProfileCondition(viewerId)}
    ORDER BY users.handle
    LIMIT ${MAX_HASH_COUNT}
  `);
}
