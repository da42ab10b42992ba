import { useCallback, useEffect } from 'react';

import { MAX_RECORDING_MS } from '@tapeko/data/limits';
import type { Draft } from '@tapeko/data/memos/draft';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { AppError } from '@app/errors';
import { useServices } from '@app/services/context';
import { combineUnsubscribes } from '@app/services/subscription';

import { selectMicrophone } from '../slice';
import { type Ending, endTake, startTake } from '../takes';
import useMicrophoneAccess from './useMicrophoneAccess';

/** `starting` lasts from the press of Record until the microphone is open. */
export type RecordStage =
  'denied' | 'ready' | 'starting' | 'recording' | 'unsaved';

export type Take = {
  stage: RecordStage;
  isUnderWay: boolean;
  /** Resolves once the microphone is open. */
  start(): Promise<void>;
  /** Stops and keeps the take, and says how long it is. Never rejects. */
  stop(): Promise<void>;
};

/** Records into a draft, and ends the take at the time limit or an interruption. */
export default function useTake(
  { id, audioPath, text }: Draft,
  fail: (error: unknown) => void,
): Take {
  const dispatch = useAppDispatch();
  const { lifecycle, recorder } = useServices();
  const microphone = useAppSelector(state => selectMicrophone(state, id));
  const isUnderWay = microphone !== 'closed';
  const isEmpty = audioPath === null && text === null;
  const access = useMicrophoneAccess(isEmpty);

  const end = useCallback(
    (ending: Ending) => dispatch(endTake(id, ending)).catch(fail),
    [dispatch, fail, id],
  );

  useEffect(() => {
    if (!isUnderWay) return;
    return combineUnsubscribes(
      recorder.onTick(({ elapsedMs }) => {
        if (elapsedMs >= MAX_RECORDING_MS) void end('limitReached');
      }),
      recorder.onInterruption(() => end('interrupted')),
      lifecycle.onChange(appState => {
        if (appState !== 'active') void end('interrupted');
      }),
    );
  }, [end, isUnderWay, lifecycle, recorder]);

  // Even a crash that takes the screen away must not leave the microphone open.
  useEffect(() => () => void end('interrupted'), [end]);

  function currentStage(): RecordStage {
    if (isUnderWay) return microphone === 'open' ? 'recording' : 'starting';
    if (!isEmpty) return 'unsaved';
    return access.isDenied ? 'denied' : 'ready';
  }

  return {
    stage: currentStage(),
    isUnderWay,
    async start() {
      if (!(await access.request())) throw new AppError('microphoneDenied');
      await dispatch(startTake(id));
    },
    stop: () => end('stopped'),
  };
}
