import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { describeLeftOut } from '@app/features/backup/packMemos';
import useAction from '@app/hooks/useAction';

import { sendNearby } from '../sendNearby';

type SendNearby = {
  isSending: boolean;
  /** Why the last send failed, or which memos it left out. */
  problem: string;
  send(memoIds: string[]): void;
};

export default function useSendNearby(): SendNearby {
  const { i18n } = useTranslation();
  const action = useAction();
  const [leftOut, setLeftOut] = useState<Memo[]>([]);

  return {
    isSending: action.isRunning,
    problem: action.error ?? describeLeftOut(leftOut, i18n),
    send: memoIds =>
      action.run(async dispatch => {
        setLeftOut([]);
        setLeftOut(await dispatch(sendNearby(memoIds)));
      }),
  };
}
