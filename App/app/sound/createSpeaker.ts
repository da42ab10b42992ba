import type { DeviceServices } from '@app/services';
import type { Cue } from '@app/services/audio';
import type { Speaker } from '@app/services/speaker';

import { createPlayback } from './createPlayback';

export function createSpeaker(services: DeviceServices): Speaker {
  const { cueSounds, haptics, keepAwake, screenReader } = services;
  const playback = createPlayback(services);
  let isMuted = false;
  let queuedMessages: string[] = [];
  let lastAnnouncement = Promise.resolve();

  function isPlaying(): boolean {
    return playback.getSound()?.status === 'playing';
  }

  function isBusy(): boolean {
    return isMuted || isPlaying();
  }

  function flushMessages(): void {
    if (isBusy()) return;
    for (const message of queuedMessages.splice(0)) {
      lastAnnouncement = screenReader.announce(message);
    }
  }

  function handleBusyChange(): void {
    // A screen that locks itself would cut a memo or a recording short.
    keepAwake.set(isBusy());
    flushMessages();
  }

  function announce(message: string): void {
    queuedMessages.push(message);
    flushMessages();
  }

  function cue(name: Cue): void {
    haptics.trigger(name);
    if (!isMuted) void cueSounds.play(name);
  }

  playback.onChange(handleBusyChange);

  return {
    ...playback,
    announce,
    cue,
    play(id, parts) {
      // The sound would be recorded, and on iOS it would cut the microphone off.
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
    silence() {
      queuedMessages = [];
      playback.stop();
    },
    setMuted(muted) {
      isMuted = muted;
      handleBusyChange();
    },
    async whenQuiet() {
      const signal = playback.getSignal();
      if (isPlaying()) await playback.whenEnded();
      await lastAnnouncement;
      return !signal.aborted && !isBusy();
    },
  };
}
