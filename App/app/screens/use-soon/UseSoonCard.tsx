import { type ReactElement, useCallback, useRef } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/features/app/slice';
import Card from '@app/components/Card';
import Row from '@app/components/Row';
import { useServices } from '@app/services/context';

import useDueSummary from './useDueSummary';

const ANNOUNCED_ON_KEY = 'useSoon/announcedOn';

/** Announces the message once a day, while its screen is in front. */
function useDailyAnnouncement(message: string | null): void {
  const { logger, speaker, storage } = useServices();
  const today = useAppSelector(selectToday);
  const announcedOn = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      let isCancelled = false;

      async function announce(): Promise<void> {
        if (!message) return;
        try {
          const lastDay =
            announcedOn.current ?? (await storage.get(ANNOUNCED_ON_KEY));
          if (isCancelled || lastDay === today) return;

          announcedOn.current = today;
          speaker.announce(message);
          await storage.set({ [ANNOUNCED_ON_KEY]: today });
        } catch (error) {
          // The card shows the same words, so a missed or repeated announcement is harmless.
          logger('useSoon').warn('Could not track the announcement', error);
        }
      }

      void announce();
      return () => {
        isCancelled = true;
      };
    }, [logger, message, speaker, storage, today]),
  );
}

/** Says how many things are due. It draws nothing if none is. */
function UseSoonCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useDueSummary();
  useDailyAnnouncement(summary && t('useSoon.announcement', { summary }));
  if (!summary) return null;

  return (
    <Card>
      <Row
        opens
        icon="useSoon"
        label={t('useSoon.title')}
        detail={summary}
        onPress={() => navigation.navigate('UseSoon', { dueOnly: true })}
      />
    </Card>
  );
}

export default UseSoonCard;
