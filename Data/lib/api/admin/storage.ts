import * as z from 'zod';

import { pageQuerySchema } from '../paging';

/** How many of the largest to list. */
export const largestQuerySchema = pageQuerySchema
  .pick({ limit: true })
  .strict();

const audioOwnerSchema = z.object({
  kind: z.enum(['device', 'family']),
  id: z.string(),
  bytes: z.int(),
  recordings: z.int(),
});
export type AudioOwner = z.infer<typeof audioOwnerSchema>;

/** `GET /admin/storage`: all stored audio, and who stores the most. */
export const storageReportSchema = z.object({
  totalBytes: z.int(),
  quotaBytes: z.int(),
  largest: z.array(audioOwnerSchema),
});
export type StorageReport = z.infer<typeof storageReportSchema>;

/** `GET /admin/shares`: the largest shares first. */
export const largestSharesSchema = z.array(
  z.object({
    shareId: z.string(),
    deviceId: z.string(),
    bytes: z.int(),
    createdAt: z.iso.datetime(),
  }),
);
