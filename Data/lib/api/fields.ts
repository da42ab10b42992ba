import * as z from 'zod';

import { LINK_ID } from '../links';

export const idSchema = z
  .string()
  .regex(LINK_ID, 'Use 1 to 40 letters (a-z, A-Z), digits, "-" or "_"');

/** Text that PostgreSQL can store as it is. */
export const textSchema = z
  .string()
  .refine(
    text => !/[\0\ud800-\udfff]/u.test(text),
    'Holds a character that is not text',
  );
