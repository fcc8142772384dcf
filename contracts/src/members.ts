import { z } from 'zod';
import { idSchema } from './http';
import { toSearchKey } from './text';

export const commissionerTransferSchema = z.object({ userId: idSchema });

export const leagueDeletionSchema = z.object({ leagueName: z.string() });
export type LeagueDeletion = z.infer<typeof leagueDeletionSchema>;

/** Ignores case, punctuation and emoji, which are hard to type exactly. */
export function isSameLeagueName(typedName: string, leagueName: string): boolean {
  const toComparable = (name: string): string => toSearchKey(name) || name.trim().toLowerCase();
  return toComparable(typedName) === toComparable(leagueName);
}
