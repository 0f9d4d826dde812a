import { VENUE_LIMIT } from '../http/accountLimits.js';
import { idParamsSchema } from '../http/schemas.js';
import { venueDetailSchema } from './detailSchema.js';
import {
  venueCreateSchema,
  venuePageSchema,
  venueSchema,
  venueSearchQuerySchema,
} from './schemas.js';
import { createVenue, getVenueDetail, searchVenues } from './service.js';

export const venueRoutes = [
  {
    method: 'get',
    path: '/venues',
    summary: 'Search venues by name and city',
    query: venueSearchQuerySchema,
    response: venuePageSchema,
    isTransactional: true,
    handler: ({ db, query }) => searchVenues(db, query),
  },
  {
    method: 'post',
    path: '/venues',
    summary: 'Create a venue, or return the venue that it matches',
    body: venueCreateSchema,
    response: venueSchema,
    status: 201,
    rateLimit: VENUE_LIMIT,
    handler: ({ db, user, body }) => createVenue(db, user, body),
  },
  {
    method: 'get',
    path: '/venues/:id',
    summary:
      "Get a venue with the friends' average and the user's average and concerts",
    params: idParamsSchema,
    response: venueDetailSchema,
    handler: ({ db, user, params }) => getVenueDetail(db, user, params.id),
  },
];
