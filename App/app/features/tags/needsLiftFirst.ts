import type { ScanPurpose } from '@app/routes';

/**
 * Android never sees a tag that already rests against the phone, as one that was
 * just scanned may. The prompt for `confirm` says to lift in its own words.
 */
export default function needsLiftFirst(purpose: ScanPurpose): boolean {
  return purpose !== 'scan' && purpose !== 'confirm';
}
