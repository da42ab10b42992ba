import type { z } from 'zod';

import { deviceSchema } from '@tapeko/data/api/devices';

import { type ApiServices, type Call, request, statusOf } from './request';

/** This phone as the server knows it: by an anonymous token. */
export type Device = {
  getToken(): Promise<string>;
  request<Answer>(call: Call, schema: z.ZodType<Answer>): Promise<Answer>;
};

const TOKEN_KEY = 'deviceToken';

export function createDevice(services: ApiServices): Device {
  const { secrets } = services;

  async function newToken(): Promise<string> {
    const { token } = await request(
      services,
      { method: 'POST', path: '/devices' },
      deviceSchema,
    );
    // A broken keychain must not keep anyone from revoking a share.
    await secrets.set(TOKEN_KEY, token).catch(() => {});
    return token;
  }

  async function getToken(): Promise<string> {
    return (await secrets.get(TOKEN_KEY).catch(() => null)) ?? newToken();
  }

  function withToken(call: Call, token: string): Call {
    return {
      ...call,
      headers: { ...call.headers, Authorization: `Bearer ${token}` },
    };
  }

  return {
    getToken,
    async request(call, schema) {
      try {
        return await request(
          services,
          withToken(call, await getToken()),
          schema,
        );
      } catch (error) {
        if (statusOf(error) !== 401) throw error;
        return request(services, withToken(call, await newToken()), schema);
      }
    },
  };
}
