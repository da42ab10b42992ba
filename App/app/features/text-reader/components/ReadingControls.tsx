import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import OutlineButton from '@app/components/OutlineButton';
import Pill from '@app/components/Pill';
import SideBySide from '@app/components/SideBySide';
import { useServices } from '@app/services/context';

import useReadAloud from '../hooks/useReadAloud';
import type { Reading } from '../speakText';

type Props = { soundId: string; reading: Reading };

function ReadingControls({ soundId, reading }: Props): ReactElement {
  const { t } = useTranslation();
  const { speaker } = useServices();
  const { hasParagraphs, replay, skip } = useReadAloud(soundId, reading);

  return (
    <>
      <Pill icon="replay" label={t('reader.replay')} onPress={replay} />
      {hasParagraphs && (
        <SideBySide>
          <OutlineButton
            icon="previousPart"
            label={t('reader.previous')}
            spokenLabel={t('reader.previousSpoken')}
            onPress={() => skip(-1)}
          />
          <OutlineButton
            icon="nextPart"
            label={t('reader.next')}
            spokenLabel={t('reader.nextSpoken')}
            onPress={() => skip(1)}
          />
        </SideBySide>
      )}
      <OutlineButton
        icon="stop"
        label={t('common.stop')}
        onPress={speaker.stop}
      />
    </>
  );
}

export default ReadingControls;
