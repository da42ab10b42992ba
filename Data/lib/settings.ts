import * as z from 'zod';

import { UI_LANGUAGES } from './languages';

/** An unreadable setting gets its default, and the others are kept. */
export const settingsSchema = z.object({
  onboardingDone: z.boolean().catch(false),
  uiLang: z.enum(['system', ...UI_LANGUAGES]).catch('system'),
  speechRate: z.number().min(0.5).max(1.5).catch(1),
  autoPlay: z.boolean().catch(true),
  /** If the setting is unreadable, assume that the user opted out. */
  analyticsOn: z.boolean().default(true).catch(false),
  /** Off by default, because anyone can read a tag. */
  titlesOnTags: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
