import openApiDocument from '../../openapi.json' with { type: 'json' };

/** Every operation of openapi.json, with its `method` and `path` template. */
export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    parameters: [],
    ...operation,
    method,
    path,
  })),
);

export function resolveSchema(schema) {
  const reference = schema.$ref ?? schema.allOf?.[0].$ref;
  return reference
    ? resolveSchema(openApiDocument.components.schemas[reference.split('/').at(-1)])
    : schema;
}

export function fillPathTemplate(template, getValue) {
  return template.replaceAll(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(String(getValue(name)).toWellFormed()),
  );
}

export function requiresGatewayToken(operation) {
  return operation.security.some((requirement) => 'gatewayToken' in requirement);
}
