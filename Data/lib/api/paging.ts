import * as z from 'zod';

import { idSchema } from './fields';

/** Asks for a page of a list. `after` is the previous page's `next`. */
export const pageQuerySchema = z.object({
  after: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** `next` is null on the last page. */
export type Page<Item> = { items: Item[]; next: string | null };

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
