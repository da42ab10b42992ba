import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import AudioPlayer from '@app/features/memos/components/AudioPlayer';
import PlayPill from '@app/features/memos/components/PlayPill';
import { deleteMemo } from '@app/features/memos/deleteMemo';
import { memoName } from '@app/features/memos/describeMemo';
import useDateWarning from '@app/features/memos/hooks/useDateWarning';
import playMemo from '@app/features/memos/playMemo';
import { getMemo } from '@app/features/memos/slice';
import SharingNotices from '@app/features/sharing/components/SharingNotices';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import ReadingCard from '@app/components/ReadingCard';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import useSound from '@app/hooks/useSound';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import MemoActions from './MemoActions';
import MemoFacts from './MemoFacts';
import useCloseWhenDeleted from './useCloseWhenDeleted';

function MemoDetailScreen({ route }: ScreenProps<'MemoDetail'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { speaker } = useServices();
  const { run, showError, error } = useAction();
  const memo = useAppSelector(state => getMemo(state, route.params.memoId));
  const warning = useDateWarning(memo);
  const sound = useSound(memo.id, showError);
  useCloseWhenDeleted(memo);

  function play(): void {
    void run(async dispatch => dispatch(playMemo(memo)));
  }

  const speechPill = sound ? (
    <Pill icon="stop" label={t('common.stop')} onPress={speaker.stop} />
  ) : (
    <Pill icon="play" label={t('player.play')} onPress={play} />
  );

  return (
    <Page
      title={memoName(memo, i18n)}
      error={error}
      initialFocus="pill"
      pill={
        memo.text === null ? (
          <PlayPill sound={sound} onPlay={play} />
        ) : (
          speechPill
        )
      }
    >
      <MemoFacts memo={memo} />
      <Notice message={warning} />
      {memo.text === null ? (
        <AudioPlayer sound={sound} onPlay={play} />
      ) : (
        <ReadingCard text={memo.text} />
      )}
      <SharingNotices memo={memo} run={run} />
      <MemoActions memo={memo} run={run} />
      <Card>
        <Row
          destructive
          label={t('memo.delete')}
          onPress={() => run(deleteMemo(memo.id))}
        />
      </Card>
    </Page>
  );
}

export default MemoDetailScreen;
