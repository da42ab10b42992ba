import type { Subscribe } from './subscription';

/** `level` runs from 0 (silence) to 1. It is NaN if the phone does not report it. */
export type RecorderTick = { elapsedMs: number; level: number };

/** Records AAC in m4a, mono, 64 kbps. */
export type RecorderService = {
  /** `path` is a new file in an existing folder. */
  start(path: string): Promise<void>;
  /** Closes the file and resolves its length in milliseconds. */
  stop(): Promise<number>;
  /** The length of a recording, or null if it is missing or was never closed. */
  measure(path: string): Promise<number | null>;
  onTick: Subscribe<RecorderTick>;
  /** The system took the microphone, as for a call. `stop` keeps the take. */
  onInterruption: Subscribe;
};

/** One player. Calls take effect in the order made, awaited or not. */
export type PlayerService = {
  /**
   * Plays a file path or an http(s) address from its start, in place of whatever
   * was loaded. Resolves once it sounds or a later `play` or `stop` overtook it.
   */
  play(source: string): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Never rejects. No event of the stopped source follows. */
  stop(): Promise<void>;
  /** Moves within the loaded source and reports progress, even while paused. */
  seekTo(positionMs: number): Promise<void>;
  /** Holds for every later source too, and never starts a paused one. */
  setSpeed(speed: number): Promise<void>;
  onProgress: Subscribe<{ positionMs: number; durationMs: number }>;
  onEnd: Subscribe;
  /** A stream broke off after it had begun to sound. */
  onError: Subscribe;
  /** The system paused playback, as for a call. `resume` goes on from there. */
  onInterruption: Subscribe;
};

/** `stopped` is by this app. `interrupted` is from outside, as by TalkBack. */
export type SpeechResult = 'finished' | 'stopped' | 'interrupted';

export type SpeechService = {
  /** Whether a voice speaks this language or a regional sibling. Never rejects. */
  hasVoice(lang: string): Promise<boolean>;
  /**
   * Speaks text of any length in place of what was being said, at a rate from
   * 0.5 to 1.5. Without a voice for `lang` it uses the phone's own. Resolves
   * how the speech ended; rejects if the phone cannot speak at all.
   */
  speak(
    text: string,
    voice: { lang: string; rate: number },
  ): Promise<SpeechResult>;
  /** Never rejects. */
  stop(): Promise<void>;
};

export type Cue = 'found' | 'started' | 'stopped' | 'saved' | 'failed';

export type CueSoundService = {
  /** Plays beside the player. Resolves when the sound is over. Never rejects. */
  play(cue: Cue): Promise<void>;
};

export type HapticsService = { trigger(cue: Cue): void };

export type MicrophoneService = {
  /** Never shows a dialog, and never rejects. */
  isAllowed(): Promise<boolean>;
  /** Shows the system's dialog if the user can still be asked. Never rejects. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
};
