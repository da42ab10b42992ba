import fc from 'fast-check';

import { LINK_ID, linkUrl, parseLink } from './links';

const ORIGIN = 'https://tapeko.test';
const SEEDED = { seed: 20270107, numRuns: 1000 };

const anyLink = fc.record({
  kind: fc.constantFrom('memo', 'share', 'place'),
  id: fc.stringMatching(LINK_ID),
});
const urlNoise = fc.string({
  unit: fc.constantFrom(...'/\\.:@%?#-_ amsp1'),
  minLength: 1,
});

test.each([
  ['https://tapeko.test/m/abc', 'memo'],
  ['https://tapeko.test/s/abc', 'share'],
  ['https://tapeko.test/p/abc', 'place'],
  ['HTTPS://TAPEKO.TEST/p/abc', 'place'],
  ['https://tapeko.test/p/abc/', 'place'],
  ['https://tapeko.test/s/abc?from=chat#top', 'share'],
])('%s is a %s link', (address, kind) => {
  expect(parseLink(address, ORIGIN)).toEqual({ kind, id: 'abc' });
});

test.each([
  'http://tapeko.test/m/abc',
  'https://www.tapeko.test/m/abc',
  'https://tapeko.test.example.com/m/abc',
  'https://tapeko.test@example.com/m/abc',
  'https://tapeko.test:8443/m/abc',
  'https://example.com/https://tapeko.test/m/abc',
  'https://tapeko.test/m/',
  'https://tapeko.test/x/abc',
  'https://tapeko.test/m/abc/more',
  'https://tapeko.test/p/..',
  'https://tapeko.test/p/a%2Fb',
  `https://tapeko.test/p/${'a'.repeat(41)}`,
])('%s is no app link', address => {
  expect(parseLink(address, ORIGIN)).toBeNull();
});

test('every link that we write reads back the same', () => {
  fc.assert(
    fc.property(anyLink, link => {
      expect(parseLink(linkUrl(link, ORIGIN), ORIGIN)).toEqual(link);
    }),
    SEEDED,
  );
});

test('our paths on any other host are no app links', () => {
  fc.assert(
    fc.property(anyLink, fc.domain(), (link, host) => {
      expect(parseLink(linkUrl(link, `https://${host}`), ORIGIN)).toBeNull();
    }),
    SEEDED,
  );
});

test('an altered address is an app link only if a browser would open that very link', () => {
  fc.assert(
    fc.property(anyLink, fc.nat(50), urlNoise, (link, at, noise) => {
      const exact = linkUrl(link, ORIGIN);
      const altered = exact.slice(0, at) + noise + exact.slice(at);
      const parsed = parseLink(altered, ORIGIN);
      fc.pre(parsed !== null);

      const { origin, pathname } = new URL(altered);

      expect(origin + pathname.replace(/\/$/, '')).toBe(
        linkUrl(parsed, ORIGIN),
      );
    }),
    SEEDED,
  );
});
