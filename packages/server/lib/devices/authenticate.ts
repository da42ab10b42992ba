import { eq } from 'drizzle-orm';
import type { Request } from 'express';

import type { Queries } from '../database/connection';
import { devices } from '../database/schema';
import { bearerTokenHash } from '../http/access';
import { HttpError } from '../http/problems';

/** Returns the id of the device whose token the request carries. */
export async function authenticateDevice(
  database: Queries,
  request: Request,
): Promise<number> {
  const [device] = await database
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.tokenHash, bearerTokenHash(request)));
  if (!device) throw new HttpError(401, 'This device token is unknown.');
  return device.id;
}
