import { eq } from 'drizzle-orm';
import type { Request } from 'express';

import type { Queryable } from '../database/connection';
import { devices } from '../database/schema';
import { bearerTokenHash } from '../http/access';
import { HttpError } from '../http/httpError';

/** Returns the id of the device whose token the request carries. */
export async function authenticateDevice(
  database: Queryable,
  request: Request,
): Promise<number> {
  const [device] = await database
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.tokenHash, bearerTokenHash(request)));
  if (!device) throw new HttpError(401, 'This device token is unknown.');
  return device.id;
}
