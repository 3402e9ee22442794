import { describe, expect, it } from 'vitest';
import { expectError, expectFieldError } from '../support/assertions.js';
import { api } from '../support/server.js';

describe('request handling', () => {
  it('responds to an unknown route in the error format', async () => {
    expectError(await api.get('/unknown'), 404, 'not_found');
  });

  it('names a missing body', async () => {
    expectFieldError(await api.post('/auth/login'), 'body');
  });

  it('refuses malformed JSON without quoting it', async () => {
    const response = await api.post('/auth/login').type('json').send('{"password": secret');

    expectError(response, 400, 'invalid_input');
    expect(response.text).not.toContain('secret');
  });

  it('refuses a JSON body over 256 KB', async () => {
    const response = await api.post('/auth/login').send({ password: 'a'.repeat(256 * 1024) });

    expectError(response, 413, 'body_too_large');
  });
});
