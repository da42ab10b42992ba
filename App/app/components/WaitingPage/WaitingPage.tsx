import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeError } from '@app/errors';
import type { IconName } from '@app/theme/icons';
import { useServices } from '@app/services/context';

import KeepInView from '../KeepInView';
import Page, { type PageProps } from '../Page';
import Placeholder from '../Placeholder';

type Props = Pick<PageProps, 'title' | 'pill' | 'buttons' | 'children'> & {
  icon: IconName;
  /** Null while the answer is on its way. */
  error: Error | null;
};

/** A quick answer needs no announcement, which would talk over it. */
const NOTICEABLE_WAIT_MS = 1500;

/**
 * Stands in for a page whose content comes from the server. The pill, buttons
 * and children say what to do about an error, and are shown only with one.
 */
function WaitingPage({
  title,
  icon,
  error,
  pill,
  buttons,
  children,
}: Props): ReactElement {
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
    <Page title={title} pill={error && pill} buttons={error && buttons}>
      <KeepInView enabled={error !== null} style={styles.message}>
        <Placeholder icon={icon} loading={!error} message={message} />
      </KeepInView>
      {error && children}
    </Page>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 1 } });

export default WaitingPage;
