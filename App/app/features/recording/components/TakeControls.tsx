import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import OutlineButton from '@app/components/OutlineButton';
import SideBySide from '@app/components/SideBySide';

import type { DraftEditor } from '../hooks/useDraftEditor';
import ListenButton from './ListenButton';
import TakeMeter from './TakeMeter';

type Props = { editor: DraftEditor; onRecordAgain: () => void };

/** The meter, and whatever can be done beside the big button. */
function TakeControls({ editor, onRecordAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const { action, draft, edit } = editor;
  const { stage } = editor.recorder;

  return (
    <>
      {draft.text === null && (
        <TakeMeter stage={stage} durationMs={draft.durationMs} />
      )}
      {(stage === 'ready' || stage === 'denied') && (
        <OutlineButton
          icon="typed"
          label={t('record.typeInstead')}
          onPress={() => edit({ text: '' })}
        />
      )}
      {draft.text === '' && (
        <OutlineButton
          icon="microphone"
          label={t('record.speakInstead')}
          onPress={() => edit({ text: null })}
        />
      )}
      {stage === 'unsaved' && draft.audioPath !== null && (
        <SideBySide>
          <ListenButton
            audioPath={draft.audioPath}
            onFailure={action.showError}
          />
          <OutlineButton
            icon="microphone"
            label={t('record.again')}
            onPress={onRecordAgain}
          />
        </SideBySide>
      )}
    </>
  );
}

export default TakeControls;
