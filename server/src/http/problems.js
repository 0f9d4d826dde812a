import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { userSummarySchema } from '../users/schemas.js';

/** The HTTP status of each error code. Codes are part of the API and do not change. */
const STATUS_BY_CODE = {
  malformed_request: 400,
  authentication_required: 401,
  invalid_code: 401,
  invalid_credentials: 401,
  account_suspended: 403,
  followers_only: 403,
  handle_required: 403,
  not_owner: 403,
  private_content: 403,
  reauthentication_failed: 403,
  not_found: 404,
  duplicate_entry: 409,
  duplicate_item: 409,
  handle_taken: 409,
  item_in_use: 409,
  unknown_cursor: 409,
  entry_deleted: 410,
  link_expired: 410,
  row_deleted: 410,
  payload_too_large: 413,
  too_many_columns: 413,
  too_many_rows: 413,
  empty_file: 422,
  invalid_backup: 422,
  malformed_csv: 422,
  missing_header: 422,
  not_utf8: 422,
  options_required: 422,
  spreadsheet_file: 422,
  unsupported_file: 422,
  unsupported_version: 422,
  zip_file: 422,
  common_password: 422,
  foreign_entry: 422,
  future_date: 422,
  ineligible_recipient: 422,
  invalid_image: 422,
  list_full: 422,
  unknown_reference: 422,
  validation_failed: 422,
  wrong_kind: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
};

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_CODE)),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })),
    existingId: z.uuid().optional().meta({
      description:
        'With `duplicate_entry`, the id of the entry that has the ref.',
    }),
    rowNumber: z.int().optional().meta({
      description: 'With `malformed_csv`, the row that cannot be read.',
    }),
    owner: userSummarySchema.optional(),
  })
  .meta({
    id: 'Problem',
    description: 'With `followers_only`, `owner` is the user to follow.',
  });

/** An error that is sent to the client as RFC 9457 problem details. */
export class Problem extends Error {
  constructor(
    code,
    detail,
    { errors = [], extensions = {}, headers = {}, cause } = {},
  ) {
    super(detail, { cause });
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.errors = errors;
    this.extensions = extensions;
    this.headers = headers;
  }

  toJSON() {
    return {
      title: STATUS_CODES[this.status],
      status: this.status,
      code: this.code,
      detail: this.message,
      errors: this.errors,
      ...this.extensions,
    };
  }
}

export function createFieldProblem(code, field, message) {
  return new Problem(code, message, { errors: [{ field, message }] });
}

export function createNotFoundProblem(resourceName, id) {
  return new Problem('not_found', `${resourceName} ${id} does not exist`);
}

export function createReferenceProblem(field, id) {
  const message = `${field} must refer to an existing row, received ${id}`;
  return createFieldProblem('unknown_reference', field, message);
}

export function createWrongKindProblem(field, expectedKind, actualKind) {
  const message = `${field} must refer to a row of kind ${expectedKind}, received kind ${actualKind}`;
  return createFieldProblem('wrong_kind', field, message);
}
