import { stringify as stringifyCsv } from 'csv-stringify/sync';
import { castArray } from 'lodash-es';
import { FILE_FIELD } from '../../../src/http/uploads.js';

const ENCODED_LONE_SURROGATE = '%ED%A0%80';
/** Node resets the connection of a request whose URL and headers exceed 16 kB. */
const MAX_URL_VALUE_LENGTH = 500;

function convertToText(value) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

function encodeUrlValue(value) {
  const text = [...convertToText(value)]
    .slice(0, MAX_URL_VALUE_LENGTH)
    .join('');
  return text.isWellFormed()
    ? encodeURIComponent(text)
    : ENCODED_LONE_SURROGATE;
}

function encodePath(route, { params, query = {} }) {
  const path = route.path.replaceAll(/:(\w+)/g, (_, name) =>
    encodeUrlValue(params[name]),
  );
  const pairs = Object.entries(query).flatMap(([name, values = []]) =>
    castArray(values).map(value => `${name}=${encodeUrlValue(value)}`),
  );
  return `${path}?${pairs.join('&')}`;
}

/** `content` is a Buffer, an array of CSV rows, or a JSON value. */
function encodeFileContent(content) {
  if (Array.isArray(content)) {
    return stringifyCsv(content.map(row => castArray(row).map(convertToText)));
  }
  return Buffer.isBuffer(content) ? content : convertToText(content);
}

function encodeForm({ body = {}, file }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) {
    form.append(name, convertToText(value));
  }
  const blob = new Blob([encodeFileContent(file.content)]);
  form.append(FILE_FIELD, blob, convertToText(file.name));
  return form;
}

/** Returns the `path` and the `fetch` options of a request. */
export function encodeRequest(route, inputs, headers) {
  const request = {
    method: route.method.toUpperCase(),
    path: encodePath(route, inputs),
  };
  if (route.upload) {
    return { ...request, headers, body: encodeForm(inputs) };
  }
  return {
    ...request,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(inputs.body),
  };
}
