import type { z } from 'zod';

import { problemSchema } from '@tapeko/data/api/problem';
import { parseJson } from '@tapeko/data/parseJson';

import type { DeviceServices } from '@app/services';
import type { HttpRequest } from '@app/services/network';

export type ApiServices = Pick<DeviceServices, 'build' | 'network' | 'secrets'>;

export type Call = Partial<Omit<HttpRequest, 'url'>> & {
  path: string;
  json?: object;
};

const USUAL_TIMEOUT_MS = 8000;

class ApiError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`The server answered ${status}`);
    this.name = 'ApiError';
    this.status = status;
  }
}

/** The status that our server refused with. Null if it was never reached. */
export function statusOf(error: unknown): number | null {
  return error instanceof ApiError ? error.status : null;
}

/**
 * Resolves the answer, which is null for a 204. An answer that our server
 * would not give, such as a Wi-Fi login page, counts as none.
 */
export async function request<Answer>(
  { build, network }: ApiServices,
  { path, json, headers, ...options }: Call,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  const { status, body } = await network.send({
    method: 'GET',
    url: build.serverUrl + path,
    timeoutMs: USUAL_TIMEOUT_MS,
    body: json && JSON.stringify(json),
    headers: {
      Accept: 'application/json',
      ...(json && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    ...options,
  });
  if (status >= 300) {
    const isFromOurServer = parseJson(problemSchema, body) !== null;
    if (isFromOurServer) throw new ApiError(status);
    throw new Error('The server is out of reach');
  }
  return schema.parse(status === 204 ? null : JSON.parse(body));
}
