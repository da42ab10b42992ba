import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@app/redux/hooks';
import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import IconCircle from '@app/components/IconCircle';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import { useServices } from '@app/services/context';

import restoreInstead from './restoreInstead';
import useOnboarding, { STEPS } from './useOnboarding';

const STEP_ICONS = {
  scan: 'phone',
  record: 'microphone',
  places: 'place',
} as const;

function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { nfc } = useServices();
  const { step, goOn } = useOnboarding();

  return (
    <Page
      title={t(`onboarding.${step}.title`)}
      hero={<IconCircle icon={STEP_ICONS[step]} />}
      exit="none"
      pill={
        <Pill
          icon="next"
          label={
            step === 'places' ? t('onboarding.start') : t('onboarding.next')
          }
          onPress={goOn}
        />
      }
      buttons={
        <Button
          variant="text"
          label={t('restore.offer')}
          onPress={() => dispatch(restoreInstead())}
        />
      }
    >
      {step === 'scan' && (
        <AppText centered>{t(`onboarding.scan.${nfc.reading}`)}</AppText>
      )}
      <AppText centered>{t(`onboarding.${step}.text`)}</AppText>

      <AppText variant="detail" color="secondary" centered>
        {t('onboarding.step', {
          step: STEPS.indexOf(step) + 1,
          steps: STEPS.length,
        })}
      </AppText>
    </Page>
  );
}

export default OnboardingScreen;
