import {
  isForeignKeyViolation,
  isTransientDatabaseError,
} from '../db/errors.js';
import { Problem } from './problems.js';

function convertToProblem(error) {
  if (error instanceof Problem) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    const detail = `request body must be at most ${error.limit} bytes`;
    return new Problem('payload_too_large', detail);
  }
  // The messages of Express and its body parser are not sent because they can quote the body.
  if (error.status >= 400 && error.status < 500) {
    const detail = 'request must have a valid URL and a UTF-8 JSON body';
    return new Problem('malformed_request', detail);
  }
  // Handlers check their references first, so the row was deleted after the check.
  if (isForeignKeyViolation(error)) {
    const detail = `a row that ${error.constraint} requires does not exist`;
    return new Problem('not_found', detail);
  }
  if (isTransientDatabaseError(error)) {
    return new Problem('database_unavailable', 'database is unavailable');
  }
  return new Problem('internal_error', 'unexpected server error');
}

export function rejectUnknownRoute(request) {
  throw new Problem(
    'not_found',
    `no route matches ${request.method} ${request.path}`,
  );
}

export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const problem = convertToProblem(error);
  if (problem.status >= 500) {
    // pino-http logs this property with the response.
    response.err = error.cause ?? error;
  }
  response
    .status(problem.status)
    .set(problem.headers)
    .type('application/problem+json')
    .json(problem);
}
