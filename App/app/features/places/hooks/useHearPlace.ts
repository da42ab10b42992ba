import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { PlaceVisit } from '@tapeko/data/placeVisit';

import { useAppDispatch } from '@app/redux/hooks';
import speakText, { type Reading } from '@app/features/text-reader/speakText';
import { countUsage } from '@app/features/usage/slice';
import { formatDate } from '@app/i18n/formats';
import { useServices } from '@app/services/context';

import visitPlace from '../visitPlace';

type HeardPlace = PlaceVisit & Reading;

type HearPlace = {
  place: HeardPlace | undefined;
  /** Null while loading. */
  error: Error | null;
  retry(): void;
  chooseLanguage(lang: string): void;
};

export default function useHearPlace(
  placeId: string,
  scanId: string,
): HearPlace {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { i18n, speaker } = useServices();
  const [lang, setLang] = useState(i18n.language);

  async function fetchAndSpeak(): Promise<HeardPlace> {
    const isCurrent = speaker.reserve();
    const { visit, isSavedCopy } = await dispatch(visitPlace(placeId, lang));
    const date = formatDate(visit.fetchedAt, i18n);
    const place = {
      ...visit,
      preface: isSavedCopy ? i18n.t('places.savedCopy', { date }) : undefined,
    };
    // A late answer must not speak over a newer scan or another screen.
    if (isCurrent() && navigation.isFocused()) {
      dispatch(speakText(scanId, place));
      dispatch(countUsage('place_heard'));
    }
    return place;
  }

  const query = useQuery({
    queryKey: ['place', scanId, lang],
    queryFn: fetchAndSpeak,
  });

  return {
    place: query.isError ? undefined : query.data,
    error: query.isFetching ? null : query.error,
    retry: query.refetch,
    chooseLanguage(chosen) {
      speaker.stop();
      if (chosen === lang) void query.refetch();
      else setLang(chosen);
    },
  };
}
