import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import IconCircle from '@app/components/IconCircle';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import useAction from '@app/hooks/useAction';
import type { ScreenProps } from '@app/routes';

import ScanPill from '../components/ScanPill';
import useTagNotice from '../hooks/useTagNotice';

function TagNoticeScreen({
  navigation,
  route,
}: ScreenProps<'TagNotice'>): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { title, message, record, bringBack } = useTagNotice(route.params);
  const { notice } = route.params;
  const isOtherPhones = notice.kind === 'otherPhone';
  const backupMayHelp =
    notice.kind === 'failed' ? notice.backupMayHelp : isOtherPhones;

  const pill = record ? (
    <Pill
      icon="microphone"
      label={isOtherPhones ? t('notice.replace') : t('notice.record')}
      onPress={() => action.run(record)}
    />
  ) : (
    <ScanPill run={action.run} />
  );
  const buttons = (bringBack || backupMayHelp) && (
    <>
      {bringBack && (
        <Button
          icon="undo"
          label={t('deleted.undo')}
          onPress={() => action.run(bringBack)}
        />
      )}
      {backupMayHelp && (
        <Button
          label={t('restore.offer')}
          onPress={() => navigation.navigate('Restore')}
        />
      )}
    </>
  );

  return (
    <Page
      title={title}
      hero={<IconCircle icon="tagProblem" />}
      error={action.error}
      pill={pill}
      buttons={buttons}
    >
      <AppText centered>{message}</AppText>
    </Page>
  );
}

export default TagNoticeScreen;
