import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@app/components/Button';

import type { DraftEditor } from '../hooks/useDraftEditor';
import ListenButton from './ListenButton';

type Props = { editor: DraftEditor };

/** There are none while recording, or once there is text that speaking would erase. */
export function hasTakeButtons({ hasTake, stage }: DraftEditor): boolean {
  return stage === 'recorded' || !hasTake;
}

/** The secondary buttons that go with the record pill. */
function TakeButtons({ editor }: Props): ReactElement {
  const { t } = useTranslation();
  const { action, draft, recorder } = editor;

  if (draft.audioPath) {
    return (
      <>
        <ListenButton
          audioPath={draft.audioPath}
          onFailure={action.showError}
        />
        <Button
          icon="microphone"
          label={t('record.again')}
          onPress={() => recorder.start(draft.id)}
        />
      </>
    );
  }
  if (editor.stage === 'typing') {
    return (
      <Button
        icon="microphone"
        label={t('record.speakInstead')}
        onPress={editor.speakInstead}
      />
    );
  }
  return (
    <Button
      icon="typed"
      label={t('record.typeInstead')}
      onPress={editor.typeInstead}
    />
  );
}

export default TakeButtons;
