import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import type { PlaceVisit } from '@tapeko/data/placeVisit';

import { useAppDispatch } from '@app/redux/hooks';
import speakText, { type Reading } from '@app/features/text-reader/speakText';
import { countUsage } from '@app/features/usage/slice';
import { getErrorCode } from '@app/errors';
import { formatDate } from '@app/i18n/formats';
import { languageName } from '@app/i18n/languageNames';
import onAppResume from '@app/utils/onAppResume';
import type { Routes } from '@app/routes';
import { useServices } from '@app/services/context';

import fetchPlace, { type FetchedPlace } from '../fetchPlace';
import { rememberFailure, rememberVisit } from '../rememberPlace';

type PlaceState =
  | { place: PlaceVisit; reading: Reading; error: null }
  /** The error is null while the place is loading. */
  | { place: null; reading: null; error: Error | null };

function readingOf(fetched: FetchedPlace, i18n: I18n): Reading {
  const { itemTitle: title, text, lang, fetchedAt } = fetched.place;
  if (fetched.source === 'server') return { title, text, lang };

  const date = formatDate(fetchedAt, i18n);
  const preface = fetched.unsavedLang
    ? i18n.t('places.savedInOtherLanguage', {
        date,
        language: languageName(fetched.unsavedLang),
      })
    : i18n.t('places.savedCopy', { date });
  return { preface, title, text, lang };
}

/** Fetches a place, speaks it and remembers the visit. */
export default function usePlace({
  scanId,
  placeId,
  lang,
}: Routes['PlacePlayer']): PlaceState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { i18n, lifecycle, speaker } = useServices();
  const [signal] = useState(speaker.getSignal);

  const {
    data: fetched,
    error,
    refetch,
  } = useQuery({
    queryKey: ['place', placeId, lang, scanId],
    queryFn: () => dispatch(fetchPlace(placeId, lang)),
  });

  useEffect(() => {
    if (!fetched) return;
    // A late response must not speak over a newer scan or another screen.
    // Speaking aborts the signal too, so a refetch is silent.
    if (!signal.aborted && navigation.isFocused()) {
      dispatch(speakText(scanId, readingOf(fetched, i18n)));
      dispatch(countUsage('place_heard'));
    }
    void dispatch(rememberVisit(fetched));
  }, [dispatch, fetched, i18n, navigation, scanId, signal]);

  useEffect(() => {
    if (error) void dispatch(rememberFailure(placeId, getErrorCode(error)));
  }, [dispatch, error, placeId]);

  // The screen can stay open for days, and Replay must not pass an old text off as current.
  useEffect(() => {
    if (fetched) return onAppResume(lifecycle, () => void refetch());
  }, [fetched, lifecycle, refetch]);

  if (!fetched || error) return { place: null, reading: null, error };
  return {
    place: fetched.place,
    reading: readingOf(fetched, i18n),
    error: null,
  };
}
