import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UI_LANGUAGES } from '@tapeko/data/languages';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import Card from '@app/components/Card';
import ChoiceRow from '@app/components/ChoiceRow';
import Page from '@app/components/Page';
import { languageName } from '@app/i18n/languageNames';

import useSettingsError from '../hooks/useSettingsError';
import { selectSettings, settingsChanged } from '../slice';

function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { uiLang } = useAppSelector(selectSettings);
  const error = useSettingsError();

  return (
    <Page title={t('settings.language')} error={error}>
      <Card footnote={t('settings.machineMade')}>
        <ChoiceRow
          label={t('settings.system')}
          selected={uiLang === 'system'}
          onPress={() => dispatch(settingsChanged({ uiLang: 'system' }))}
        />
        {UI_LANGUAGES.map(lang => (
          <ChoiceRow
            key={lang}
            lang={lang}
            label={languageName(lang)}
            selected={uiLang === lang}
            onPress={() => dispatch(settingsChanged({ uiLang: lang }))}
          />
        ))}
      </Card>
    </Page>
  );
}

export default LanguageScreen;
