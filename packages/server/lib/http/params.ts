import type { Request } from 'express';

import { LINK_ID } from '@tapeko/data/links';

/** Reads an id from the path. A malformed id becomes '', so that its lookup ends in a 404. */
export function idParam(request: Request, name: string): string {
  const id = request.params[name];
  return typeof id === 'string' && LINK_ID.test(id) ? id : '';
}
