import { useEffect, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/context';

import { selectSpeed, speedChosen } from '../slice';

type AudioControls = { speed: number; rewind(): void; nextSpeed(): void };

const SPEEDS = [0.75, 1, 1.25];
const REWIND_MS = 10_000;

/** Both controls fail only when the audio has just ended, which needs no message. */
export default function useAudioControls(isLoaded: boolean): AudioControls {
  const dispatch = useAppDispatch();
  const { logger, player } = useServices();
  const speed = useAppSelector(selectSpeed);
  const positionMs = useRef(0);

  useEffect(() => {
    positionMs.current = 0;
    if (!isLoaded) return;
    return player.onProgress(progress => {
      positionMs.current = progress.positionMs;
    });
  }, [isLoaded, player]);

  // The player can outlive the store, as when Android rebuilds the activity.
  useEffect(() => {
    player
      .setSpeed(speed)
      .catch(error => logger('player').warn('The speed was not set', error));
  }, [logger, player, speed]);

  return {
    speed,
    rewind() {
      player
        .seekTo(Math.max(0, positionMs.current - REWIND_MS))
        .catch(error => logger('player').warn('Rewinding failed', error));
    },
    nextSpeed() {
      const next = SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length] ?? 1;
      dispatch(speedChosen(next));
    },
  };
}
