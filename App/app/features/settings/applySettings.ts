import type { Settings } from '@tapeko/data/settings';

import type { AppStore } from '@app/redux/store';
import { systemLanguage } from '@app/i18n/createI18n';
import type { Services } from '@app/services';
import type { Unsubscribe } from '@app/services/subscription';

import { selectSettings } from './slice';

/** Keeps the language and crash reports in step with the settings, once loaded. */
export default function applySettings(
  store: AppStore,
  { crashReports, i18n, locale }: Services,
): Unsubscribe {
  let applied: Pick<Settings, 'analyticsOn' | 'uiLang'> = {
    analyticsOn: false,
    uiLang: 'system',
  };

  return store.subscribe(() => {
    const { analyticsOn, isLoaded, uiLang } = selectSettings(store.getState());
    if (!isLoaded) return;
    const before = applied;
    applied = { analyticsOn, uiLang };

    if (analyticsOn !== before.analyticsOn)
      crashReports.setEnabled(analyticsOn);
    if (uiLang !== before.uiLang) {
      void i18n.changeLanguage(
        uiLang === 'system'
          ? systemLanguage(locale.preferredLanguages())
          : uiLang,
      );
    }
  });
}
