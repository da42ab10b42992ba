import fc from 'fast-check';

import { numberedId } from '../../dev/sampleMemo';
import { fitMessage, fitsMemoLink, messageSize } from './message';

const ORIGIN = 'https://tapeko.test';
const url = `${ORIGIN}/m/${numberedId(2, 1)}`;
/** A header of 4, one byte for `https://`, and the other 50 characters. */
const LINK_BYTES = 55;
/** A header of 4, the status byte and `en`. */
const TITLE_OVERHEAD = 7;

function titled(text) {
  return { url, title: { text, lang: 'en' } };
}

function titleThatFits(text, bytes) {
  return fitMessage(titled(text), LINK_BYTES + TITLE_OVERHEAD + bytes).title
    ?.text;
}

test('a link is measured with its scheme abbreviated', () => {
  expect(messageSize({ url })).toBe(LINK_BYTES);
});

test('a title is measured in bytes, not characters', () => {
  expect(messageSize(titled('薬'))).toBe(LINK_BYTES + TITLE_OVERHEAD + 3);
});

test.each([
  [LINK_BYTES, true],
  [LINK_BYTES - 1, false],
  [null, true],
])('whether a link fits a capacity of %s is %s', (capacity, fits) => {
  expect(fitsMemoLink({ capacity }, ORIGIN)).toBe(fits);
});

test('a title that just fits is kept whole', () => {
  expect(titleThatFits('Soup', 4)).toBe('Soup');
});

test('an emoji is never cut in half', () => {
  expect(titleThatFits('A💊', 4)).toBe('A');
});

test('a title with no room for one character is left out', () => {
  expect(fitMessage(titled('Soup'), LINK_BYTES)).toEqual({ url });
});

test('an empty title is left out', () => {
  expect(fitMessage(titled(''), 500)).toEqual({ url });
});

test('a tag of unknown size gets no title', () => {
  expect(fitMessage(titled('Soup'), null)).toEqual({ url });
});

test('no title makes a message too long for a tag that fits the link', () => {
  const titles = fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' });
  const capacities = fc.integer({ min: LINK_BYTES, max: 500 });

  fc.assert(
    fc.property(titles, capacities, (text, capacity) => {
      const fitted = fitMessage(titled(text), capacity);
      expect(messageSize(fitted)).toBeLessThanOrEqual(capacity);
    }),
    { seed: 1 },
  );
});
