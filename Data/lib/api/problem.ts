import * as z from 'zod';

/** The body of every error, sent as `application/problem+json` (RFC 9457). */
export const problemSchema = z.object({
  status: z.int(),
  title: z.string(),
  /** The cause, in English, for a developer or operator. */
  detail: z.string(),
  /** Names the cause, where the app has its own words for it. */
  code: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;
