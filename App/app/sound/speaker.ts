import type { DeviceServices } from '@app/services';
import type { Cue } from '@app/services/audio';

import { createPlayback, type Playback } from './playback';

/** The one way to make a sound. It keeps sounds from talking over each other. */
export type Speaker = Playback & {
  /** Tells the screen reader, once no memo plays and the microphone is closed. */
  announce(message: string): void;
  cue(cue: Cue): void;
  /** The cue for success, then the message. */
  announceSuccess(message: string): void;
  /** The cue for failure, then the message. */
  announceError(message: string): void;
  /** Stops what sounds, and drops what was waiting to be announced. */
  silence(): void;
  /** Announces, cues, then stays silent until `unmute`. */
  muteAfter(message: string): Promise<void>;
  unmute(): void;
  /** Waits for what sounds now. False if the user or a new sound cut in. */
  whenQuiet(): Promise<boolean>;
};

export function createSpeaker(services: DeviceServices): Speaker {
  const { cueSounds, haptics, keepAwake, screenReader } = services;
  const playback = createPlayback(services);
  let isMuted = false;
  let waiting: string[] = [];
  let lastAnnouncement = Promise.resolve();

  function isBusy(): boolean {
    return isMuted || playback.getSound()?.status === 'playing';
  }

  /** A screen that locks itself would cut a memo or a take short. */
  function stayAwakeWhileBusy(): void {
    keepAwake.set(isBusy());
  }

  function announceWaiting(): void {
    if (isBusy()) return;
    for (const message of waiting.splice(0)) {
      lastAnnouncement = screenReader.announce(message);
    }
  }

  function announce(message: string): void {
    waiting.push(message);
    announceWaiting();
  }

  function cue(name: Cue): void {
    haptics.trigger(name);
    if (!isMuted) void cueSounds.play(name);
  }

  function silence(): void {
    waiting = [];
    playback.stop();
  }

  playback.onChange(stayAwakeWhileBusy);
  playback.onChange(announceWaiting);

  return {
    ...playback,
    silence,
    announce,
    cue,
    play(id, parts) {
      // It would be in the take, and on iOS it would cut the microphone off.
      if (!isMuted) playback.play(id, parts);
    },
    announceSuccess(message) {
      cue('saved');
      announce(message);
    },
    announceError(message) {
      cue('failed');
      announce(message);
    },
    async muteAfter(message) {
      silence();
      isMuted = true;
      stayAwakeWhileBusy();
      await screenReader.announce(message);
      haptics.trigger('started');
      await cueSounds.play('started');
    },
    unmute() {
      isMuted = false;
      stayAwakeWhileBusy();
      announceWaiting();
    },
    async whenQuiet() {
      const playedOut = await playback.whenOver();
      await lastAnnouncement;
      return playedOut && !isBusy();
    },
  };
}
