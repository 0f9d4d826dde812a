import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { getSuccessStatus } from './createRouter.js';
import { problemSchema } from './problems.js';
import { FILE_FIELD } from './uploads.js';

const binarySchema = z.string().meta({ format: 'binary' });

function describeContent(contentType, schema) {
  return schema && { content: { [contentType]: { schema } } };
}

function describeRequestBody({ body, upload }) {
  if (!upload) {
    return describeContent('application/json', body);
  }
  const fileSchema = binarySchema.describe(`At most ${upload.maxBytes} bytes.`);
  return describeContent(
    'multipart/form-data',
    z.object({ [FILE_FIELD]: fileSchema, ...body?.shape }),
  );
}

function describeResponseBody({ contentType, response }) {
  return contentType
    ? describeContent(contentType, binarySchema)
    : describeContent('application/json', response);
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
      body: describeRequestBody(route),
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        ...describeResponseBody(route),
      },
      default: {
        description: 'Error',
        ...describeContent('application/problem+json', problemSchema),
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
