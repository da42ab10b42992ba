import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@app/redux/hooks';
import AppText from '@app/components/AppText';
import OutlineButton from '@app/components/OutlineButton';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import { useServices } from '@app/services/context';

import restoreInstead from './restoreInstead';
import useOnboarding, { STEPS } from './useOnboarding';

const EMBLEMS = {
  scan: 'phone',
  record: 'microphone',
  places: 'place',
} as const;

function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { nfc } = useServices();
  const { step, goOn } = useOnboarding();

  const footer = (
    <>
      <AppText variant="detail" ink="secondary" centered>
        {t('onboarding.step', {
          step: STEPS.indexOf(step) + 1,
          steps: STEPS.length,
        })}
      </AppText>
      <Pill
        icon="next"
        label={step === 'places' ? t('onboarding.start') : t('onboarding.next')}
        onPress={goOn}
      />
      <OutlineButton
        label={t('restore.offer')}
        onPress={() => dispatch(restoreInstead())}
      />
    </>
  );

  return (
    <Page
      title={t(`onboarding.${step}.title`)}
      emblem={EMBLEMS[step]}
      exit="none"
      footer={footer}
    >
      {step === 'scan' && (
        <AppText centered>{t(`onboarding.scan.${nfc.reading}`)}</AppText>
      )}
      <AppText centered>{t(`onboarding.${step}.text`)}</AppText>
    </Page>
  );
}

export default OnboardingScreen;
