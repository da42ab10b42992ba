import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import Card from '@app/components/Card';
import ChoiceRow from '@app/components/ChoiceRow';
import Page from '@app/components/Page';
import useSound from '@app/hooks/useSound';
import { useServices } from '@app/services/context';

import useSettingsError from '../hooks/useSettingsError';
import { selectSettings, settingsChanged } from '../slice';
import { nameOfRate, SPEECH_RATES } from '../speechRates';

const SOUND_ID = 'speechSample';

function SpeechRateScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { speaker } = useServices();
  const { speechRate } = useAppSelector(selectSettings);
  const error = useSettingsError();
  useSound(SOUND_ID);

  function choose(rate: number): void {
    dispatch(settingsChanged({ speechRate: rate }));
    speaker.play(SOUND_ID, [
      { text: t('settings.speechSample'), lang: i18n.language, rate },
    ]);
  }

  return (
    <Page title={t('settings.speechRate')} error={error}>
      <Card footnote={t('settings.speechRateDetail')}>
        {SPEECH_RATES.map(({ name, rate }) => (
          <ChoiceRow
            key={name}
            label={t(`settings.rates.${name}`)}
            selected={name === nameOfRate(speechRate)}
            onPress={() => choose(rate)}
          />
        ))}
      </Card>
    </Page>
  );
}

export default SpeechRateScreen;
