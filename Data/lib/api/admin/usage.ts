import { z } from 'zod';

import { usageEventSchema } from '../usage';

/** UTC days, both included. */
export const usageQuerySchema = z.object({
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
});
export type UsageQuery = z.infer<typeof usageQuerySchema>;

export const usageCountsSchema = z.array(
  z.object({ day: z.iso.date(), event: usageEventSchema, count: z.int() }),
);
export type UsageCounts = z.infer<typeof usageCountsSchema>;
