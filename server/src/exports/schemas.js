import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/schemas.js';

export const exportLinksSchema = z
  .object({
    csvUrl: z.string().meta({ description: 'A zip archive of CSV files.' }),
    jsonUrl: z
      .string()
      .meta({ description: 'The file that POST /imports restores.' }),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'ExportLinks' });

export const downloadParamsSchema = z.object({
  format: z.enum(['csv', 'json']),
});

export const downloadQuerySchema = z.object({
  userId: idSchema,
  expiresAt: timestampSchema,
  signature: z.hash('sha256'),
});
