import type { DeviceServices } from '@app/services';
import type {
  Playback,
  Sound,
  SoundPart,
  SpokenPart,
} from '@app/services/speaker';
import { combineUnsubscribes, createEmitter } from '@app/services/subscription';

export function createPlayback({
  logger,
  player,
  screenReader,
  speech,
}: DeviceServices): Playback {
  const log = logger('playback');
  const changes = createEmitter();
  let controller = new AbortController();
  let sound: Sound | null = null;
  /** The current part and those after it. */
  let remainingParts: SoundPart[] = [];
  let ended = Promise.resolve();

  function setSound(next: Sound | null): void {
    sound = next;
    changes.emit();
  }

  function setStatus(status: Sound['status']): void {
    if (sound) setSound({ ...sound, status });
  }

  function abortSound(): void {
    controller.abort();
    controller = new AbortController();
    if (sound) void (sound.isAudio ? player : speech).stop();
  }

  /** Resolves true at the end of the audio, and false once the signal aborts. */
  function playAudio(source: string, signal: AbortSignal): Promise<boolean> {
    return new Promise((resolve, reject) => {
      const unsubscribe = combineUnsubscribes(
        player.onEnd(() => resolve(true)),
        player.onInterruption(() => setStatus('paused')),
        player.onError(() => reject(new Error('The stream broke off'))),
      );
      signal.addEventListener('abort', () => {
        unsubscribe();
        resolve(false);
      });
      player.play(source).catch(reject);
    });
  }

  /** Resolves whether the text was said to its end. */
  async function speak(
    part: SpokenPart,
    signal: AbortSignal,
  ): Promise<boolean> {
    const { text, lang, rate, isWarning } = part;
    try {
      const result = await speech.speak(text, { lang, rate });
      if (result === 'interrupted' && isWarning && !signal.aborted)
        void screenReader.announce(text);
      return result === 'finished';
    } catch (error) {
      log.warn('The phone cannot speak, so the screen reader does', error);
      if (!signal.aborted) await screenReader.announce(text);
      return true;
    }
  }

  async function playParts(id: string, parts: SoundPart[]): Promise<void> {
    const { signal } = controller;
    remainingParts = [...parts];
    try {
      for (const part of parts) {
        const isAudio = 'audio' in part;
        // The sound starts first, so that it never waits for a screen to render.
        const playing = isAudio
          ? playAudio(part.audio, signal)
          : speak(part, signal);
        const paragraph = isAudio ? undefined : part.paragraph;
        setSound({ id, status: 'playing', paragraph, isAudio });

        const wasHeard = await playing;
        if (signal.aborted) return;
        // TalkBack can cancel our speech. Going on would skip words nobody heard.
        if (!wasHeard) return setStatus('paused');
        remainingParts.shift();
      }
      setSound(null);
    } catch (error) {
      if (signal.aborted) return;
      log.error('A recording could not be played', error);
      setStatus('failed');
    }
  }

  function play(id: string, parts: SoundPart[]): void {
    abortSound();
    ended = playParts(id, parts);
  }

  function stop(): void {
    abortSound();
    setSound(null);
  }

  async function pause(): Promise<void> {
    if (sound?.status !== 'playing') return;
    if (!sound.isAudio) return stop();

    const { signal } = controller;
    setStatus('paused');
    try {
      await player.pause();
    } catch (error) {
      log.warn('The player could not pause, so it is stopped', error);
      if (!signal.aborted) stop();
    }
  }

  async function resume(): Promise<void> {
    if (sound?.status !== 'paused') return;
    if (!sound.isAudio) return play(sound.id, remainingParts);

    const { signal } = controller;
    setStatus('playing');
    try {
      await player.resume();
    } catch (error) {
      log.error('The player could not resume', error);
      if (!signal.aborted) setStatus('failed');
    }
  }

  return {
    getSound: () => sound,
    getSignal: () => controller.signal,
    onChange: changes.subscribe,
    whenEnded: () => ended,
    play,
    pause,
    resume,
    stop,
  };
}
