import type { ComponentProps, ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from 'react-i18next';

import Pill from '@app/components/Pill';
import { useServices } from '@app/services/context';

import type { DraftEditor, Stage } from '../hooks/useDraftEditor';

type Props = {
  editor: DraftEditor;
  stopLabel: string;
  onStop: () => void;
  onSave: () => void;
};

/** One button through every stage, so that the screen reader's focus never moves. */
function RecordPill({
  editor: { action, draft, recorder, stage },
  stopLabel,
  onStop,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { microphone } = useServices();
  const stopPill = { icon: 'stop', label: stopLabel, recording: true } as const;
  const savePill = {
    icon: 'done',
    label: t('common.save'),
    onPress: onSave,
  } as const;
  const pills: Record<Stage, ComponentProps<typeof Pill>> = {
    denied: {
      icon: 'settings',
      label: t('record.openSettings'),
      onPress: () => action.run(() => microphone.openSettings()),
    },
    ready: {
      icon: 'microphone',
      label: t('record.record'),
      onPress: () => recorder.start(draft.id),
    },
    // The label changes early, so that it is not read into the take.
    starting: { ...stopPill, onPress: () => {} },
    recording: { ...stopPill, onPress: onStop },
    recorded: savePill,
    typing: savePill,
  };
  const pill = pills[stage];

  return (
    <Pill
      {...pill}
      onPress={() => {
        Keyboard.dismiss();
        pill.onPress();
      }}
    />
  );
}

export default RecordPill;
