import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeError } from '@app/errors';
import type { IconName } from '@app/theme/icons';
import { useServices } from '@app/services/context';

import Page from '../Page';
import Placeholder from '../Placeholder';

type Props = {
  title: string;
  icon: IconName;
  /** Null while the answer is on its way. */
  error: Error | null;
  /** What the user can do about the error. */
  children: ReactNode;
};

/** A quick answer needs no announcement, which would talk over it. */
const NOTICEABLE_WAIT_MS = 1500;

/** Stands in for a page whose content comes from the server. */
function WaitingPage({ title, icon, error, children }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { speaker } = useServices();
  const message = error ? describeError(error, i18n) : t('common.loading');

  // Once a newer scan's screen covers this one, it says nothing more.
  useEffect(() => {
    if (error && navigation.isFocused()) speaker.announceError(message);
  }, [error, message, navigation, speaker]);

  useEffect(() => {
    if (error) return;
    const timer = setTimeout(() => {
      if (navigation.isFocused()) speaker.announce(message);
    }, NOTICEABLE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [error, message, navigation, speaker]);

  return (
    <Page title={title} footer={error && children}>
      <Placeholder icon={icon} message={message} />
    </Page>
  );
}

export default WaitingPage;
