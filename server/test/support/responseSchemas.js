import { expect } from 'vitest';
import { problemSchema } from '../../src/http/problems.js';
import { routes } from '../../src/routes.js';

function findRoute(method, url) {
  const { pathname } = new URL(url);
  return routes.find(
    route =>
      route.method === method.toLowerCase() &&
      new RegExp(`^${route.path.replaceAll(/:\w+/g, '[^/]+')}$`).test(pathname),
  );
}

/** Asserts that a JSON response has exactly the fields that its route declares. */
export function expectDeclaredSchema(response) {
  if (!response.type.endsWith('json')) {
    return;
  }
  const { method, url } = response.request;
  const schema = response.ok ? findRoute(method, url).response : problemSchema;
  // parse removes undeclared fields, so a leaked field fails the comparison.
  expect(response.body).toEqual(schema.parse(response.body));
}
