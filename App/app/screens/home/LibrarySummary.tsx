import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { loadLibrary } from '@app/features/memos/library';
import { selectLibraryStatus } from '@app/features/memos/slice';
import usePlanStatus from '@app/features/plans/hooks/usePlanStatus';
import { selectNfcAvailability } from '@app/features/tags/slice';
import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Heading from '@app/components/Heading';
import Notice from '@app/components/Notice';
import Placeholder from '@app/components/Placeholder';
import useAction from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';

type Props = { count: number };

/** The first step depends on NFC, as there is no Scan tag button without it. */
const EMPTY_MESSAGES = {
  on: 'home.empty',
  off: 'home.emptyNfcOff',
  absent: 'home.emptyNoNfc',
} as const;

/** Heads the list of memos, or says why there is none. */
function LibrarySummary({ count }: Props): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const status = useAppSelector(selectLibraryStatus);
  const nfcAvailability = useAppSelector(selectNfcAvailability);
  const planStatus = usePlanStatus();
  const failure = status === 'failed' ? t('errors.libraryUnreadable') : null;
  useAnnouncement(failure);

  if (failure) {
    return (
      <>
        <Notice tone="error" message={failure} />
        <Button
          label={t('common.tryAgain')}
          onPress={() => action.run(loadLibrary())}
        />
      </>
    );
  }
  if (status === 'loading') {
    return (
      <Placeholder loading icon="tagOutline" message={t('common.loading')} />
    );
  }
  if (count === 0) {
    return (
      <>
        <Placeholder
          icon="tagOutline"
          message={t(EMPTY_MESSAGES[nfcAvailability])}
        />
        <AppText variant="detail" color="secondary" centered>
          {planStatus}
        </AppText>
      </>
    );
  }
  return <Heading note={planStatus}>{t('home.count', { count })}</Heading>;
}

export default LibrarySummary;
