import { attempt } from 'es-toolkit';
import type { z } from 'zod';

/** Returns the value in the stored `text`, or null if it is absent or does not match `schema`. */
export function parseStoredJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  if (text === null) return null;
  const [, value] = attempt(() => schema.parse(JSON.parse(text)));
  return value;
}
