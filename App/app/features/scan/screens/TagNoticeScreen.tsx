import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Card from '@app/components/Card';
import IconCircle from '@app/components/IconCircle';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import type { IconName } from '@app/theme/icons';
import type { ScreenProps, TagNotice } from '@app/routes';

import ScanNextButton from '../components/ScanNextButton';
import ScanPill from '../components/ScanPill';
import useLeaveStaleNotice from '../hooks/useLeaveStaleNotice';
import useTagNotice from '../hooks/useTagNotice';

const ICONS: Record<TagNotice['kind'], IconName> = {
  otherPhone: 'phone',
  formerTag: 'move',
  deletedMemo: 'delete',
  damaged: 'warning',
  readOnly: 'lock',
  tooSmall: 'tagProblem',
  unsupported: 'tagProblem',
  failed: 'error',
};

function TagNoticeScreen({
  navigation,
  route,
}: ScreenProps<'TagNotice'>): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { title, message, record, replace, bringBack } = useTagNotice(
    route.params,
  );
  useLeaveStaleNotice(route.params);
  const { kind } = route.params.notice;

  const pill = record ? (
    <Pill
      icon="microphone"
      label={t('notice.record')}
      onPress={() => action.run(record)}
    />
  ) : (
    <ScanPill run={action.run} />
  );
  const buttons = (bringBack || record) && (
    <>
      {bringBack && (
        <Button
          icon="undo"
          label={t('deleted.undo')}
          onPress={() => action.run(bringBack)}
        />
      )}
      {record && <ScanNextButton run={action.run} />}
    </>
  );

  return (
    <Page
      title={title}
      hero={<IconCircle icon={ICONS[kind]} />}
      error={action.error}
      pill={pill}
      buttons={buttons}
    >
      <AppText centered>{message}</AppText>
      <Card>
        {(kind === 'otherPhone' || kind === 'damaged') && (
          <Row
            opens
            icon="restore"
            label={t('restore.offer')}
            onPress={() => navigation.navigate('Restore')}
          />
        )}
        {kind === 'otherPhone' && (
          <Row
            opens
            icon="family"
            label={t('notice.family')}
            onPress={() => navigation.navigate('Family')}
          />
        )}
        {replace && (
          <Row
            destructive
            icon="microphone"
            label={t('notice.replace')}
            onPress={() => action.run(replace)}
          />
        )}
      </Card>
    </Page>
  );
}

export default TagNoticeScreen;
