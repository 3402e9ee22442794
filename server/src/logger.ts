import { destination, pino, type LevelWithSilent } from 'pino';

/** Keeps only these properties, because library errors carry request bodies and row values. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    message: error.message,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: LevelWithSilent) {
  // Buffering saves a system call per request. pino flushes the buffer when the process exits.
  const output = destination({ sync: false, minLength: 4096, periodicFlush: 100 });
  return pino({ level, serializers: { err: serializeError } }, output);
}
