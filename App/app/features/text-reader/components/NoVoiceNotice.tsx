import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '@tanstack/react-query';

import Notice from '@app/components/Notice';
import useAnnouncement from '@app/hooks/useAnnouncement';
import { languageName } from '@app/i18n/languageNames';
import { useServices } from '@app/services/context';

type Props = { lang: string };

function NoVoiceNotice({ lang }: Props): ReactElement {
  const { t } = useTranslation();
  const { speech } = useServices();
  const hasVoice = useQuery({
    queryKey: ['voice', lang],
    queryFn: () => speech.hasVoice(lang),
  }).data;
  const message =
    hasVoice === false
      ? t('reader.noVoice', { language: languageName(lang) })
      : null;
  useAnnouncement(message);

  return <Notice tone="info" message={message} />;
}

export default NoVoiceNotice;
