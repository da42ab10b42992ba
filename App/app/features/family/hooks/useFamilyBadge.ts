import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import type { BadgeProps } from '@app/components/Badge';

import { useSendError } from './useUnsendableMemos';

/** Marks a memo that cannot be sent to the family. */
export default function useFamilyBadge(memo: Memo): BadgeProps | null {
  const { t } = useTranslation();
  const sendError = useSendError(memo);

  if (!sendError) return null;
  return { icon: 'warning', label: t('family.unsendable.badge'), tone: 'soon' };
}
