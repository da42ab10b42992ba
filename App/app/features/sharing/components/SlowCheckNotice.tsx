import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@app/components/Notice';
import useAnnouncement from '@app/hooks/useAnnouncement';

/** A quick answer needs no announcement, which would talk over the memo. */
const NOTICEABLE_WAIT_MS = 1500;

/** Mounted while Play waits for the server. It explains the wait once that is noticeable. */
function SlowCheckNotice(): ReactElement {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  const message = isSlow ? t('share.checking') : null;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), NOTICEABLE_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Notice tone="info" message={message} />;
}

export default SlowCheckNotice;
