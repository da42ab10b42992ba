import { useCallback, useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { describeError } from '@app/errors';
import { useServices } from '@app/services/context';

export type Action = {
  /**
   * Dispatches the thunk and resolves its result. Resolves undefined if it
   * failed, or if another one is still running.
   */
  run<Result>(thunk: AppThunk<Promise<Result>>): Promise<Result | undefined>;
  /** Shows and announces an error from elsewhere. */
  showError(error: unknown): void;
  isRunning: boolean;
  error: string | null;
};

/** Runs what the user asked for, and tells them if it failed. */
export default function useAction(): Action {
  const dispatch = useAppDispatch();
  const { i18n, logger, nfc, scans, speaker } = useServices();
  const [error, setError] = useState<string | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  const showError = useCallback(
    (cause: unknown) => {
      logger('action').error('What the user asked for failed', cause);
      const message = describeError(cause, i18n);
      setError(message);
      speaker.announceError(message);
      // After the next scan the user has moved on, and the error is stale.
      scans.getSignal().addEventListener('abort', () => setError(null));
    },
    [i18n, logger, scans, speaker],
  );

  // "NFC is off" is stale once NFC is switched on.
  useEffect(() => {
    if (error === i18n.t('errors.off'))
      return nfc.onAvailabilityChange(() => setError(null));
  }, [error, i18n, nfc]);

  const run = useCallback<Action['run']>(
    async thunk => {
      if (isRunningRef.current) return undefined;
      isRunningRef.current = true;
      setIsRunning(true);
      setError(null);
      try {
        return await dispatch(thunk);
      } catch (cause) {
        showError(cause);
        return undefined;
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [dispatch, showError],
  );

  return { run, showError, isRunning, error };
}
