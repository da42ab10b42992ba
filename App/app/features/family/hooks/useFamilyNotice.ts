import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { useAppSelector } from '@app/redux/hooks';

import {
  selectIsFamilyMember,
  selectIsMerging,
  selectMembership,
  selectPulledRecords,
  selectUnsentCopies,
} from '../slice';
import { useSendError } from './useUnsendableMemos';

/** Says which phones lack this phone's change to the memo, or why it cannot be sent. */
export default function useFamilyNotice(memo: Memo): string | null {
  const { t } = useTranslation();
  const membership = useAppSelector(selectMembership);
  const record = useAppSelector(state => selectPulledRecords(state)[memo.id]);
  const isUnsent = useAppSelector(
    state =>
      selectIsFamilyMember(state) &&
      selectUnsentCopies(state).some(copy => copy.id === memo.id),
  );
  const isMerging = useAppSelector(state => selectIsMerging(state, memo.id));
  const sendError = useSendError(memo);

  if (!membership || membership.isCutOff || isMerging) return null;
  if (sendError)
    return t('family.unsendable.notice', { reason: t(`errors.${sendError}`) });

  const isOwnChange = record?.sentBy === membership.phoneId;
  if (!isUnsent && !isOwnChange) return null;

  const revision = record?.revision?.number ?? 0;
  const names = membership.phones
    .filter(phone => phone.id !== membership.phoneId)
    .filter(phone => isUnsent || phone.hasRevision < revision)
    .map(phone => phone.name);

  if (names.length === 0) return null;
  return t('family.notArrived', {
    count: names.length,
    names: names.join(', '),
  });
}
