import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';
import { indexMemos, labelsOf, searchMemos } from '@tapeko/data/memos/search';

import { useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/context';

import { selectMemos } from '../slice';

type FindMemos = {
  query: string;
  label: string | null;
  /** The tag labels to choose from. Typing narrows them to those of the memos found. */
  labels: string[];
  found: Memo[];
  summary: string;
  setQuery(query: string): void;
  setLabel(label: string | null): void;
};

/** More would bury the results. */
const LABELS_SHOWN = 12;

/** Lets the screen reader echo the typed letter first. */
const TYPING_PAUSE_MS = 800;

export default function useFindMemos(): FindMemos {
  const { t } = useTranslation();
  const { speaker } = useServices();
  const memos = useAppSelector(selectMemos);
  const [query, setQuery] = useState('');
  const [label, setLabel] = useState<string | null>(null);
  const index = useMemo(() => indexMemos(memos), [memos]);
  const found = useMemo(
    () => searchMemos(index, query, label),
    [index, label, query],
  );
  const labels = label === null ? labelsOf(found, LABELS_SHOWN) : [label];
  const summary =
    found.length > 0
      ? t('home.count', { count: found.length })
      : t('find.nothing');
  const isNarrowed = query !== '' || label !== null;

  useEffect(() => {
    if (!isNarrowed) return;
    const timer = setTimeout(() => speaker.announce(summary), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isNarrowed, label, query, speaker, summary]);

  return { query, label, labels, found, summary, setQuery, setLabel };
}
