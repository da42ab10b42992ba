import { linkTag, readTag } from '@dev/standIns/tags';

import createScanTracker from './createScanTracker';
import { linkScanEvent, tagScanEvent } from './scanEvents';

const LINK = 'https://tapeko.test/p/lens';
const scan = tagScanEvent(readTag(linkTag(LINK)));

function trackerAfter(ms) {
  const scans = createScanTracker();
  scans.rememberScan(scan);
  jest.advanceTimersByTime(ms);
  return scans;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a tag that comes straight back is a duplicate', () => {
  expect(trackerAfter(300).isDuplicateScan(scan)).toBe(true);
});

test('a tag that comes back after a second is a new scan', () => {
  expect(trackerAfter(1000).isDuplicateScan(scan)).toBe(false);
});

test('another tag is a new scan, even with the same content', () => {
  const twin = tagScanEvent(readTag(linkTag(LINK)));

  expect(trackerAfter(300).isDuplicateScan(twin)).toBe(false);
});

test('the link of the tag just touched is a duplicate', () => {
  expect(trackerAfter(300).isDuplicateScan(linkScanEvent(LINK))).toBe(true);
});
