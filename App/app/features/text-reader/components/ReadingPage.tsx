import type { ReactElement, ReactNode } from 'react';

import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import type { PageTopProps } from '@app/components/Page/PageTop';
import ReadingCard from '@app/components/ReadingCard';
import useSound from '@app/hooks/useSound';

import type { Reading } from '../speakText';
import NoVoiceNotice from './NoVoiceNotice';
import ReadingControls from './ReadingControls';

type Props = PageTopProps & {
  soundId: string;
  reading: Reading;
  /** Further controls. */
  children?: ReactNode;
};

/** A longer text would push the controls out of view, so they come before it. */
const LONG_TEXT = 300;

/** Shows a text that is being read aloud, with the controls for that. */
function ReadingPage({
  soundId,
  reading,
  children,
  ...top
}: Props): ReactElement {
  const sound = useSound(soundId);
  const isLong = reading.text.length > LONG_TEXT;
  const controls = (
    <>
      <ReadingControls soundId={soundId} reading={reading} />
      {children}
    </>
  );

  return (
    <Page {...top} footer={!isLong && controls}>
      <Notice tone="info" message={reading.preface ?? null} />
      <NoVoiceNotice lang={reading.lang} />
      {isLong && controls}
      <ReadingCard
        text={reading.text}
        lang={reading.lang}
        spokenIndex={sound?.paragraph}
      />
    </Page>
  );
}

export default ReadingPage;
