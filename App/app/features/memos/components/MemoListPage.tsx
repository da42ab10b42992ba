import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import ListPage from '@app/components/ListPage';
import type { PageProps } from '@app/components/Page';
import type { SearchBarProps } from '@app/components/SearchBar';
import useAction from '@app/hooks/useAction';
import useSound from '@app/hooks/useSound';

import { dateWarning } from '../describeMemo';
import playMemo from '../playMemo';
import MemoRow from './MemoRow';

type Props = Pick<PageProps, 'title' | 'exit' | 'pill' | 'buttons'> & {
  search?: SearchBarProps;
  memos: Memo[];
  children: ReactNode;
};

/** The list owns what its rows play, so opening any memo stops it. */
const SOUND_ID = 'memoList';

function MemoListPage({ memos, ...page }: Props): ReactElement {
  const { i18n } = useTranslation();
  const action = useAction();
  useSound(SOUND_ID, action.showError);

  function play(memo: Memo): void {
    void action.run(async dispatch =>
      dispatch(playMemo(memo, dateWarning(memo, i18n), SOUND_ID)),
    );
  }

  return (
    <ListPage
      {...page}
      error={action.error}
      items={memos}
      keyOf={memo => memo.id}
      renderRow={memo => <MemoRow memo={memo} onPlay={() => play(memo)} />}
    />
  );
}

export default MemoListPage;
