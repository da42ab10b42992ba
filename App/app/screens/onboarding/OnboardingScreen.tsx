import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@app/redux/hooks';
import { settingsChanged } from '@app/features/settings/slice';
import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Logo from '@app/components/Logo';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import useAction from '@app/hooks/useAction';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import Illustration from './Illustration';
import PageDots from './PageDots';
import restoreInstead from './restoreInstead';

const STEPS = ['scan', 'record', 'places'] as const;

/** One page of the introduction. Each is pushed, so the system's ways back work. */
function OnboardingScreen({
  navigation,
  route,
}: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { microphone, nfc } = useServices();
  const { run, error } = useAction();
  const step = route.params?.step ?? 'scan';
  const index = STEPS.indexOf(step);
  const nextStep = STEPS[index + 1];

  async function goOn(): Promise<void> {
    // The introduction goes on after a refusal, which Record explains later.
    if (step === 'record') await microphone.request();

    if (nextStep) navigation.push('Onboarding', { step: nextStep });
    else dispatch(settingsChanged({ onboardingDone: true }));
  }

  return (
    <Page
      title={t(`onboarding.${step}.title`)}
      exit="none"
      error={error}
      banner={
        <>
          <View style={styles.brand}>
            <Logo size={52} />
            <AppText variant="title" color="onPill">
              Tapeko
            </AppText>
          </View>
          <Illustration name={step} />
        </>
      }
      buttons={
        index === 0 ? (
          <Button
            variant="text"
            label={t('restore.offer')}
            onPress={() => dispatch(restoreInstead())}
          />
        ) : (
          <Button
            variant="text"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )
      }
      pill={
        <Pill
          icon="next"
          label={nextStep ? t('onboarding.next') : t('onboarding.start')}
          onPress={() => run(goOn)}
        />
      }
    >
      <AppText centered>
        {step === 'scan'
          ? t(`onboarding.scan.${nfc.reading}`)
          : t(`onboarding.${step}.text`)}
      </AppText>
      <PageDots index={index} count={STEPS.length} />
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
});

export default OnboardingScreen;
