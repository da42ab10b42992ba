import * as z from 'zod';

import { usageEventSchema } from '../usage';

const daySchema = z.iso
  .date()
  .refine(day => !day.startsWith('0000'), 'There is no year 0');

/** UTC days, both included. */
export const usageQuerySchema = z.strictObject({
  from: daySchema.optional(),
  to: daySchema.optional(),
});
export type UsageQuery = z.infer<typeof usageQuerySchema>;

export const usageCountsSchema = z.array(
  z.object({ day: z.iso.date(), event: usageEventSchema, count: z.int() }),
);
export type UsageCounts = z.infer<typeof usageCountsSchema>;
