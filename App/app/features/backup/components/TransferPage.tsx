import { type ReactElement, type ReactNode, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AppThunk } from '@app/redux/store';
import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import KeepInView from '@app/components/KeepInView';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import ProgressBar from '@app/components/ProgressBar';
import ResultPage from '@app/components/ResultPage';
import useAction from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/context';
import type { OnProgress } from '@app/services/files';

import type { TransferResult } from '../TransferResult';

type Props = {
  kind: 'backup' | 'restore';
  /** Resolves null if the user cancels. */
  job: (onProgress: OnProgress) => AppThunk<Promise<TransferResult | null>>;
  children: ReactNode;
};

/** Starts a backup or a restore, shows its progress, and ends on its result. */
function TransferPage({ kind, job, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { speaker } = useServices();
  const action = useAction();
  // In whole percent, so that a large job draws the screen at most 100 times.
  const [percent, setPercent] = useState<number | null>(null);
  const [result, setResult] = useState<TransferResult | null>(null);
  // There is no progress while the user is still choosing a file.
  const isWorking = action.isRunning && percent !== null;
  const working = t(`${kind}.working`);
  useAnnouncement(isWorking ? working : null);

  async function start(): Promise<void> {
    setPercent(null);
    const finished = await action.run(
      job(fraction => setPercent(Math.round(fraction * 100))),
    );
    if (!finished) return;

    setResult(finished);
    speaker.announceSuccess(finished.title);
    speaker.announce(finished.warning ?? finished.message);
  }

  if (result) {
    return (
      <ResultPage
        title={result.title}
        message={result.message}
        initialFocus="pill"
        onDone={navigation.goBack}
      >
        <Notice message={result.warning} />
      </ResultPage>
    );
  }

  return (
    <Page
      title={t(`${kind}.title`)}
      error={action.error}
      pill={
        <Pill
          icon={kind}
          label={isWorking ? working : t(`${kind}.start`)}
          busy={isWorking}
          onPress={start}
        />
      }
    >
      {isWorking ? (
        <KeepInView>
          <Card padded>
            <AppText variant="quote" centered>
              {t('backup.percent', { percent })}
            </AppText>
            <ProgressBar label={working} fraction={percent / 100} />
          </Card>
        </KeepInView>
      ) : (
        <AppText>{t(`${kind}.explanation`)}</AppText>
      )}
      {children}
    </Page>
  );
}

export default TransferPage;
