import type { z } from 'zod';

/** Null unless the text is JSON that matches the schema. */
export function parseJson<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
