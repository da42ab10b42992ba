import type { Request } from 'express';

import { LINK_ID } from '@tapeko/data/links';

/** An id to look up. A malformed one becomes the empty id, which nothing has. */
export function lookupId(request: Request, name: string): string {
  const id = request.params[name];
  return typeof id === 'string' && LINK_ID.test(id) ? id : '';
}
