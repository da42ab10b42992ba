import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@app/components/Button';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Page, { type PageProps } from '@app/components/Page';
import Pill from '@app/components/Pill';
import ReadingCard from '@app/components/ReadingCard';
import Row from '@app/components/Row';
import { useServices } from '@app/services/context';

import useReadAloud from '../hooks/useReadAloud';
import type { Reading } from '../speakText';
import NoVoiceNotice from './NoVoiceNotice';

type Props = Omit<PageProps, 'pill' | 'buttons'> & {
  soundId: string;
  reading: Reading;
  /** A few quiet words under the text, such as its language. */
  caption?: string;
  /** Rows above the text. */
  children?: ReactNode;
  /** Rows below the text. */
  footer?: ReactNode;
  /** Stands beside the pill of a one-paragraph text. */
  scanNextButton?: ReactNode;
  /** Ends a longer text, whose buttons are Previous and Next. */
  scanNextRow?: ReactNode;
};

/** Shows a text that `speakText` reads aloud, with the controls for that. */
function ReadingPage({
  soundId,
  reading,
  caption,
  children,
  footer,
  scanNextButton,
  scanNextRow,
  ...page
}: Props): ReactElement {
  const { t } = useTranslation();
  const { speaker } = useServices();
  const { isLong, isSpeaking, canContinue, currentParagraph, replay, skip } =
    useReadAloud(soundId, reading);

  function renderPill(): ReactElement {
    if (isSpeaking)
      return (
        <Pill icon="stop" label={t('common.stop')} onPress={speaker.stop} />
      );
    if (canContinue)
      return (
        <Pill
          icon="play"
          label={t('reader.continue')}
          onPress={speaker.resume}
        />
      );
    return <Pill icon="replay" label={t('reader.replay')} onPress={replay} />;
  }

  const skipButtons = (
    <>
      <Button
        repeatable
        icon="previousPart"
        label={t('reader.previous')}
        spokenLabel={t('reader.previousSpoken')}
        onPress={() => skip(-1)}
      />
      <Button
        repeatable
        icon="nextPart"
        label={t('reader.next')}
        spokenLabel={t('reader.nextSpoken')}
        onPress={() => skip(1)}
      />
    </>
  );

  return (
    <Page
      {...page}
      initialFocus="pill"
      pill={renderPill()}
      buttons={isLong ? skipButtons : scanNextButton}
    >
      <Notice tone="info" message={reading.preface} />
      <NoVoiceNotice lang={reading.lang} />
      {children}
      <ReadingCard
        text={reading.text}
        lang={reading.lang}
        caption={caption}
        spokenIndex={currentParagraph}
      />
      {canContinue && (
        <Card>
          <Row icon="replay" label={t('reader.replay')} onPress={replay} />
        </Card>
      )}
      {footer}
      {isLong && scanNextRow}
    </Page>
  );
}

export default ReadingPage;
