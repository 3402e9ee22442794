import openApiDocument from '../../server/openapi.json';
import { routeHandlers } from './routes';

it('has exactly the routes of the OpenAPI document', () => {
  const expectedRoutes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(routeHandlers).sort()).toEqual(expectedRoutes.sort());
});
