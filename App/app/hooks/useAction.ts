import { useCallback, useRef, useState } from 'react';

import { useAppDispatch } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { describeError, getErrorCode } from '@app/errors';
import { useServices } from '@app/services/context';

export type Action = {
  /** Resolves true on success. A second press while it runs is ignored. */
  run(thunk: AppThunk<Promise<unknown>>): Promise<boolean>;
  /** Shows and announces an error from elsewhere. */
  fail(error: unknown): void;
  isRunning: boolean;
  error: string | null;
};

/** Runs what the user asked for, and tells them if it failed. */
export default function useAction(): Action {
  const dispatch = useAppDispatch();
  const { i18n, speaker } = useServices();
  const [error, setError] = useState<string | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can land before the state above has been drawn.
  const hasStarted = useRef(false);

  const fail = useCallback(
    (cause: unknown) => {
      if (getErrorCode(cause) === 'cancelled') return;
      const message = describeError(cause, i18n);
      setError(message);
      speaker.announceError(message);
    },
    [i18n, speaker],
  );

  const run = useCallback(
    async (thunk: AppThunk<Promise<unknown>>) => {
      if (hasStarted.current) return false;
      hasStarted.current = true;
      setIsRunning(true);
      setError(null);
      try {
        await dispatch(thunk);
        return true;
      } catch (cause) {
        fail(cause);
        return false;
      } finally {
        hasStarted.current = false;
        setIsRunning(false);
      }
    },
    [dispatch, fail],
  );

  return { run, fail, isRunning, error };
}
