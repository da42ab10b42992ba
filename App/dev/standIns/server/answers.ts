import type { Problem } from '@tapeko/data/api/problem';

import type { HttpResponse } from '@app/services/network';

export const NO_CONTENT: HttpResponse = { status: 204, body: '' };

export function json(body: unknown, status = 200): HttpResponse {
  return { status, body: JSON.stringify(body) };
}

export function problem(status: number, code?: string): HttpResponse {
  const body: Problem = {
    status,
    title: 'Refused',
    detail: 'By a stand-in.',
    code,
  };
  return json(body, status);
}

/** What a hotel's Wi-Fi answers in the server's place. */
export function loginPage(status = 200): HttpResponse {
  return { status, body: '<html><body>Log in to use the Wi-Fi</body></html>' };
}
