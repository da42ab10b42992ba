import type { z } from 'zod';

import { deviceSchema } from '@tapeko/data/api/devices';

import {
  type ApiServices,
  getHttpStatus,
  request,
  type RequestOptions,
} from './request';

const TOKEN_KEY = 'deviceToken';

async function requestNewToken(services: ApiServices): Promise<string> {
  const { token } = await request(
    services,
    { method: 'POST', path: '/devices' },
    deviceSchema,
  );
  try {
    await services.secrets.set(TOKEN_KEY, token);
  } catch (error) {
    // The token works all the same, and the next request gets another.
    services.logger('api').warn('The device token was not stored', error);
  }
  return token;
}

/** The anonymous token by which the server knows this phone. */
export async function getDeviceToken(services: ApiServices): Promise<string> {
  try {
    const token = await services.secrets.get(TOKEN_KEY);
    if (token) return token;
  } catch (error) {
    // A broken keychain must not keep anyone from revoking a share.
    services.logger('api').warn('The device token is unreadable', error);
  }
  return requestNewToken(services);
}

/** Sends the device token. If the server refuses it, retries once with a new one. */
export async function requestAsDevice<Response>(
  services: ApiServices,
  options: RequestOptions,
  schema: z.ZodType<Response>,
): Promise<Response> {
  function send(token: string): Promise<Response> {
    const headers = { ...options.headers, Authorization: `Bearer ${token}` };
    return request(services, { ...options, headers }, schema);
  }

  try {
    return await send(await getDeviceToken(services));
  } catch (error) {
    if (getHttpStatus(error) !== 401) throw error;
    return send(await requestNewToken(services));
  }
}
