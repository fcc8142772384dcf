import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { hashSecret } from './secrets';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function deriveKey(secretKey: string): Buffer {
  return Buffer.from(hashSecret(secretKey, 'encryption', ALGORITHM), 'base64url');
}

/** Returns the initialization vector, the ciphertext and the authentication tag as one base64url string. */
export function encryptSecret(secretKey: string, text: string): string {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey), iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64url');
}

/** Throws if `encryptedText` was altered, or was encrypted with another `secretKey`. */
export function decryptSecret(secretKey: string, encryptedText: string): string {
  const bytes = Buffer.from(encryptedText, 'base64url');
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secretKey), bytes.subarray(0, IV_BYTE_COUNT));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  return Buffer.concat([
    decipher.update(bytes.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT)),
    decipher.final(),
  ]).toString();
}
