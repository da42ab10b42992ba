import type { ScanEvent, ScanTracker } from '@app/services/scans';

/** A tag that comes back this soon was never meant to leave the phone. */
const DEBOUNCE_MS = 1000;

function contentKey({ content }: ScanEvent): string {
  return content.uris[0] ?? JSON.stringify(content);
}

function isSameTag(one: ScanEvent, other: ScanEvent): boolean {
  if (one.tag?.uid && other.tag?.uid) return one.tag.uid === other.tag.uid;
  // Android can report one touch both as a tag and as a link, which has no UID.
  return contentKey(one) === contentKey(other);
}

export default function createScanTracker(): ScanTracker {
  let latest: { scan: ScanEvent; at: number } | null = null;
  let controller = new AbortController();
  let pauses = 0;

  return {
    isDuplicateScan: scan =>
      latest !== null &&
      Math.abs(Date.now() - latest.at) < DEBOUNCE_MS &&
      isSameTag(scan, latest.scan),
    rememberScan(scan) {
      latest = { scan, at: Date.now() };
    },
    getSignal: () => controller.signal,
    abortEarlierWork() {
      controller.abort();
      controller = new AbortController();
    },
    pauseDuring(task) {
      pauses++;
      return task.finally(() => pauses--);
    },
    isPaused: () => pauses > 0,
  };
}
