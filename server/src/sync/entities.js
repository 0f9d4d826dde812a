import { findBookmarksByIds } from '../bookmarks/queries.js';
import { bookmarkSchema } from '../bookmarks/schemas.js';
import { findItemsByIds } from '../catalog/queries.js';
import { catalogItemSchema } from '../catalog/schemas.js';
import { findConcertsByIds } from '../concerts/queries.js';
import { concertSchema } from '../concerts/schemas.js';
import { findListsByIds } from '../lists/queries.js';
import { listSchema } from '../lists/schemas.js';
import { findLogsByIds } from '../logs/queries.js';
import { logSchema } from '../logs/schemas.js';
import { findVenuesByIds } from '../venues/queries.js';
import { venueSchema } from '../venues/schemas.js';

/** The entities that GET /sync returns. `findRows(db, ids, userId)` omits deleted rows. */
export const syncEntities = {
  logs: { schema: logSchema, findRows: findLogsByIds },
  concerts: { schema: concertSchema, findRows: findConcertsByIds },
  lists: { schema: listSchema, findRows: findListsByIds },
  bookmarks: { schema: bookmarkSchema, findRows: findBookmarksByIds },
  items: { schema: catalogItemSchema, findRows: findItemsByIds },
  venues: { schema: venueSchema, findRows: findVenuesByIds },
};
