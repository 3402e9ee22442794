import { createOpenApiDocument } from '../../src/http/openApi.js';
import { routes } from '../../src/routes.js';

export const openApiDocument = createOpenApiDocument(routes);

/** Every operation of the OpenAPI document. */
export const operations = Object.entries(openApiDocument.paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method,
      path,
      name: `${method.toUpperCase()} ${path}`,
      access: operation['x-access'],
    })),
);
