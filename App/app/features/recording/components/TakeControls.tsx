import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@app/components/Button';

import type { DraftEditor } from '../hooks/useDraftEditor';
import ListenButton from './ListenButton';

type Props = { editor: DraftEditor; onRecordAgain: () => void };

/** The secondary buttons that go with the record pill at each stage. */
function TakeControls({ editor, onRecordAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const { action, draft, edit } = editor;
  const { stage } = editor.recorder;

  return (
    <>
      {(stage === 'ready' || stage === 'denied') && (
        <Button
          icon="typed"
          label={t('record.typeInstead')}
          onPress={() => edit({ text: '' })}
        />
      )}
      {draft.text === '' && (
        <Button
          icon="microphone"
          label={t('record.speakInstead')}
          onPress={() => edit({ text: null })}
        />
      )}
      {stage === 'unsaved' && draft.audioPath !== null && (
        <>
          <ListenButton
            audioPath={draft.audioPath}
            onFailure={action.showError}
          />
          <Button
            icon="microphone"
            label={t('record.again')}
            onPress={onRecordAgain}
          />
        </>
      )}
    </>
  );
}

export default TakeControls;
