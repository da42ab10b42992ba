import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import ListPage from '@app/components/ListPage';
import type { PageProps } from '@app/components/Page';
import type { SearchBarProps } from '@app/components/SearchBar';
import useAction from '@app/hooks/useAction';
import useSound from '@app/hooks/useSound';

import { dateWarning } from '../describeMemo';
import playMemo, { listSoundId } from '../playMemo';
import MemoRow from './MemoRow';

type Props = Pick<
  PageProps,
  'title' | 'exit' | 'pill' | 'buttons' | 'error'
> & {
  search?: SearchBarProps;
  memos: Memo[];
  children: ReactNode;
};

function MemoListPage({ memos, ...page }: Props): ReactElement {
  const { i18n } = useTranslation();
  const action = useAction();
  // The list owns what its rows play, so opening any memo stops it.
  const [soundId, setSoundId] = useState('');
  useSound(soundId, action.showError);

  function play(memo: Memo): void {
    setSoundId(listSoundId(memo.id));
    void action.run(async dispatch =>
      dispatch(
        playMemo(memo, {
          warnings: [dateWarning(memo, i18n)],
          soundId: listSoundId(memo.id),
        }),
      ),
    );
  }

  return (
    <ListPage
      {...page}
      error={action.error ?? page.error}
      items={memos}
      keyOf={memo => memo.id}
      renderRow={memo => <MemoRow memo={memo} onPlay={() => play(memo)} />}
    />
  );
}

export default MemoListPage;
