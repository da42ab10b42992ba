import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { useServices } from '@app/services/context';

import { dateWarning } from '../describeMemo';

/** Checks the date again when the app comes back, which may be days later. */
export default function useDateWarning(
  memo: Pick<Memo, 'useBy'>,
): string | null {
  const { i18n } = useTranslation();
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.onChange, () =>
    dateWarning(memo, i18n),
  );
}
