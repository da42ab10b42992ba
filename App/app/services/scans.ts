import type { TagContent } from '@tapeko/data/tags/content';
import type { Tag } from '@tapeko/data/tags/tag';

/** `tag` is null when only a link arrived, as from an iPhone's notification. */
export type ScanEvent = { content: TagContent; tag: Tag | null };

/** Knows the latest scan, so that repeats and stale work can be dropped. */
export type ScanTracker = {
  /** Whether the same tag was seen a moment ago, as when a hand shakes. */
  isDuplicateScan(scan: ScanEvent): boolean;
  rememberScan(scan: ScanEvent): void;
  /** A signal that only the next scan aborts. The speaker's is aborted by any sound. */
  getSignal(): AbortSignal;
  abortEarlierWork(): void;
  /** Ignores tags and links that arrive by themselves, until the task has settled. */
  pauseDuring<Result>(task: Promise<Result>): Promise<Result>;
  isPaused(): boolean;
};
