import { randomBytes } from 'node:crypto';

import { Router } from 'express';

import type { Device } from '@tapeko/data/api/devices';

import type { Context } from '../context';
import { devices } from '../database/schema';
import { limitPerHour } from '../http/access';
import { hashSecret } from '../secrets';

export function deviceRoutes({ settings, database }: Context): Router {
  const router = Router();
  const limit = limitPerHour(settings.DEVICES_PER_HOUR);

  router.post('/devices', limit, async (_request, response) => {
    const token = randomBytes(32).toString('base64url');
    await database.insert(devices).values({ tokenHash: hashSecret(token) });
    response.status(201).json({ token } satisfies Device);
  });

  return router;
}
