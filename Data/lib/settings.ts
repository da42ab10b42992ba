import * as z from 'zod';

import { UI_LANGUAGES } from './languages';

/** A stored value that cannot be read falls back to its default alone. */
export const settingsSchema = z.object({
  onboardingDone: z.boolean().catch(false),
  uiLang: z.enum(['system', ...UI_LANGUAGES]).catch('system'),
  speechRate: z.number().min(0.5).max(1.5).catch(1),
  autoPlay: z.boolean().catch(true),
  /** A choice that cannot be read may have been a no. */
  analyticsOn: z.boolean().default(true).catch(false),
  /** Off by default, because anyone can read a tag. */
  titlesOnTags: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
