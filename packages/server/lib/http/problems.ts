import type { z } from 'zod';

import type { Fault } from '@tapeko/data/api/admin/spreadsheets';

import type { Notice } from '../pages/strings';

const MAX_DETAIL_LENGTH = 500;

/** Throw one to answer with a problem. A browser gets its `notice` as a page. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly extra: { faults?: Fault[]; notice?: Notice } = {},
  ) {
    super(detail);
  }
}

/** Checks a part of a request. `name` stands for it in the message. */
export function validate<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  name: string,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const causes = result.error.issues.map(
    ({ path, message }) => `${[name, ...path].join('.')}: ${message}.`,
  );
  throw new HttpError(400, causes.join(' ').slice(0, MAX_DETAIL_LENGTH));
}
