import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@app/components/Notice';
import Pill from '@app/components/Pill';
import useAction from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/context';

type Props = { availability: 'off' | 'absent' };

function NfcExplanation({ availability }: Props): ReactElement {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const action = useAction();
  const explanation = t(`errors.${availability}`);
  useAnnouncement(explanation);

  return (
    <>
      <Notice message={explanation} />
      {availability === 'off' && (
        <Pill
          icon="settings"
          label={t('scan.turnOn')}
          onPress={() => action.run(() => nfc.openSettings())}
        />
      )}
      <Notice tone="error" message={action.error} />
    </>
  );
}

export default NfcExplanation;
