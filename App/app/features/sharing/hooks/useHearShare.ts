import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/features/settings/slice';
import { countUsage } from '@app/features/usage/slice';
import { AppError } from '@app/errors';
import { useServices } from '@app/services/context';

import { isShareGone } from '../shareJobs';

type HearShare = {
  /** Undefined while loading and after an error. */
  title: string | undefined;
  error: Error | null;
  play(): void;
};

export default function useHearShare(
  shareId: string,
  scanId: string,
): HearShare {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { api, i18n, speaker } = useServices();
  const wantsSound = useRef(useAppSelector(selectSettings).autoPlay);

  async function fetchAndPlay(): Promise<string> {
    const isCurrent = speaker.reserve();
    const shared = await api.getSharedMemo(shareId).catch(error => {
      throw new AppError(isShareGone(error) ? 'shareGone' : 'shareOffline');
    });
    const title = shared.title || i18n.t('share.sharedMemo');
    // A late answer must not play over a newer scan or another screen.
    if (!isCurrent() || !navigation.isFocused()) return title;

    if (wantsSound.current) {
      speaker.play(scanId, [{ audio: shared.mediaUrl }]);
      dispatch(countUsage('share_played'));
    } else {
      speaker.announce(title);
    }
    return title;
  }

  const query = useQuery({
    queryKey: ['share', scanId],
    queryFn: fetchAndPlay,
  });

  return {
    title: query.isError ? undefined : query.data,
    error: query.isFetching ? null : query.error,
    // Each play asks again, so a listener never hears a replaced or revoked memo.
    play() {
      wantsSound.current = true;
      void query.refetch();
    },
  };
}
