import type { NdefRecord, Tag, TagMessage } from '@tapeko/data/tags/tag';

import type { Subscribe } from './subscription';

export type NfcAvailability = 'on' | 'off' | 'absent';

/** The codes of the `AppError`s that this service rejects with. */
export type NfcErrorCode =
  | 'cancelled'
  | 'timeout'
  | 'off'
  | 'absent'
  /** The reader was busy, or contact was lost before the tag was read. */
  | 'readFailed'
  | 'writeFailed'
  | 'readOnly'
  | 'tooSmall'
  /** The outcome is unknown until the tag is read again. */
  | 'lockFailed'
  /** This kind of tag cannot be locked. */
  | 'notLockable'
  /** The tag looked blank, but a second read found something on it. */
  | 'notBlank'
  /** An iPhone's earlier session never closed. */
  | 'nfcStuck';

/** A tag while the user holds it. Its methods reject with `AppError`. */
export type HeldTag = Tag & {
  /**
   * Writes, then resolves what the tag reads back. Resolves null after
   * formatting a tag, which can only be read on another touch.
   */
  write(message: TagMessage): Promise<NdefRecord[] | null>;
  lock(): Promise<void>;
};

/** Translated lines for the system's scan sheet. */
export type SheetTexts = {
  prompt: string;
  describeError(error: unknown): string;
};

export type NfcService = {
  /**
   * `always` (Android): the open app hears every tag and draws its own sheet.
   * `systemSheet` (iPhone): tags are read only under the system's sheet.
   */
  readonly reading: 'always' | 'systemSheet';
  getAvailability(): Promise<NfcAvailability>;
  onAvailabilityChange: Subscribe<NfcAvailability>;
  openSettings(): Promise<void>;
  /** Starts the reader. Call it each time the app mounts. Never rejects. */
  start(): Promise<void>;
  /** The tag that launched the app, once. Call it before any `runSession`. Never rejects. */
  takeLaunchTag(): Promise<Tag | null>;
  /** Every tag touched outside `runSession`, repeats and bank cards included. */
  onTag: Subscribe<Tag>;
  /**
   * Waits up to a minute for a tag, runs `work` while it is held, and settles
   * as soon as sound can be heard. An iPhone's sheet is then still closing, and
   * its app `inactive`. A new call cancels one that is still waiting. Rejects
   * with `AppError` or with what `work` threw.
   */
  runSession<Result>(
    texts: SheetTexts,
    work: (held: HeldTag) => Promise<Result>,
  ): Promise<Result>;
  /** Rejects a waiting `runSession` as `cancelled`. Work on a held tag goes on. */
  cancel(): void;
};
