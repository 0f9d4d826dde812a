import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
} from '@asteasolutions/zod-to-openapi';
import { getSuccessStatus } from './createRouter.js';
import { problemSchema } from './problems.js';

function describeJsonContent(schema) {
  return schema && { content: { 'application/json': { schema } } };
}

function describeRoute(route) {
  return {
    method: route.method,
    path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: describeJsonContent(route.body),
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        ...describeJsonContent(route.response),
      },
      default: {
        description: 'Error',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', {
    type: 'http',
    scheme: 'bearer',
  });
  routes.forEach(route => registry.registerPath(describeRoute(route)));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Earmark API', version: '1.0.0' },
  });
}
