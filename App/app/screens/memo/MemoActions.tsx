import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import lockTag from '@app/features/memos/lockTag';
import moveToNewTag from '@app/features/memos/moveToNewTag';
import undoReplace from '@app/features/memos/undoReplace';
import { replaceContent } from '@app/features/recording/openRecord';
import Card from '@app/components/Card';
import Row from '@app/components/Row';
import type { Action } from '@app/hooks/useAction';

type Props = { memo: Memo; run: Action['run'] };

/** What an owner can do to a memo, short of deleting it. */
function MemoActions({ memo, run }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memoId = memo.id;

  return (
    <Card>
      <Row
        opens
        icon={memo.audioPath ? 'microphone' : 'typed'}
        label={memo.audioPath ? t('memo.replace') : t('memo.editText')}
        onPress={() => run(replaceContent(memoId))}
      />
      {memo.previous && (
        <Row
          icon="undo"
          label={t('memo.undoReplace')}
          onPress={() => run(undoReplace(memoId))}
        />
      )}
      <Row
        opens
        icon="edit"
        label={t('memo.editTitle')}
        onPress={() => navigation.navigate('EditMemo', { memoId })}
      />
      <Row
        opens
        icon="useBy"
        label={t('useBy.title')}
        onPress={() => navigation.navigate('UseBy', { memoId })}
      />
      <Row
        opens
        icon="share"
        label={t('share.title')}
        onPress={() => navigation.navigate('Share', { memoId })}
      />
      <Row
        opens
        icon="move"
        label={t('memo.move')}
        onPress={() => run(moveToNewTag(memoId))}
      />
      {!memo.locked && (
        <Row
          opens
          icon="lock"
          label={t('memo.lock')}
          onPress={() => run(lockTag(memoId))}
        />
      )}
    </Card>
  );
}

export default MemoActions;
