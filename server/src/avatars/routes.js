import { accountSchema } from '../account/schemas.js';
import { AVATAR_LIMIT } from '../http/accountLimits.js';
import { idParamsSchema } from '../http/schemas.js';
import { deleteAvatar } from './queries.js';
import { getAvatarResponse, replaceAvatar } from './service.js';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export const avatarRoutes = [
  {
    method: 'put',
    path: '/me/avatar',
    summary: 'Replace the avatar with a JPEG, PNG, WebP or GIF image',
    upload: { maxBytes: MAX_UPLOAD_BYTES },
    response: accountSchema,
    rateLimit: AVATAR_LIMIT,
    // A transaction would hold a connection while the image is encoded.
    isTransactional: false,
    handler: ({ db, user, file }) => replaceAvatar(db, user, file),
  },
  {
    method: 'delete',
    path: '/me/avatar',
    summary: 'Remove the avatar',
    response: accountSchema,
    handler: ({ db, user }) => deleteAvatar(db, user.id),
  },
  {
    method: 'get',
    path: '/avatars/:id',
    summary: 'Get the image that an `avatarUrl` refers to',
    access: 'public',
    params: idParamsSchema,
    contentType: 'image/jpeg',
    handler: ({ db, params }) => getAvatarResponse(db, params.id),
  },
];
