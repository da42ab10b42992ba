import type { Cue } from './audio';
import type { Subscribe } from './subscription';

export type SpokenPart = {
  text: string;
  lang: string;
  rate: number;
  /** The part's index among the paragraphs of a text. */
  paragraph?: number;
  /** A warning that is cut off is repeated through the screen reader. */
  isWarning?: boolean;
};

/** `audio` is a file path or an http(s) address. */
export type SoundPart = SpokenPart | { audio: string };

/** What the speaker is playing. */
export type Sound = {
  /** Lets a screen tell its own sound from another's. */
  id: string;
  status: 'playing' | 'paused' | 'failed';
  /** Which paragraph of a text is being spoken. */
  paragraph?: number;
  /** False while text is being spoken. */
  isAudio: boolean;
};

export type Playback = {
  getSound(): Sound | null;
  onChange: Subscribe;
  /** Plays the parts in order, in place of whatever is playing. */
  play(id: string, parts: SoundPart[]): void;
  /** Speech cannot be paused, so it stops. */
  pause(): void;
  resume(): void;
  stop(): void;
  /**
   * A signal that the next `play` or `stop` aborts. Take it before waiting for
   * something to play, so that a stale answer never talks over a newer scan.
   */
  getSignal(): AbortSignal;
  /** Resolves once the current sound has ended or been stopped. */
  whenEnded(): Promise<void>;
};

/** The one way to make a sound. It keeps sounds from talking over each other. */
export type Speaker = Playback & {
  /** Tells the screen reader, once no memo plays and the speaker is not muted. */
  announce(message: string): void;
  /** Vibrates and beeps. */
  cue(cue: Cue): void;
  announceSuccess(message: string): void;
  announceError(message: string): void;
  /** Stops the current sound, and drops the announcements that wait for it. */
  silence(): void;
  /** While muted, nothing plays, cues only vibrate and announcements wait. */
  setMuted(isMuted: boolean): void;
  /** Waits for sounds and announcements. False if something cut them off. */
  whenQuiet(): Promise<boolean>;
};
