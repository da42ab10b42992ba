import type { Request } from 'express';

import { SHARE_KEY_HEADER, shareKeySchema } from '@tapeko/data/api/shares';

import type { Queries } from '../database/connection';
import { authenticateDevice } from '../devices/authenticate';
import { validate } from '../http/problems';
import { hashSecret } from '../secrets';

/** Who is asking: a device, and the hash of its Share-Key if it sent one. */
export type Caller = { deviceId: number; keyHash?: string };

export async function identifyCaller(
  database: Queries,
  request: Request,
): Promise<Caller> {
  const deviceId = await authenticateDevice(database, request);
  const header = request.get(SHARE_KEY_HEADER);
  const key = validate(shareKeySchema.optional(), header, SHARE_KEY_HEADER);
  return { deviceId, keyHash: key && hashSecret(key) };
}
