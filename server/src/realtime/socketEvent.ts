import { z } from 'zod';
import type { AppContext } from '../context.js';
import { convertToApiError } from '../http/errorHandler.js';
import type { ErrorResponse } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import type { RealtimeSocket } from './types.js';

export type Acknowledgement = { ok: true } | ({ ok: false } & ErrorResponse);

type SocketEventDefinition<Payload> = {
  name: string;
  payload: z.ZodType<Payload>;
  handle: (call: {
    context: AppContext;
    socket: RealtimeSocket;
    payload: Payload;
  }) => Promise<void> | void;
};

type SocketEvent = {
  name: string;
  payload: z.ZodType;
  serve: (
    context: AppContext,
    socket: RealtimeSocket,
    payload: unknown,
  ) => Promise<Acknowledgement>;
};

/** Declares an event that clients emit. An error thrown by `handle` becomes its acknowledgement. */
export function defineSocketEvent<Payload>(
  definition: SocketEventDefinition<Payload>,
): SocketEvent {
  const inputSchema = z.object({ payload: definition.payload });
  return {
    ...definition,
    async serve(context, socket, payload) {
      try {
        await definition.handle({ context, socket, ...parseInput(inputSchema, { payload }) });
        return { ok: true };
      } catch (error) {
        const apiError = convertToApiError(error);
        if (apiError.status >= 500)
          context.logger.error(apiError, `Socket event ${definition.name} failed`);
        return { ok: false, ...apiError.toResponse() };
      }
    },
  };
}
