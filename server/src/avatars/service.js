import sharp from 'sharp';
import { createFieldProblem, createNotFoundProblem } from '../http/problems.js';
import { FILE_FIELD } from '../http/uploads.js';
import { findAvatar, upsertAvatar } from './queries.js';

const AVATAR_SIZE = 512;
const MAX_INPUT_PIXELS = 120_000_000;
/** Replaces transparency, which JPEG lacks. */
const BACKGROUND_COLOR = '#F7F0E5';

const IMAGE_HEADERS = {
  'Cache-Control': 'private, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

// Uploads reach only the decoders of photo formats, and not those of SVG or TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadNsgifBuffer',
  ],
});

/** Returns a square JPEG. sharp omits the metadata of the input, such as its location. */
async function encodeAvatar(buffer) {
  try {
    return await sharp(buffer, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .resize(AVATAR_SIZE, AVATAR_SIZE)
      .flatten({ background: BACKGROUND_COLOR })
      .jpeg()
      .toBuffer();
  } catch {
    const message = `${FILE_FIELD} must be a JPEG, PNG, WebP or GIF image of at most ${MAX_INPUT_PIXELS} pixels`;
    throw createFieldProblem('invalid_image', FILE_FIELD, message);
  }
}

export async function replaceAvatar(db, user, file) {
  return upsertAvatar(db, user.id, await encodeAvatar(file.buffer));
}

export async function getAvatarResponse(db, avatarId) {
  const avatar = await findAvatar(db, avatarId);
  if (!avatar) {
    throw createNotFoundProblem('avatar', avatarId);
  }
  return { body: avatar.image, headers: IMAGE_HEADERS };
}
