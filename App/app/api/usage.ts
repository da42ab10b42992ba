import * as z from 'zod';

import type { UsageEvent } from '@tapeko/data/api/usage';

import { type ApiServices, request } from './request';

export function sendUsageEvents(
  services: ApiServices,
  events: UsageEvent[],
): Promise<null> {
  return request(
    services,
    { method: 'POST', path: '/events', json: { events } },
    z.null(),
  );
}
