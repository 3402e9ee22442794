import type { Response } from 'supertest';
import { expect } from 'vitest';
import type { ErrorCode } from '../../src/http/errors.js';

export function expectError(response: Response, status: number, code: ErrorCode) {
  expect({ status: response.status, code: response.body.error?.code }).toEqual({ status, code });
}

export function expectFieldError(response: Response, fieldPath: string, text = expect.any(String)) {
  expectError(response, 400, 'invalid_input');
  expect(response.body.error.fields).toEqual({ [fieldPath]: text });
}
