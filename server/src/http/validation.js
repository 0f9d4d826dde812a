import { truncate } from 'lodash-es';
import { Problem } from './problems.js';

const SECRET_FIELD = /password|code|token|hash/i;
const MAX_REPORTED_ISSUES = 20;
const MAX_REPORTED_VALUE_LENGTH = 60;
const SIZE_UNITS = { string: 'characters', array: 'elements' };

function describeBound(comparison, limit, origin) {
  return origin in SIZE_UNITS
    ? `must have ${comparison} ${limit} ${SIZE_UNITS[origin]}`
    : `must be ${comparison} ${limit}`;
}

/** Returns the requirement that `issue` violates, for checks that declare no message. */
function describeRequirement(issue) {
  switch (issue.code) {
    case 'invalid_type':
      return `must be of type ${issue.expected}`;
    case 'invalid_format':
      return issue.format === 'regex'
        ? `must match ${issue.pattern}`
        : `must be a valid ${issue.format}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'too_big':
      return describeBound('at most', issue.maximum, issue.origin);
    case 'too_small':
      return describeBound('at least', issue.minimum, issue.origin);
    default:
      return 'is invalid';
  }
}

function formatIssue({ path, message, input }, location) {
  const field = path.join('.') || location;
  if (input === undefined) {
    return { field, message: `${field} is required` };
  }
  // An object is not reported because it can contain a secret field.
  if (SECRET_FIELD.test(field) || input instanceof Object) {
    return { field, message: `${field} ${message}` };
  }
  const value = truncate(JSON.stringify(input), {
    length: MAX_REPORTED_VALUE_LENGTH,
  });
  return { field, message: `${field} ${message}, received ${value}` };
}

/** Returns `input` as parsed by `schema`, or throws a `validation_failed` problem. */
export function parseInput(schema, input, location) {
  const result = schema.safeParse(input, {
    error: describeRequirement,
    reportInput: true,
  });
  if (result.success) {
    return result.data;
  }
  const errors = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue => formatIssue(issue, location));
  const detail = errors.map(error => error.message).join('; ');
  throw new Problem('validation_failed', detail, { errors });
}
