import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { audioFile } from '@app/features/memos/audioFiles';
import Button from '@app/components/Button';
import useSound from '@app/hooks/useSound';
import { useServices } from '@app/services/context';

type Props = { audioPath: string; onFailure: (error: unknown) => void };

function ListenButton({ audioPath, onFailure }: Props): ReactElement {
  const { t } = useTranslation();
  const { files, speaker } = useServices();
  const soundId = `take/${audioPath}`;
  const isPlaying = useSound(soundId, onFailure)?.status === 'playing';

  function listen(): void {
    speaker.play(soundId, [{ audio: audioFile(files, audioPath) }]);
  }

  return (
    <Button
      icon={isPlaying ? 'stop' : 'play'}
      label={isPlaying ? t('record.stopListening') : t('record.listen')}
      onPress={isPlaying ? speaker.stop : listen}
    />
  );
}

export default ListenButton;
