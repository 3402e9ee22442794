import express, { type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { AppContext } from './context.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { serializeError } from './logger.js';
import { routes } from './routes.js';

export function createApp(context: AppContext, middleware: RequestHandler[] = []) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);

  app.use(
    pinoHttp({
      logger: context.logger,
      customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
      wrapSerializers: false,
      // Headers and query strings hold session and magic-link tokens, so neither is logged.
      serializers: {
        req: (request: Request) => ({ method: request.method, path: request.path }),
        res: (response: Response) => ({ statusCode: response.statusCode }),
        err: serializeError,
      },
    }),
    // No route uses cookies, so embedding a response in another origin reveals nothing.
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    ...middleware,
  );

  for (const route of routes) {
    app[route.method](route.path, (request, response) =>
      route.serve({ context, request, response }),
    );
  }

  app.use(handleUnknownRoute, handleError);
  return app;
}
