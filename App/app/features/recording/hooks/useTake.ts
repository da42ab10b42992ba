import { useCallback, useEffect, useRef } from 'react';

import { MAX_RECORDING_MS } from '@tapeko/data/limits';

import {
  type AppThunk,
  useAppDispatch,
  useAppSelector,
} from '@app/hooks/store';
import useTools from '@app/hooks/useTools';
import { formatDuration } from '@app/i18n/formats';
import { together } from '@app/services/subscription';

import { getDraft } from '../drafts';
import { selectMicrophone } from '../slice';
import { stopTake } from '../takes';

type Ending = 'stopped' | 'limitReached' | 'interrupted';

export type Take = {
  isRecording: boolean;
  /** Stops and keeps the take, and says how long it is. */
  stop(): Promise<void>;
  /** Wraps a press of the big button, so that a tremor's second press is ignored. */
  steadied(onPress: () => void): () => void;
};

const TREMOR_MS = 500;

function endTake(draftId: string, ending: Ending): AppThunk {
  return async (dispatch, getState, { i18n, nfc, speaker }) => {
    // Label several listens for a tag as long as the microphone is open.
    const wasRecording = await dispatch(stopTake(draftId)).finally(() =>
      nfc.cancel(),
    );
    if (!wasRecording) return;
    const length = formatDuration(
      getDraft(getState(), draftId).durationMs,
      i18n,
    );
    speaker.announce(i18n.t(`record.${ending}`, { length }));
  };
}

/** Watches over a take: the time limit, interruptions and shaky presses. */
export default function useTake(
  draftId: string,
  fail: (error: unknown) => void,
): Take {
  const dispatch = useAppDispatch();
  const { lifecycle, recorder } = useTools();
  const microphone = useAppSelector(selectMicrophone);
  const isRecording = microphone !== 'closed';
  const lastPressAt = useRef(0);

  const end = useCallback(
    (ending: Ending) => dispatch(endTake(draftId, ending)).catch(fail),
    [dispatch, draftId, fail],
  );

  useEffect(() => {
    if (!isRecording) return;
    return together(
      recorder.onTick(
        ({ elapsedMs }) => elapsedMs >= MAX_RECORDING_MS && end('limitReached'),
      ),
      recorder.onInterruption(() => end('interrupted')),
      lifecycle.onChange(
        presence => presence !== 'active' && end('interrupted'),
      ),
    );
  }, [end, isRecording, lifecycle, recorder]);

  // Even a crash that takes the screen away must not leave the microphone open.
  useEffect(
    () => () => void dispatch(stopTake(draftId)).catch(fail),
    [dispatch, draftId, fail],
  );

  return {
    isRecording,
    stop: () => end('stopped'),
    steadied: onPress => () => {
      const isTremor = Math.abs(Date.now() - lastPressAt.current) < TREMOR_MS;
      if (isTremor || microphone === 'opening') return;
      lastPressAt.current = Date.now();
      onPress();
    },
  };
}
