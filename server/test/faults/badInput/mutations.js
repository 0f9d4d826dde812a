import { clone, isPlainObject, sortBy, times, uniq } from 'lodash-es';
import { generateValue } from './values.js';

const MALFORMED_BODIES = [
  ...['', '{', 'null', '"text"', '{"rating":1e999}', Buffer.from([0xff, 0])],
  `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
  JSON.stringify({ text: 'a'.repeat(1_000_000) }),
];

const MALFORMED_HEADERS = [
  { Authorization: 'Bearer ÿ' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'unknown' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Type': 'application/json; charset=' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=absent' },
  { 'Content-Type': 'text/plain' },
  { 'X-Forwarded-For': 'ÿ'.repeat(1000) },
];

/** Returns the path of every descendant of `value`. */
function listPaths(value) {
  if (!isPlainObject(value) && !Array.isArray(value)) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

function replaceAtPath(value, [key, ...path], getReplacement) {
  if (key === undefined) {
    return getReplacement(value);
  }
  const child = replaceAtPath(value[key], path, getReplacement);
  return Object.assign(clone(value), { [key]: child });
}

function corruptBytes({ getInteger, pickElement }, bytes) {
  const index = getInteger(0, bytes.length - 1);
  return pickElement([
    bytes.subarray(0, index),
    Buffer.from(bytes.with(index, getInteger(0, 255))),
  ]);
}

export function findIds(value) {
  return uniq(JSON.stringify(value).match(/\w{8}-[\da-f-]{27}/g));
}

/** Returns `inputs` with one or two values replaced. */
export function mutateInputs(random, inputs, otherIds) {
  const paths = listPaths(inputs).filter(path => path.length > 1);
  if (paths.length === 0) {
    return inputs;
  }
  const ids = [...findIds(inputs), ...otherIds];
  const mutateValue = value =>
    Buffer.isBuffer(value)
      ? corruptBytes(random, value)
      : generateValue(random, value, ids);
  const pathCount = random.pickElement([1, 1, 2]);
  const selectedPaths = times(pathCount, () => random.pickElement(paths));
  // Replacing a parent first would invalidate the path of its child.
  return sortBy(selectedPaths, path => -path.length).reduce(
    (mutated, path) => replaceAtPath(mutated, path, mutateValue),
    inputs,
  );
}

/** Returns an encoded `request` with a malformed header, URL or body. */
export function mutateEncoding({ pickElement }, request) {
  const changes = [
    { headers: { ...request.headers, ...pickElement(MALFORMED_HEADERS) } },
    { path: request.path.replace('?', pickElement(['%?', '?%E0=%&'])) },
  ];
  if (request.method !== 'GET') {
    changes.push({ body: pickElement(MALFORMED_BODIES) });
  }
  return { ...request, ...pickElement(changes) };
}
