import * as z from 'zod';

import { orderSchema, orderStateSchema, priceSchema } from '../orders';
import { pageOf, pageQuerySchema } from '../paging';

/** An order as the operator sees it. Only the buyer has its page's address. */
export const orderRecordSchema = orderSchema.omit({ url: true }).extend({
  ...priceSchema.shape,
  createdAt: z.iso.datetime(),
  paidAt: z.iso.datetime().nullable(),
});
export type OrderRecord = z.infer<typeof orderRecordSchema>;

/** Strict, so that a misspelt `state` cannot pass unpaid orders off as paid. */
export const orderRecordsQuerySchema = pageQuerySchema
  .extend({
    state: orderStateSchema.optional(),
  })
  .strict();
export type OrderRecordsQuery = z.infer<typeof orderRecordsQuerySchema>;

export const orderRecordsSchema = pageOf(orderRecordSchema);
