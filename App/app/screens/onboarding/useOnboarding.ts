import { useState } from 'react';

import { useAppDispatch } from '@app/redux/hooks';
import { settingsChanged } from '@app/features/settings/slice';
import { useServices } from '@app/services/context';

export const STEPS = ['scan', 'record', 'places'] as const;

type Step = (typeof STEPS)[number];

export default function useOnboarding(): { step: Step; goOn(): Promise<void> } {
  const dispatch = useAppDispatch();
  const { microphone } = useServices();
  const [step, setStep] = useState<Step>('scan');

  async function goOn(): Promise<void> {
    // The introduction goes on after a refusal, which Record explains later.
    if (step === 'record') await microphone.request();

    const next = STEPS[STEPS.indexOf(step) + 1];
    if (next) setStep(next);
    else dispatch(settingsChanged({ onboardingDone: true }));
  }

  return { step, goOn };
}
