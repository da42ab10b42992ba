import { useEffect, useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';
import { indexMemos, searchMemos } from '@tapeko/data/memos/search';

import { useAppSelector } from '@app/redux/hooks';
import { memoName } from '@app/features/memos/describeMemo';
import { selectMemos } from '@app/features/memos/slice';
import { useServices } from '@app/services/context';

/** Lets the screen reader echo the typed letter first. */
const TYPING_PAUSE_MS = 800;

/** The matching memos, or null before typing. Their number is announced at each pause. */
export default function useFindMemos(query: string): Memo[] | null {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { speaker } = useServices();
  const memos = useAppSelector(selectMemos);
  const index = useMemo(
    () => indexMemos(memos, memo => memoName(memo, i18n)),
    [i18n, memos],
  );
  const found = useMemo(
    () => (query.trim() ? searchMemos(index, query) : null),
    [index, query],
  );

  useEffect(() => {
    if (!found) return;
    const count = found.length;
    const result = count > 0 ? t('find.found', { count }) : t('find.nothing');
    const timer = setTimeout(() => {
      if (navigation.isFocused()) speaker.announce(result);
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [found, navigation, speaker, t]);

  return found;
}
