import { api } from './server.js';

export const TEST_PASSWORD = 'correct horse battery';

export function signUp(email: string, password = TEST_PASSWORD) {
  return api.post('/auth/signup').send({ email, password });
}

export function logIn(email: string, password = TEST_PASSWORD) {
  return api.post('/auth/login').send({ email, password });
}
