import { findLogsByIds } from '../logs/queries.js';
import { logSchema } from '../logs/schemas.js';

/** The entities that GET /sync returns. `findRows(db, ids)` omits deleted rows. */
export const syncEntities = {
  logs: { schema: logSchema, findRows: findLogsByIds },
};
