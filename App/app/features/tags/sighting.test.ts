import { linkTag, readTag } from '@dev/standIns/tags';

import { isWobble, noteTouch, sightingOfTag, sightingOfUrl } from './sighting';
import { tagsSlice } from './slice';

const LINK = 'https://tapeko.test/p/lens';
const touch = sightingOfTag(readTag(linkTag(LINK)));

function stateAfter(sighting, ms) {
  const tags = tagsSlice.reducer(undefined, noteTouch(sighting));
  jest.advanceTimersByTime(ms);
  return { tags };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a tag that comes straight back has wobbled', () => {
  expect(isWobble(stateAfter(touch, 300), touch)).toBe(true);
});

test('a tag that comes back after a second was touched again', () => {
  expect(isWobble(stateAfter(touch, 1000), touch)).toBe(false);
});

test('another tag is no wobble, even with the same content', () => {
  const twin = sightingOfTag(readTag(linkTag(LINK)));

  expect(isWobble(stateAfter(touch, 300), twin)).toBe(false);
});

test('the link of the tag just touched is the same touch', () => {
  expect(isWobble(stateAfter(touch, 300), sightingOfUrl(LINK))).toBe(true);
});
