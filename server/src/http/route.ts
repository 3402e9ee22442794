import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Viewer } from '../auth/sessions.js';
import type { AppContext } from '../context.js';
import { authenticateToken, parseBearerToken, type AccessLevel } from './authentication.js';
import { jsonBodyParser, type BodyParser } from './bodyParsers.js';
import { parseInput } from './validation.js';

type InputSchemas = {
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
};

type RouteDescription<Input extends InputSchemas, Output extends z.ZodType> = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  input: Input;
  /** Defaults to JSON. */
  bodyParser?: BodyParser;
  /** Schema of the JSON response. Properties that it does not declare are removed. */
  output?: Output;
  /** Media types of a response that is not JSON. The handler sends such a response itself. */
  outputMediaTypes?: string[];
  /** Defaults to 200, or to 204 for a route without output. */
  status?: number;
};

type Exchange = { context: AppContext; request: Request; response: Response };

type RouteDefinition<
  Input extends InputSchemas,
  Output extends z.ZodType,
  Identity,
> = RouteDescription<Input, Output> & {
  handle: (
    call: z.output<z.ZodObject<Input>> & Exchange & Identity,
  ) => Promise<NoInfer<z.input<Output>>> | NoInfer<z.input<Output>>;
};

export type Route = RouteDescription<InputSchemas, z.ZodType> & {
  access: AccessLevel | 'public';
  bodyParser: BodyParser;
  status: number;
  serve: (exchange: Exchange) => Promise<void>;
};

function createRoute<Input extends InputSchemas, Output extends z.ZodType, Identity>(
  definition: RouteDefinition<Input, Output, Identity>,
  access: Route['access'],
  identifyCaller: (exchange: Exchange) => Promise<Identity>,
): Route {
  const { input, output, outputMediaTypes, bodyParser = jsonBodyParser } = definition;
  const status = definition.status ?? (output || outputMediaTypes ? 200 : 204);
  const inputSchema: z.ZodObject<Input> = z.object(input);

  async function handleExchange(exchange: Exchange) {
    const { request, response } = exchange;
    const identity = await identifyCaller(exchange);
    const parsedInput = parseInput(inputSchema, {
      params: request.params,
      query: input.query && request.query,
      headers: request.headers,
      body: input.body && (await bodyParser.parse(request, response)),
    });

    const result = await definition.handle({ ...parsedInput, ...exchange, ...identity });

    if (output) response.status(status).json(output.parse(result));
    else if (!outputMediaTypes) response.status(status).end();
  }

  const serve = (exchange: Exchange) =>
    handleExchange(exchange).finally(() => bodyParser.release?.(exchange.request));
  return { ...definition, access, bodyParser, status, serve };
}

/** Declares a route that needs a session. `access` defaults to `completeProfile`. */
export function defineRoute<Input extends InputSchemas, Output extends z.ZodType = z.ZodVoid>(
  definition: RouteDefinition<Input, Output, { viewer: Viewer }> & { access?: AccessLevel },
) {
  const { access = 'completeProfile' } = definition;
  return createRoute(definition, access, async ({ context, request }) => {
    const token = parseBearerToken(request.headers.authorization);
    return { viewer: await authenticateToken(context, token, access) };
  });
}

export function definePublicRoute<Input extends InputSchemas, Output extends z.ZodType = z.ZodVoid>(
  definition: RouteDefinition<Input, Output, object>,
) {
  return createRoute(definition, 'public', () => Promise.resolve({}));
}
