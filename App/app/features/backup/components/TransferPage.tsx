import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import KeepInView from '@app/components/KeepInView';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import ProgressBar from '@app/components/ProgressBar';
import useAnnouncement from '@app/hooks/useAnnouncement';

import useTransfer, { type TransferJob } from '../hooks/useTransfer';

type Props = {
  kind: 'backup' | 'restore';
  job: TransferJob;
  children: ReactNode;
};

function TransferPage({ kind, job, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { fraction, summary, error, start } = useTransfer(job);
  const working = t(`${kind}.working`);
  useAnnouncement(fraction === null ? null : working);

  return (
    <Page
      title={t(`${kind}.title`)}
      error={error}
      pill={
        <Pill
          icon={kind}
          label={fraction === null ? t(`${kind}.start`) : working}
          busy={fraction !== null}
          onPress={start}
        />
      }
    >
      <Notice tone="done" message={summary} />
      <AppText>{t(`${kind}.explanation`)}</AppText>
      {children}
      {fraction !== null && (
        <KeepInView>
          <ProgressBar label={working} fraction={fraction} />
        </KeepInView>
      )}
    </Page>
  );
}

export default TransferPage;
