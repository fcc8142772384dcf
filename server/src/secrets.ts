import { createHmac } from 'node:crypto';

/** Returns a keyed hash of `value`. Different values of `purpose` give unrelated hashes. */
export function hashSecret(secretKey: string, purpose: string, value: string): string {
  return createHmac('sha256', Buffer.from(secretKey, 'hex'))
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
