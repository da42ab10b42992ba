import type { z } from 'zod';

import type { CellError } from '@tapeko/data/api/admin/spreadsheets';
import type { FamilyProblem } from '@tapeko/data/api/family';

import type { Notice } from '../pages/strings';

const MAX_DETAIL_LENGTH = 500;

type HttpErrorOptions = ErrorOptions & {
  /** Names a cause that the app has its own words for. */
  code?: FamilyProblem;
  headers?: Record<string, string>;
  /** What is wrong in an imported spreadsheet. */
  cellErrors?: CellError[];
  /** The page that a browser gets in place of JSON. */
  notice?: Notice;
};

/** A route throws this to respond with an error status. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly options: HttpErrorOptions = {},
  ) {
    super(detail, options);
  }
}

/** Parses a part of a request, or throws a 400 that calls the part `name`. */
export function validate<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  name: string,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const messages = result.error.issues.map(
    ({ path, message }) => `${[name, ...path].join('.')}: ${message}.`,
  );
  throw new HttpError(400, messages.join(' ').slice(0, MAX_DETAIL_LENGTH), {
    cause: result.error,
  });
}
