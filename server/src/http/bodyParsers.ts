import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from './errors.js';

export type BodyParser = {
  mediaType: string;
  parse: (request: Request, response: Response) => Promise<unknown>;
  /** Frees what `parse` allocated. Runs after the handler, whether or not it succeeded. */
  release?: (request: Request) => Promise<void>;
};

const MAX_JSON_BYTES = 256 * 1024;
const readJsonBody = promisify(express.json({ limit: MAX_JSON_BYTES }));

export const jsonBodyParser: BodyParser = {
  mediaType: 'application/json',
  async parse(request, response): Promise<unknown> {
    try {
      await readJsonBody(request, response);
      return request.body;
    } catch (error) {
      // The parser's error quotes the body, which can hold a password, so it is not passed on.
      if (error instanceof Error && error.name === 'PayloadTooLargeError') {
        throw new ApiError(413, 'body_too_large', `body must be at most ${MAX_JSON_BYTES} bytes`);
      }
      throw new ApiError(400, 'invalid_input', 'body must be a JSON object in UTF-8');
    }
  },
};
