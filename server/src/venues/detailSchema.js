import { z } from 'zod';
import { concertSchema } from '../concerts/schemas.js';
import { friendsRatingFields } from '../ratings/schemas.js';
import { venueSchema } from './schemas.js';

// In schemas.js this would be an import cycle, because a Concert embeds a Venue.
export const venueDetailSchema = z
  .object({
    ...venueSchema.shape,
    ...friendsRatingFields,
    averageRating: z.number().nullable().meta({
      description: "The unrounded mean of the viewer's ratings of the venue.",
    }),
    concerts: z.array(concertSchema).meta({
      description: "The viewer's concerts at the venue, latest date first.",
    }),
  })
  .meta({ id: 'VenueDetail' });
