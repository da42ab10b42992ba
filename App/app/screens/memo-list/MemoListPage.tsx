import type { ReactElement } from 'react';

import type { Memo } from '@tapeko/data/memos/memo';

import ListPage from '@app/components/ListPage';
import type { PageProps } from '@app/components/Page';

import MemoRow, { type RowDetail } from './MemoRow';
import usePlayFromList from './usePlayFromList';

type Props = PageProps & { memos: Memo[]; rowDetail?: RowDetail };

function MemoListPage({ memos, rowDetail, ...page }: Props): ReactElement {
  const { play, error } = usePlayFromList();

  return (
    <ListPage
      {...page}
      error={error ?? page.error}
      items={memos}
      keyOf={memo => memo.id}
      renderRow={memo => (
        <MemoRow memo={memo} detail={rowDetail} onPlay={() => play(memo)} />
      )}
    />
  );
}

export default MemoListPage;
