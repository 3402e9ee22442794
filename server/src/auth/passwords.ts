import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode accented letters, so both functions normalise the password.

export function hashPassword(password: string) {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string) {
  return verify(passwordHash, password.normalize('NFKC'));
}
