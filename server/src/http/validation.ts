import type { z } from 'zod';
import { InvalidInputError } from './errors.js';

const MAX_REPORTED_ISSUES = 50;

/**
 * Validates an object whose keys name input sources, such as `query` and `body`.
 * A reported path omits its source: `body.caption` becomes `caption`.
 */
export function parseInput<Schema extends z.ZodType>(schema: Schema, sources: object) {
  const result = schema.safeParse(sources);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const fieldPath = path.length > 1 ? path.slice(1) : path;
    fields[fieldPath.join('.')] ??= message;
  }
  throw new InvalidInputError(fields);
}
