import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isSameDay } from 'date-fns/isSameDay';

import type { Memo, MemoVersion } from '@tapeko/data/memos/memo';

import { deleteMemo } from '@app/features/memos/deleteMemo';
import { describeDay, memoName } from '@app/features/memos/describeMemo';
import lockTag from '@app/features/memos/lockTag';
import undoReplace from '@app/features/memos/undoReplace';
import { replaceContent } from '@app/features/recording/openRecord';
import Card from '@app/components/Card';
import Row from '@app/components/Row';
import type { Action } from '@app/hooks/useAction';
import { formatDate, formatShortDate, formatTime } from '@app/i18n/formats';

import MoveRow from './MoveRow';

type Props = { memo: Memo; hasTag: boolean; run: Action['run'] };

function MemoActions({ memo, hasTag, run }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const {
    id: memoId,
    createdAt,
    recordedAt,
    updatedAt,
    previous,
    useBy,
  } = memo;
  const isTyped = memo.text !== null;

  const otherDates = [
    !isSameDay(createdAt, recordedAt) &&
      describeDay('firstMade', createdAt, i18n),
    !isSameDay(updatedAt, recordedAt) &&
      describeDay('changed', updatedAt, i18n),
  ];

  function describeUndo(version: MemoVersion): string {
    const name = memoName({ ...memo, ...version }, i18n);
    if (name !== memoName(memo, i18n)) return t('memo.undoToName', { name });

    const date = formatDate(version.recordedAt, i18n);
    return t('memo.undoToDate', {
      date: isSameDay(version.recordedAt, recordedAt)
        ? `${date}, ${formatTime(version.recordedAt, i18n)}`
        : date,
    });
  }

  return (
    <>
      <Card>
        <Row
          opens
          icon={isTyped ? 'typed' : 'microphone'}
          label={isTyped ? t('memo.editText') : t('memo.replace')}
          detail={describeDay(
            isTyped ? 'written' : 'created',
            recordedAt,
            i18n,
          )}
          onPress={() => run(replaceContent(memoId))}
        />
        {previous && (
          <Row
            icon="undo"
            label={t('memo.undoReplace')}
            detail={describeUndo(previous)}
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
          value={useBy ? formatShortDate(useBy, i18n) : t('useBy.none')}
          spokenLabel={`${t('useBy.title')}, ${useBy ? formatDate(useBy, i18n) : t('useBy.none')}`}
          onPress={() => navigation.navigate('UseBy', { memoId })}
        />
        <Row
          opens
          icon="share"
          label={t('share.title')}
          onPress={() => navigation.navigate('Share', { memoId })}
        />
        {hasTag && <MoveRow memoId={memoId} run={run} />}
        {hasTag && !memo.locked && (
          <Row
            opens
            icon="lock"
            label={t('memo.lock')}
            onPress={() => run(lockTag(memoId))}
          />
        )}
      </Card>
      <Card footnote={otherDates.filter(Boolean).join('\n')}>
        <Row
          destructive
          label={t('memo.delete')}
          onPress={() => run(deleteMemo(memoId))}
        />
      </Card>
    </>
  );
}

export default MemoActions;
