import { useEffect, useEffectEvent, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { dateWarning } from '@app/features/memos/describeMemo';
import { selectSettings } from '@app/features/settings/slice';
import { countUsage } from '@app/features/usage/slice';
import { getSharedMemo } from '@app/api/shares';
import { AppError } from '@app/errors';
import type { Services } from '@app/services';
import { useServices } from '@app/services/context';
import type { SoundPart } from '@app/services/speaker';

import shareErrorCode from '../shareErrorCode';

type PlayableShare = { name: string; useBy: string | null; mediaUrl: string };

type SharedMemoPlayer = {
  /** Undefined while loading and after an error. */
  memo: PlayableShare | undefined;
  error: Error | null;
  isFetching: boolean;
  /** Goes on from a pause if the recording is unchanged, and else plays it from its start. */
  play(): Promise<void>;
  /** Resolves whether the loaded recording is still the latest. If not, the latest is played. */
  checkRecording(): Promise<boolean>;
};

async function fetchSharedMemo(
  services: Services,
  shareId: string,
): Promise<PlayableShare> {
  const { i18n, network } = services;
  if (!network.isOnline()) throw new AppError('shareOffline');
  try {
    const { title, useBy, mediaUrl } = await getSharedMemo(services, shareId);
    return {
      name: title || i18n.t('share.sharedMemo'),
      useBy: useBy || null,
      mediaUrl,
    };
  } catch (cause) {
    throw new AppError(
      network.isOnline() ? shareErrorCode(cause) : 'shareOffline',
      { cause },
    );
  }
}

/** Plays a shared memo. It asks the server each time, so a replaced or revoked one is never heard. */
export default function useSharedMemo(
  shareId: string,
  scanId: string,
): SharedMemoPlayer {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const services = useServices();
  const { i18n, lifecycle, speaker } = services;
  const { autoPlay, speechRate } = useAppSelector(selectSettings);
  const lastHeard = useRef<PlayableShare>(null);

  const query = useQuery({
    queryKey: ['share', shareId, scanId],
    queryFn: () => fetchSharedMemo(services, shareId),
  });

  /** Resolves null after an error, or if the user has moved on meanwhile. */
  async function fetchLatest(): Promise<PlayableShare | null> {
    const signal = speaker.getSignal();
    let hasLeftApp = false;
    const unsubscribe = lifecycle.onChange(appState => {
      if (appState === 'background') hasLeftApp = true;
    });
    const result = await query.refetch({ cancelRefetch: false });
    unsubscribe();

    if (signal.aborted || hasLeftApp || !navigation.isFocused()) return null;
    if (result.isSuccess) return result.data;
    speaker.stop();
    return null;
  }

  function playFromStart(memo: PlayableShare): void {
    const parts: SoundPart[] = [{ audio: memo.mediaUrl }];
    const text = dateWarning(memo, i18n);
    if (text)
      parts.unshift({
        text,
        lang: i18n.language,
        rate: speechRate,
        isWarning: true,
      });

    lastHeard.current = memo;
    speaker.play(scanId, parts);
    dispatch(countUsage('share_played'));
  }

  async function checkRecording(): Promise<boolean> {
    const memo = await fetchLatest();
    if (!memo) return false;

    const sound = speaker.getSound();
    const isLoaded =
      sound?.id === scanId && sound.isAudio && sound.status !== 'failed';
    if (
      isLoaded &&
      memo.mediaUrl === lastHeard.current?.mediaUrl &&
      !hasNewWarning(memo)
    )
      return true;
    playFromStart(memo);
    return false;
  }

  /** A warning is spoken before the recording, so a new one starts the memo again. */
  function hasNewWarning(memo: PlayableShare): boolean {
    return (
      memo.useBy !== lastHeard.current?.useBy &&
      dateWarning(memo, i18n) !== null
    );
  }

  async function play(): Promise<void> {
    if (await checkRecording()) speaker.resume();
  }

  const handleOpen = useEffectEvent(async (signal: AbortSignal) => {
    const memo = await fetchLatest();
    if (!memo || signal.aborted) return;
    if (autoPlay) return playFromStart(memo);
    speaker.announce(
      [dateWarning(memo, i18n), memo.name].filter(Boolean).join(' '),
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    void handleOpen(controller.signal);
    return () => controller.abort();
  }, [scanId]);

  return {
    memo: query.isSuccess ? query.data : undefined,
    error: query.isFetching ? null : query.error,
    isFetching: query.isFetching,
    play,
    checkRecording,
  };
}
