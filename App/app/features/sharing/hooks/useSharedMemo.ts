import { useEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { SharedMemo } from '@tapeko/data/api/shares';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/features/settings/slice';
import { countUsage } from '@app/features/usage/slice';
import { getSharedMemo, isShareGone } from '@app/api/shares';
import { AppError } from '@app/errors';
import type { Services } from '@app/services';
import { useServices } from '@app/services/context';

type SharedMemoPlayer = {
  /** Undefined while loading and after an error. */
  title: string | undefined;
  error: Error | null;
  play(): void;
};

async function fetchSharedMemo(
  services: Services,
  shareId: string,
): Promise<SharedMemo> {
  try {
    return await getSharedMemo(services, shareId);
  } catch (cause) {
    throw new AppError(isShareGone(cause) ? 'shareGone' : 'shareOffline', {
      cause,
    });
  }
}

/** Fetches a shared memo, and plays it each time it arrives. */
export default function useSharedMemo(
  shareId: string,
  scanId: string,
): SharedMemoPlayer {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const services = useServices();
  const { i18n, speaker } = services;
  const { autoPlay } = useAppSelector(selectSettings);
  const request = useRef({ shouldPlay: autoPlay, signal: speaker.getSignal() });

  const query = useQuery({
    queryKey: ['share', shareId, scanId],
    queryFn: () => fetchSharedMemo(services, shareId),
  });
  const { data: memo } = query;
  const title = memo?.title || i18n.t('share.sharedMemo');

  useEffect(() => {
    const { shouldPlay, signal } = request.current;
    // A late response must not play over a newer scan or another screen.
    if (!memo || signal.aborted || !navigation.isFocused()) return;
    if (!shouldPlay) return speaker.announce(title);
    speaker.play(scanId, [{ audio: memo.mediaUrl }]);
    dispatch(countUsage('share_played'));
  }, [dispatch, memo, navigation, scanId, speaker, title]);

  return {
    title: query.isSuccess ? title : undefined,
    error: query.isFetching ? null : query.error,
    // Each play fetches again, so a listener never hears a replaced or revoked memo.
    play() {
      request.current = { shouldPlay: true, signal: speaker.getSignal() };
      void query.refetch();
    },
  };
}
