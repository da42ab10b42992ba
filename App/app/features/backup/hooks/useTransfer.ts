import { useState } from 'react';

import type { AppThunk } from '@app/redux/store';
import useAction from '@app/hooks/useAction';
import { useServices } from '@app/services/context';
import type { OnProgress } from '@app/services/files';

export type TransferJob = (
  onProgress: OnProgress,
) => AppThunk<Promise<string | null>>;

type Transfer = {
  /** Null unless it is at work. Waiting for a file to be chosen is not work. */
  fraction: number | null;
  summary: string | null;
  error: string | null;
  start(): void;
};

/** Runs a backup or a restore, and speaks its summary. */
export default function useTransfer(job: TransferJob): Transfer {
  const { speaker } = useServices();
  const action = useAction();
  // In whole percent, so that a large job draws the screen at most 100 times.
  const [percent, setPercent] = useState<number | null>(null);
  const [summary, setSummary] = useState<string | null>(null);

  return {
    fraction: action.isRunning && percent !== null ? percent / 100 : null,
    summary,
    error: action.error,
    start: () =>
      action.run(async dispatch => {
        setSummary(null);
        setPercent(null);
        const result = await dispatch(
          job(fraction => setPercent(Math.round(fraction * 100))),
        );
        setSummary(result);
        if (result) speaker.announceSuccess(result);
      }),
  };
}
