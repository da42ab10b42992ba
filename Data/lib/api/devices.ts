import * as z from 'zod';

/** `POST /devices`: the anonymous token for `Authorization: Bearer`. */
export const deviceSchema = z.object({ token: z.string().min(1) });
export type Device = z.infer<typeof deviceSchema>;
