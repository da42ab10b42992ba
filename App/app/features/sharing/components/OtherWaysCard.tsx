import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import Card from '@app/components/Card';
import Row from '@app/components/Row';
import type { Action } from '@app/hooks/useAction';
import { useServices } from '@app/services/context';

import { sendAudioFile } from '../sendCopy';

type Props = { memo: Memo; run: Action['run'] };

/** The ways to share that need no link: the system's share sheet, and Family. */
function OtherWaysCard({ memo, run }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { audioPath } = memo;
  const howItTravels =
    Platform.OS === 'ios' ? t('share.byAirDrop') : t('share.byQuickShare');

  return (
    <Card
      heading={t('share.otherWays')}
      footnote={audioPath && t('share.fileFootnote')}
    >
      <Row
        opens
        icon="family"
        label={t('share.family')}
        detail={t('share.familyDetail')}
        onPress={() => navigation.navigate('Family')}
      />
      {audioPath && (
        <Row
          opens
          icon="file"
          label={t('share.sendAudio')}
          detail={howItTravels}
          onPress={() => run(() => sendAudioFile(services, memo))}
        />
      )}
    </Card>
  );
}

export default OtherWaysCard;
