import * as z from 'zod';

import { planSchema } from '../entitlement';

export const priceSchema = z.object({
  plan: planSchema,
  /** In whole units, such as 19.99. */
  amount: z.number(),
  /** An ISO 4217 code, such as `EUR`. */
  currency: z.string(),
});
export type Price = z.infer<typeof priceSchema>;

/** `GET /plans`. Empty when the operator sells nothing. */
export const pricesSchema = z.array(priceSchema);

/** The phone makes the key. Whoever holds it can read the order. */
export const orderKeySchema = z.uuid();

/** `POST /orders`. The same key again gives the same order. */
export const newOrderSchema = z.object({
  key: orderKeySchema,
  plan: planSchema,
  /** The key of an earlier order. The new year starts when that plan ends. */
  renews: orderKeySchema.optional(),
});
export type NewOrder = z.infer<typeof newOrderSchema>;

export const orderStateSchema = z.enum(['pending', 'paid', 'refunded']);
export type OrderState = z.infer<typeof orderStateSchema>;

/** The answer to `POST /orders` and `GET /orders/{key}`. */
export const orderSchema = z.object({
  plan: planSchema,
  /** The price on the order's page, fixed when it was opened. Null only from an older server. */
  amount: z.number().nullable().default(null),
  currency: z.string().nullable().default(null),
  /** What the buyer quotes when paying. */
  reference: z.string(),
  state: orderStateSchema,
  /** When the year of a paid yearly order ends, otherwise null. */
  expiresAt: z.iso.datetime().nullable(),
  /** The order's page. */
  url: z.string(),
});
export type Order = z.infer<typeof orderSchema>;
