import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@app/components/Button';
import Notice from '@app/components/Notice';
import Page, { type PageProps } from '@app/components/Page';
import Pill from '@app/components/Pill';
import ReadingCard from '@app/components/ReadingCard';
import useSound from '@app/hooks/useSound';
import { useServices } from '@app/services/context';

import useReadAloud from '../hooks/useReadAloud';
import type { Reading } from '../speakText';
import NoVoiceNotice from './NoVoiceNotice';

type Props = PageProps & {
  soundId: string;
  reading: Reading;
  /** Further rows. They come before a text of several paragraphs, which would bury them. */
  children?: ReactNode;
};

/** Shows a text that is being read aloud, with the controls for that. */
function ReadingPage({
  soundId,
  reading,
  children,
  ...page
}: Props): ReactElement {
  const sound = useSound(soundId);
  const { t } = useTranslation();
  const { speaker } = useServices();
  const { hasParagraphs, replay, skip } = useReadAloud(soundId, reading);

  const pill =
    sound?.status === 'playing' ? (
      <Pill icon="stop" label={t('common.stop')} onPress={speaker.stop} />
    ) : (
      <Pill icon="replay" label={t('reader.replay')} onPress={replay} />
    );
  const buttons = hasParagraphs && (
    <>
      <Button
        icon="previousPart"
        label={t('reader.previous')}
        spokenLabel={t('reader.previousSpoken')}
        onPress={() => skip(-1)}
      />
      <Button
        icon="nextPart"
        label={t('reader.next')}
        spokenLabel={t('reader.nextSpoken')}
        onPress={() => skip(1)}
      />
    </>
  );

  return (
    <Page {...page} initialFocus="pill" pill={pill} buttons={buttons}>
      <Notice tone="info" message={reading.preface ?? null} />
      <NoVoiceNotice lang={reading.lang} />
      {hasParagraphs && children}
      <ReadingCard
        text={reading.text}
        lang={reading.lang}
        spokenIndex={sound?.paragraph}
      />
      {!hasParagraphs && children}
    </Page>
  );
}

export default ReadingPage;
