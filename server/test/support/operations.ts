import { createOpenApiDocument } from '../../src/http/openApi.js';
import { routes } from '../../src/routes.js';

/** Every operation of the OpenAPI document. */
export const operations = Object.entries(createOpenApiDocument(routes).paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      method,
      path,
      name: `${method.toUpperCase()} ${path}`,
      operationId: operation.operationId,
      access: operation['x-access'],
    })),
);
