import openApiDocument from '../../server/openapi.json';
import type { OperationId } from '../../src/types/api';

type RouteMatch = { operationId: OperationId; params: Record<string, string> };
type PathItem = Record<string, { operationId: string }>;

const paths: Record<string, PathItem> = openApiDocument.paths;

// Literal paths go first, so that /devices/{id} does not capture /devices/lookup.
const ROUTES = Object.entries(paths)
  .sort(([a], [b]) => a.split('{').length - b.split('{').length)
  .map(([template, pathItem]) => ({
    pathItem,
    pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
  }));

/** Finds the operation of `server/openapi.json` that a request addresses. */
export function matchRoute(method: string, path: string): RouteMatch {
  for (const { pathItem, pattern } of ROUTES) {
    const match = pattern.exec(path);
    const operation = pathItem[method];
    if (!match || !operation) continue;

    const entries = Object.entries(match.groups ?? {});
    const params = Object.fromEntries(
      entries.map(([name, value]) => [name, decodeURIComponent(value)]),
    );
    // OperationId is generated from the same document.
    return { operationId: operation.operationId as OperationId, params };
  }
  throw new Error(`openapi.json has no route ${method} ${path}`);
}
