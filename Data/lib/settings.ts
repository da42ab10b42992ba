import { z } from 'zod';

import { UI_LANGUAGES } from './languages';

/** A stored value that cannot be read falls back to its default alone. */
export const settingsSchema = z.object({
  onboardingDone: z.boolean().catch(false),
  uiLang: z.enum(['system', ...UI_LANGUAGES]).catch('system'),
  speechRate: z.number().min(0.5).max(1.5).catch(1),
  autoPlay: z.boolean().catch(true),
  analyticsOn: z.boolean().catch(true),
  /** Off by default, because anyone can read a tag. */
  titlesOnTags: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
