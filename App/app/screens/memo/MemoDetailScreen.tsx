import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/features/app/slice';
import AudioPlayer from '@app/features/memos/components/AudioPlayer';
import PlayPill from '@app/features/memos/components/PlayPill';
import { memoLanguage, memoName } from '@app/features/memos/describeMemo';
import { getMemo, selectHasTag } from '@app/features/memos/slice';
import { newContents } from '@app/features/recording/openRecord';
import ScanNextButton from '@app/features/scan/components/ScanNextButton';
import Button from '@app/components/Button';
import Card from '@app/components/Card';
import Page from '@app/components/Page';
import ReadingCard from '@app/components/ReadingCard';
import useAction from '@app/hooks/useAction';
import useSound from '@app/hooks/useSound';
import type { ScreenProps } from '@app/routes';

import MemoActions from './MemoActions';
import MemoBadges from './MemoBadges';
import MemoNotice from './MemoNotice';
import MoveRow from './MoveRow';
import useCloseWhenDeleted from './useCloseWhenDeleted';
import usePlayMemo from './usePlayMemo';

function MemoDetailScreen({ route }: ScreenProps<'MemoDetail'>): ReactElement {
  const { t, i18n } = useTranslation();
  const action = useAction();
  const memo = useAppSelector(state => getMemo(state, route.params.memoId));
  const hasTag = useAppSelector(state => selectHasTag(state, memo));
  const sound = useSound(memo.id, action.showError);
  const play = usePlayMemo(action);
  // Relative dates such as "Use today" must change at midnight.
  useAppSelector(selectToday);
  useCloseWhenDeleted(memo);

  return (
    <Page
      title={memoName(memo, i18n)}
      error={action.error}
      initialFocus="pill"
      buttons={
        <>
          <Button
            icon="newContents"
            label={t('memo.newContents')}
            onPress={() => action.run(newContents(memo.id))}
          />
          <ScanNextButton run={action.run} />
        </>
      }
      pill={
        <PlayPill
          sound={sound}
          isSpeech={memo.text !== null}
          onPlay={() => play(memo)}
        />
      }
    >
      <MemoBadges memo={memo} />
      <MemoNotice memo={memo} hasTag={hasTag} action={action} />
      {!hasTag && (
        <Card>
          <MoveRow memoId={memo.id} run={action.run} />
        </Card>
      )}
      {memo.text === null ? (
        <AudioPlayer
          sound={sound}
          durationMs={memo.durationMs}
          onPlay={() => play(memo)}
        />
      ) : (
        <ReadingCard
          text={memo.text}
          lang={memoLanguage(memo, i18n)}
          spokenIndex={sound?.paragraph}
        />
      )}
      <MemoActions memo={memo} hasTag={hasTag} run={action.run} />
    </Page>
  );
}

export default MemoDetailScreen;
