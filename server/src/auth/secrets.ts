import { hash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** SHA-256, for values that are looked up by their hash. Passwords use `hashPassword`. */
export function hashSecret(secret: string) {
  return hash('sha256', secret, 'base64url');
}
