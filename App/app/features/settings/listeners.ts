import type { AppStartListening } from '@app/redux/store';
import { systemLanguage } from '@app/i18n/createI18n';

import { settingsChanged } from './slice';

/** Keeps the language and crash reports in step with the settings. */
export default function addSettingsListeners(
  startListening: AppStartListening,
): void {
  startListening({
    actionCreator: settingsChanged,
    async effect({ payload: { analyticsOn, uiLang } }, { extra }) {
      const { crashReports, i18n, locale } = extra;
      if (analyticsOn !== undefined) crashReports.setEnabled(analyticsOn);
      if (uiLang === undefined) return;
      await i18n.changeLanguage(
        uiLang === 'system'
          ? systemLanguage(locale.preferredLanguages())
          : uiLang,
      );
    },
  });
}
