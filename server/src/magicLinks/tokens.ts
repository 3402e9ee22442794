import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { isPast } from 'date-fns/isPast';
import { generateToken, hashSecret } from '../auth/secrets.js';
import type { Database } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { CODE_LENGTH, type MagicEmailRequest, type MagicProof } from './schemas.js';

export const TOKEN_LIFETIME_MINUTES = 15;

/** One row holds the link and the code of an e-mail, so using either one consumes both. */
export async function createMagicToken(db: Database, { email, purpose }: MagicEmailRequest) {
  const token = generateToken();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { id } = await db
    .insertInto('magicTokens')
    .values({
      email,
      purpose,
      tokenHash: hashSecret(token),
      codeHash: hashSecret(code),
      expiresAt: addMinutes(new Date(), TOKEN_LIFETIME_MINUTES),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token, code };
}

export async function deleteMagicToken(db: Database, id: string) {
  await db.deleteFrom('magicTokens').where('id', '=', id).execute();
}

// The row lock makes a concurrent verification wait and then see `usedAt`.
function selectMagicTokens(db: Database) {
  return db
    .selectFrom('magicTokens')
    .select(['id', 'email', 'purpose', 'expiresAt', 'usedAt'])
    .forUpdate();
}

/** Reports the state of a link without consuming it. */
export async function inspectLink(db: Database, token: string) {
  const magicToken = await selectMagicTokens(db)
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst();
  if (!magicToken) return { state: 'invalid' } as const;
  if (magicToken.usedAt) return { state: 'used' } as const;
  if (isPast(magicToken.expiresAt)) return { state: 'expired' } as const;
  return { state: 'valid', ...magicToken } as const;
}

export type InspectedLink = Awaited<ReturnType<typeof inspectLink>>;

export async function requireValidLink(db: Database, token: string) {
  const link = await inspectLink(db, token);
  if (link.state === 'valid') return link;
  throw new ApiError(401, `magic_link_${link.state}`, `token is ${link.state}`);
}

function requireValidCode(db: Database, email: string, code: string) {
  return selectMagicTokens(db)
    .where('email', '=', email)
    .where('codeHash', '=', hashSecret(code))
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', new Date())
    .executeTakeFirstOrThrow(
      () => new ApiError(401, 'magic_code_invalid', 'email and code match no valid token'),
    );
}

export async function consumeMagicToken(transaction: Database, proof: MagicProof) {
  const { id, email, purpose } =
    'token' in proof
      ? await requireValidLink(transaction, proof.token)
      : await requireValidCode(transaction, proof.email, proof.code);
  await transaction
    .updateTable('magicTokens')
    .set({ usedAt: new Date() })
    .where('id', '=', id)
    .execute();
  return { email, purpose };
}
