import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../AppText';
import IconCircle from '../IconCircle';
import Page, { type PageProps } from '../Page';
import Pill from '../Pill';

type Props = Pick<
  PageProps,
  'title' | 'exit' | 'initialFocus' | 'buttons' | 'children'
> & {
  /** One sentence on what the result means for the user. */
  message: string;
  onDone: () => void;
};

/** The end of a job that went well. Its title says what was done. */
function ResultPage({
  message,
  onDone,
  children,
  ...page
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Page
      {...page}
      hero={<IconCircle icon="tick" color="green" />}
      pill={<Pill icon="done" label={t('common.done')} onPress={onDone} />}
    >
      <AppText centered>{message}</AppText>
      {children}
    </Page>
  );
}

export default ResultPage;
