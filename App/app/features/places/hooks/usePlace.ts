import { useEffect, useMemo, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { PlaceVisit } from '@tapeko/data/placeVisit';

import { useAppDispatch } from '@app/redux/hooks';
import speakText, { type Reading } from '@app/features/text-reader/speakText';
import { countUsage } from '@app/features/usage/slice';
import { formatDate } from '@app/i18n/formats';
import { useServices } from '@app/services/context';

import fetchPlace from '../fetchPlace';

type PlacePlayer = {
  place: (PlaceVisit & Reading) | undefined;
  /** Null while loading. */
  error: Error | null;
  retry(): void;
  chooseLanguage(lang: string): void;
};

/** Fetches a place, and speaks it each time it arrives. */
export default function usePlace(placeId: string, scanId: string): PlacePlayer {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { i18n, speaker } = useServices();
  const [lang, setLang] = useState(i18n.language);
  const signal = useRef(speaker.getSignal());

  const query = useQuery({
    queryKey: ['place', placeId, lang, scanId],
    queryFn: () => dispatch(fetchPlace(placeId, lang)),
  });

  const place = useMemo(() => {
    if (!query.data) return undefined;
    const { visit, isSavedCopy } = query.data;
    const date = formatDate(visit.fetchedAt, i18n);
    return {
      ...visit,
      preface: isSavedCopy ? i18n.t('places.savedCopy', { date }) : undefined,
    };
  }, [i18n, query.data]);

  useEffect(() => {
    // A late response must not speak over a newer scan or another screen.
    if (!place || signal.current.aborted || !navigation.isFocused()) return;
    dispatch(speakText(scanId, place));
    dispatch(countUsage('place_heard'));
  }, [dispatch, navigation, place, scanId]);

  function chooseLanguage(chosen: string): void {
    speaker.stop();
    signal.current = speaker.getSignal();
    if (chosen === lang) void query.refetch();
    else setLang(chosen);
  }

  return {
    place: query.isError ? undefined : place,
    error: query.isFetching ? null : query.error,
    retry: () => chooseLanguage(lang),
    chooseLanguage,
  };
}
