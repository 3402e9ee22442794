import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { api, db, sentEmails } from './server.js';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function parseMagicEmail(text: string) {
  const link = new URL(text.match(/https:\S+/)![0]);
  return { link, token: link.searchParams.get('token')!, code: text.match(/: (\d{6})$/m)![1]! };
}

export async function requestMagicEmail(email = generateEmail(), purpose?: string) {
  await api.post('/auth/magic').send({ email, purpose }).expect(202);
  const message = sentEmails.at(-1)!;
  return { email, message, ...parseMagicEmail(message.text) };
}

export function verifyProof(proof: object, client = api) {
  return client.post('/auth/magic/verify').send(proof);
}

/** Requests a link for `email`, verifies it and returns the response body. */
export async function signInByLink(email: string, client = api) {
  const { token } = await requestMagicEmail(email);
  const response = await verifyProof({ token }, client).expect(200);
  return response.body;
}

export async function expireMagicTokens(email: string) {
  await db
    .updateTable('magicTokens')
    .set({ expiresAt: sql`now() - interval '1 second'` })
    .where('email', '=', email)
    .execute();
}

export function listMagicTokens(email: string) {
  return db.selectFrom('magicTokens').selectAll().where('email', '=', email).execute();
}
