import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { MemoDetails } from '@tapeko/data/memos/memo';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import useAction from '@app/hooks/useAction';
import useLeaveGuard from '@app/hooks/useLeaveGuard';
import askUser from '@app/utils/askUser';
import { useServices } from '@app/services/context';

import editDetails from '../editDetails';
import { getMemo } from '../slice';

type DetailsForm = {
  details: MemoDetails;
  error: string | null;
  change(changes: Partial<MemoDetails>): void;
  /** Saves the form, with these last changes, and closes the screen. */
  save(changes?: Partial<MemoDetails>): Promise<void>;
};

export default function useEditDetails(memoId: string): DetailsForm {
  const dispatch = useAppDispatch();
  const services = useServices();
  const action = useAction();
  const { title, label, useBy } = useAppSelector(state =>
    getMemo(state, memoId),
  );
  const saved = { title, label, useBy };
  // Only the edits are held, so Save never undoes a change made meanwhile.
  const [edits, setEdits] = useState<Partial<MemoDetails>>({});
  const details = { ...saved, ...edits };
  const leave = useLeaveGuard(!shallowEqual(details, saved), () =>
    askUser(services, 'discardChanges'),
  );

  return {
    details,
    error: action.error,
    change: changes => setEdits(earlier => ({ ...earlier, ...changes })),
    async save(changes) {
      const final = {
        ...details,
        title: details.title.trim(),
        label: details.label.trim(),
        ...changes,
      };
      await action.run(async () => {
        if (!shallowEqual(final, saved))
          await dispatch(editDetails(memoId, final));
        leave();
      });
    },
  };
}
