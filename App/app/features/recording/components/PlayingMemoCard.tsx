import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { dateWarning, memoName } from '@app/features/memos/describeMemo';
import { listSoundId } from '@app/features/memos/playMemo';
import { selectMemos } from '@app/features/memos/slice';
import Card from '@app/components/Card';
import Icon from '@app/components/Icon';
import KeepInView from '@app/components/KeepInView';
import Row from '@app/components/Row';
import useSound from '@app/hooks/useSound';
import { useServices } from '@app/services/context';

type Props = { onFailure: (error: unknown) => void };

/** Names the memo that plays during a batch, whose own screen does not open. A press stops it. */
function PlayingMemoCard({ onFailure }: Props): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { speaker } = useServices();
  const soundId = useSyncExternalStore(speaker.onChange, speaker.getSound)?.id;
  const memo = useAppSelector(state =>
    selectMemos(state).find(({ id }) => listSoundId(id) === soundId),
  );
  const sound = useSound(listSoundId(memo?.id ?? ''), onFailure);
  if (!memo || sound?.status !== 'playing') return null;

  const name = memoName(memo, i18n);
  return (
    <KeepInView>
      <Card>
        <Row
          icon="speech"
          label={name}
          detail={dateWarning(memo, i18n) ?? t('several.playing')}
          spokenLabel={t('several.stopPlaying', { name })}
          accessory={<Icon name="stopCircle" size={34} />}
          onPress={speaker.stop}
        />
      </Card>
    </KeepInView>
  );
}

export default PlayingMemoCard;
