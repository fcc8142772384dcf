import { z } from 'zod';

/** `code` is stable and meant for programs. `message` is shown to the user. */
export interface ApiErrorDetail {
  code: string;
  message: string;
  retryAfterSeconds?: number;
}

export interface ApiErrorBody {
  error: ApiErrorDetail;
}

export interface ItemList<Item> {
  items: Item[];
}

export interface Page<Item> extends ItemList<Item> {
  nextCursor: string | null;
}

export const idSchema = z.uuid();

/** Identifies a queued write across retries. */
export const clientIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const yearSchema = z.coerce.number().int().min(1960).max(2200);

export const weekSchema = z.coerce.number().int().min(1).max(22);

export const yearQuerySchema = z.object({ year: yearSchema.optional() });
