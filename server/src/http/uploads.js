import querystring from 'node:querystring';
import { promisify } from 'node:util';
import multer from 'multer';
import { createFieldProblem, Problem } from './problems.js';

export const FILE_FIELD = 'file';

const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 16 * 1024;
/** The allowance for boundaries, part headers and text fields in Content-Length. */
const MAX_OVERHEAD_BYTES = (MAX_FIELD_COUNT + 1) * MAX_FIELD_BYTES;

function createSizeProblem(maxBytes) {
  const detail = `${FILE_FIELD} must be at most ${maxBytes} bytes`;
  return new Problem('payload_too_large', detail);
}

function createMultipartProblem() {
  const detail = `request body must be multipart/form-data with one file in the field ${FILE_FIELD} and at most ${MAX_FIELD_COUNT} text fields of ${MAX_FIELD_BYTES} bytes`;
  return new Problem('malformed_request', detail);
}

/**
 * Reads a multipart body into memory and stores its text fields in `request.body`.
 * @returns {Promise<{ buffer: Buffer, originalname: string, mimetype: string }>}
 */
export async function readUpload(request, response, { maxBytes }) {
  if (Number(request.get('Content-Length')) > maxBytes + MAX_OVERHEAD_BYTES) {
    throw createSizeProblem(maxBytes);
  }
  const parseMultipart = multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: maxBytes,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
    },
  }).single(FILE_FIELD);
  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? createSizeProblem(maxBytes)
      : createMultipartProblem();
  }
  if (!request.file) {
    const message = `${FILE_FIELD} is required`;
    throw createFieldProblem('validation_failed', FILE_FIELD, message);
  }
  // React Native percent-encodes the name. `unescape` accepts a `%` that starts no escape.
  return {
    ...request.file,
    originalname: querystring.unescape(request.file.originalname),
  };
}
