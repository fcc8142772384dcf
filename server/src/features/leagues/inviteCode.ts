import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@rafters/contracts/leagues';

/** Without 0, O, 1, I and L, which are easy to confuse. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join(
    '',
  );
}
