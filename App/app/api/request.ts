import type { z } from 'zod';

import { type Problem, problemSchema } from '@tapeko/data/api/problem';
import { parseJson } from '@tapeko/data/parseJson';

import type { DeviceServices } from '@app/services';
import type { HttpRequest } from '@app/services/network';

export type ApiServices = Pick<
  DeviceServices,
  'build' | 'logger' | 'network' | 'secrets'
>;

export type RequestOptions = Partial<Omit<HttpRequest, 'url'>> & {
  path: string;
  json?: object;
};

const DEFAULT_TIMEOUT_MS = 8000;

/** A refusal by our server. */
export class ApiError extends Error {
  readonly status: number;
  readonly code?: string;

  constructor({ status, code, detail }: Problem) {
    super(`The server answered ${status}: ${detail}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

/** The status that our server refused with. Null if it was never reached. */
export function getHttpStatus(error: unknown): number | null {
  return error instanceof ApiError ? error.status : null;
}

/**
 * Resolves the parsed response, which is null for a 204. A response that our
 * server would not give, such as a Wi-Fi login page, rejects without a status.
 */
export async function request<Response>(
  { build, network }: ApiServices,
  { path, json, headers, ...options }: RequestOptions,
  schema: z.ZodType<Response>,
): Promise<Response> {
  const { status, body } = await network.send({
    method: 'GET',
    url: build.serverUrl + path,
    timeoutMs: DEFAULT_TIMEOUT_MS,
    body: json && JSON.stringify(json),
    headers: {
      Accept: 'application/json',
      ...(json && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    ...options,
  });
  if (status >= 300) {
    const problem = parseJson(problemSchema, body);
    if (problem) throw new ApiError(problem);
    throw new Error(`Something other than our server answered ${status}`);
  }
  return schema.parse(status === 204 ? null : JSON.parse(body));
}
