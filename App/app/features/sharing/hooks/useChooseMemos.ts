import { useMemo, useState } from 'react';

import type { Memo } from '@tapeko/data/memos/memo';

import { useAppSelector } from '@app/redux/hooks';
import { selectMemos } from '@app/features/memos/slice';

type ChooseMemos = {
  /** The user's own memos, with the suggested ones first. */
  memos: Memo[];
  chosenIds: string[];
  isChosen(id: string): boolean;
  toggle(id: string): void;
};

export default function useChooseMemos(suggestedIds: string[]): ChooseMemos {
  const library = useAppSelector(selectMemos);
  const [chosen, setChosen] = useState(() => new Set(suggestedIds));

  const memos = useMemo(() => {
    const suggested = new Set(suggestedIds);
    const own = library.filter(memo => !memo.received);
    return [
      ...own.filter(memo => suggested.has(memo.id)),
      ...own.filter(memo => !suggested.has(memo.id)),
    ];
  }, [library, suggestedIds]);

  return {
    memos,
    chosenIds: memos.map(memo => memo.id).filter(id => chosen.has(id)),
    isChosen: id => chosen.has(id),
    toggle(id) {
      const next = new Set(chosen);
      if (chosen.has(id)) next.delete(id);
      else next.add(id);
      setChosen(next);
    },
  };
}
