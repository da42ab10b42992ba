import type { RootState } from '@app/redux/store';
import { selectSettings } from '@app/features/settings/slice';
import type { Services } from '@app/services';

import { selectChosenLanguage } from './slice';

/** With "System" the phone's own languages count, also those that the app does not speak. */
export function appLanguages(
  state: RootState,
  { i18n, locale }: Services,
): string[] {
  const { uiLang } = selectSettings(state);
  if (uiLang !== 'system') return [uiLang];
  return [...new Set([...locale.preferredLanguages(), i18n.language])];
}

/** The language last chosen at the venue, then the app's. */
export function venueLanguages(
  state: RootState,
  services: Services,
  venueId: string | undefined,
): string[] {
  const chosen = selectChosenLanguage(state, venueId);
  const languages = appLanguages(state, services);
  return chosen ? [chosen, ...languages] : languages;
}
