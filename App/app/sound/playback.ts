import type { DeviceServices } from '@app/services';
import {
  combineUnsubscribes,
  createEmitter,
  type Subscribe,
} from '@app/services/subscription';

type SpokenPart = { text: string; lang: string; rate: number };
export type SoundPart = (SpokenPart | { audio: string }) & {
  paragraph?: number;
};

export type Sound = {
  /** Lets a screen tell its own sound from another's. */
  id: string;
  status: 'playing' | 'paused' | 'failed';
  /** Which paragraph of a text is being spoken. */
  paragraph?: number;
  isAudio: boolean;
};

export type Playback = {
  getSound(): Sound | null;
  onChange: Subscribe;
  /** Plays the parts in order, in place of whatever sounds. */
  play(id: string, parts: SoundPart[]): void;
  /** Speech cannot be paused, so it stops. */
  pause(): void;
  resume(): void;
  stop(): void;
  /**
   * Call it before waiting for something to play. The function it returns is
   * true until any sound is played or stopped, as by a newer scan.
   */
  reserve(): () => boolean;
  /** False if the sound was stopped or replaced before its end. */
  whenOver(): Promise<boolean>;
};

export function createPlayback({
  player,
  speech,
  screenReader,
}: DeviceServices): Playback {
  const changes = createEmitter();
  let sound: Sound | null = null;
  let turn = 0;
  let over = Promise.resolve(true);
  let endAudio: (() => void) | undefined;

  function setSound(next: Sound | null): void {
    sound = next;
    changes.emit();
  }

  function reserve(): () => boolean {
    const reserved = turn;
    return () => turn === reserved;
  }

  function cutOff(): void {
    turn += 1;
    endAudio?.();
    if (sound) void (sound.isAudio ? player : speech).stop();
  }

  function markFailed(): void {
    if (sound) setSound({ ...sound, status: 'failed' });
  }

  function playToEnd(source: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const unsubscribe = combineUnsubscribes(
        player.onEnd(() => endAudio?.()),
        player.onBreak(() => reject(new Error('The stream broke off'))),
      );
      endAudio = () => {
        unsubscribe();
        resolve();
      };
      player.play(source).catch(reject);
    });
  }

  async function say({ text, lang, rate }: SpokenPart): Promise<void> {
    const isCurrent = reserve();
    try {
      await speech.speak(text, { lang, rate });
    } catch {
      if (isCurrent()) await screenReader.announce(text);
    }
  }

  async function playParts(id: string, parts: SoundPart[]): Promise<boolean> {
    const isCurrent = reserve();
    try {
      for (const part of parts) {
        const isAudio = 'audio' in part;
        // The sound starts before any screen is told.
        const ended = isAudio ? playToEnd(part.audio) : say(part);
        setSound({ id, status: 'playing', paragraph: part.paragraph, isAudio });
        await ended;
        if (!isCurrent()) return false;
      }
      setSound(null);
    } catch {
      if (isCurrent()) markFailed();
    }
    return isCurrent();
  }

  function stop(): void {
    cutOff();
    setSound(null);
  }

  return {
    getSound: () => sound,
    onChange: changes.subscribe,
    reserve,
    stop,
    whenOver: () =>
      sound?.status === 'playing' ? over : Promise.resolve(true),
    play(id, parts) {
      cutOff();
      over = playParts(id, parts);
    },
    pause() {
      if (sound?.status !== 'playing') return;
      if (!sound.isAudio) return stop();
      const isCurrent = reserve();
      player.pause().catch(() => {
        if (isCurrent()) stop();
      });
      setSound({ ...sound, status: 'paused' });
    },
    resume() {
      if (sound?.status !== 'paused') return;
      const isCurrent = reserve();
      player.resume().catch(() => {
        if (isCurrent()) markFailed();
      });
      setSound({ ...sound, status: 'playing' });
    },
  };
}
