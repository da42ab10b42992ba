import type { ComponentProps, ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from 'react-i18next';

import Pill from '@app/components/Pill';
import useTools from '@app/hooks/useTools';

import type { RecordStage } from '../stage';

type Props = {
  stage: RecordStage;
  stopLabel: string;
  record: () => void;
  stop: () => void;
  save: () => void;
};

/** One button through every stage, so that the screen reader's focus never moves. */
function RecordPill({
  stage,
  stopLabel,
  record,
  stop,
  save,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { microphone } = useTools();
  const pills: Record<RecordStage, ComponentProps<typeof Pill>> = {
    denied: {
      icon: 'settings',
      label: t('record.openSettings'),
      onPress: () => microphone.openSettings(),
    },
    ready: { icon: 'microphone', label: t('record.record'), onPress: record },
    recording: {
      icon: 'stop',
      label: stopLabel,
      onPress: stop,
      recording: true,
    },
    unsaved: { icon: 'done', label: t('common.save'), onPress: save },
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
