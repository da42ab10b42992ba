import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { selectNfcAvailability } from '@app/features/tags/slice';
import { useServices } from '@app/services/context';

import type { DraftEditor } from './useDraftEditor';

type Options = {
  isEnabled: boolean;
  /** Waits for a touch that saves the draft, and resolves the memo's id. */
  waitAndSave(signal: AbortSignal): AppThunk<Promise<string | null>>;
  onSaved(memoId: string): void;
};

/** Keeps Android's reader waiting for a touch, and waits again after each failure. */
export default function useTouchToSave(
  { action, draft, failedSaves }: DraftEditor,
  { isEnabled, waitAndSave, onSaved }: Options,
): void {
  const dispatch = useAppDispatch();
  const { nfc } = useServices();
  const isNfcOn = useAppSelector(selectNfcAvailability) === 'on';
  const [failedTouches, setFailedTouches] = useState(0);
  const shouldWait = isEnabled && isNfcOn && nfc.reading === 'always';

  const wait = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const memoId = await dispatch(waitAndSave(signal));
      if (memoId) onSaved(memoId);
    } catch (error) {
      action.showError(error);
      setFailedTouches(count => count + 1);
    }
  });

  // Save takes the reader for itself, so the wait also starts again if Save fails.
  useEffect(() => {
    if (!shouldWait) return;
    const controller = new AbortController();
    void wait(controller.signal);
    return () => {
      controller.abort();
      nfc.cancel();
    };
  }, [nfc, shouldWait, draft.id, failedSaves, failedTouches]);
}
