import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { Route } from './route.ts';
import { problemSchema } from './schemas.ts';

function describeRoute(route: Route): RouteConfig {
  const { guard, body } = route;
  const { status, content } = route.response;
  return {
    operationId: route.operationId,
    method: route.method,
    path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: guard.description,
    security: guard.securityScheme ? [{ [guard.securityScheme]: [] }] : [],
    request: {
      params: route.params,
      query: route.query,
      body: body && { required: true, content: { [body.mediaType]: { schema: body.schema } } },
    },
    responses: {
      [status]: {
        description: 'Success',
        content: content && { [content.mediaType]: { schema: content.schema } },
      },
      default: {
        description: 'RFC 9457 problem details',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  for (const name of ['userToken', 'gatewayToken']) {
    registry.registerComponent('securitySchemes', name, { type: 'http', scheme: 'bearer' });
  }
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Plenum API', version: '1.0.0' },
  });
}
