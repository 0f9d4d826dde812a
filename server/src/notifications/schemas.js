import { z } from 'zod';
import { postTypeSchema } from '../activities/schemas.js';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../http/schemas.js';
import { relatedUserSchema } from '../users/schemas.js';

const MAX_DEVICE_TOKEN_LENGTH = 255;

const notificationSchema = z
  .object({
    id: idSchema,
    type: z.enum(['follow', 'list_share', 'like', 'comment', 'message']),
    title: z.string().describe('Such as "Maya liked your log".'),
    body: z.string(),
    actor: relatedUserSchema,
    subjectType: z.enum([...postTypeSchema.options, 'user']),
    subjectId: idSchema,
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({
    id: 'Notification',
    description:
      'A tap opens the subject. A `message` was sent without data; its actor and subject are the recipient.',
  });

const unreadCountSchema = z.int().describe('Counts every unread notification.');

export const notificationPageSchema = createPageSchema(notificationSchema)
  .extend({ unreadCount: unreadCountSchema })
  .meta({ id: 'NotificationPage' });

export const newNotificationsSchema = z
  .object({
    items: z.array(notificationSchema).describe('At most 20, newest first.'),
    nextCursor: z
      .string()
      .nullable()
      .describe(
        'The `cursor` of the next poll. Null when `items` is empty: keep the previous cursor.',
      ),
    unreadCount: unreadCountSchema,
  })
  .meta({ id: 'NewNotifications' });

export const markReadSchema = z
  .object({
    newestId: idSchema
      .optional()
      .describe('Marks this notification and the older ones. Defaults to all.'),
  })
  .meta({ id: 'NotificationsRead' });

export const deviceSchema = z
  .object({
    token: createTextSchema(MAX_DEVICE_TOKEN_LENGTH)
      .min(1)
      .describe('A random id of the installation.'),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'DeviceRegistration' });
