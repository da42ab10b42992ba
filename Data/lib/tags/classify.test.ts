import fc from 'fast-check';

import { numberedId, sampleMemo } from '../../dev/sampleMemo';
import { posterRecord, textRecord, uriRecord } from '../../dev/sampleRecords';
import { knownLinks } from '../memos/memoLinks';
import { classify } from './classify';
import { readContent } from './content';
import { linkOnTag } from './inspectTag';
import { parseMessage } from './ndef';

const ORIGIN = 'https://tapeko.test';
const DELETED_AT = '2027-01-03T09:00:00.000Z';
const ASSIGNMENT = { tagToken: numberedId(9, 1), tagUid: '04FF' };
const NEXT_TAG = { ...ASSIGNMENT, reason: 'move' };

function outcomeOf(records, { memos = [], drafts = [], ownTokens = [] } = {}) {
  return classify(readContent(records), {
    origin: ORIGIN,
    appLanguage: 'en',
    findMemo: path => memos.find(memo => knownLinks(memo).includes(path)),
    drafts,
    isDamagedLink: () => false,
    isOwnToken: token => ownTokens.includes(token),
  });
}

function outcomeOfLink(path, library) {
  return outcomeOf([uriRecord(`${ORIGIN}/${path}`)], library);
}

test('a token finds its own memo among others', () => {
  const memos = [sampleMemo(1), sampleMemo(2)];

  expect(outcomeOfLink(`m/${memos[1].tagToken}`, { memos })).toEqual({
    kind: 'memo',
    memo: memos[1],
  });
});

test('a token that this phone wrote and never used leaves the tag blank', () => {
  expect(outcomeOfLink('m/abc', { ownTokens: ['abc'] })).toEqual({
    kind: 'blank',
  });
});

test('an unknown token is another phone’s', () => {
  expect(outcomeOfLink('m/abc', { memos: [sampleMemo()] })).toEqual({
    kind: 'otherPhone',
  });
});

test.each([
  ['present', { shareId: 'abc' }],
  ['revoked', { formerShareIds: ['abc'] }],
])('the owner’s %s share link finds the local memo', (_state, changes) => {
  const memo = sampleMemo(1, changes);

  expect(outcomeOfLink('s/abc', { memos: [memo] })).toEqual({
    kind: 'memo',
    memo,
  });
});

test('someone else’s share link is a share', () => {
  expect(outcomeOfLink('s/abc')).toEqual({ kind: 'share', shareId: 'abc' });
});

test('an app link outranks the text before it', () => {
  const records = [textRecord('Bell'), uriRecord(`${ORIGIN}/p/bell`)];

  expect(outcomeOf(records)).toEqual({ kind: 'place', placeId: 'bell' });
});

test('a text that spells a memo’s link is only text', () => {
  const memo = sampleMemo();
  const records = [textRecord(`${ORIGIN}/m/${memo.tagToken}`)];

  expect(outcomeOf(records, { memos: [memo] }).kind).toBe('text');
});

test('a deleted memo’s token is recognised', () => {
  const memo = sampleMemo(1, { deletedAt: DELETED_AT });

  expect(outcomeOfLink(`m/${memo.tagToken}`, { memos: [memo] })).toEqual({
    kind: 'deletedMemo',
    memo,
  });
});

test('a token that its memo gave up is a former tag', () => {
  const memos = [sampleMemo(1, { retiredLinks: ['m/old'] })];

  expect(outcomeOfLink('m/old', { memos })).toEqual({ kind: 'formerTag' });
});

test('the token that a memo is moving to is an unfinished change', () => {
  const memos = [sampleMemo(1, { nextTag: NEXT_TAG })];

  expect(outcomeOfLink(`m/${ASSIGNMENT.tagToken}`, { memos }).kind).toBe(
    'unfinishedMove',
  );
});

test('an unfinished move does not bring a deleted memo back', () => {
  const memos = [sampleMemo(1, { nextTag: NEXT_TAG, deletedAt: DELETED_AT })];

  expect(outcomeOfLink(`m/${ASSIGNMENT.tagToken}`, { memos }).kind).toBe(
    'formerTag',
  );
});

test('a draft’s token is an unfinished save', () => {
  const drafts = [{ nextTag: null }, { nextTag: ASSIGNMENT }];

  expect(outcomeOfLink(`m/${ASSIGNMENT.tagToken}`, { drafts })).toEqual({
    kind: 'unfinishedSave',
    draft: drafts[1],
  });
});

test('a blank tag has nothing to play', () => {
  expect(outcomeOf([])).toEqual({ kind: 'blank' });
});

describe('whatever a tag holds', () => {
  // Small numbers make lengths that fit, and letters make language codes.
  const anyBytes = fc.array(
    fc.oneof(fc.nat(255), fc.nat(5), fc.integer({ min: 97, max: 122 })),
    { maxLength: 60, size: 'max' },
  );
  const anyRecord = fc.oneof(
    fc.record({
      tnf: fc.nat(7),
      type: fc.constantFrom('T', 'U', 'Sp', 'text/plain', 'constructor', ''),
      payload: anyBytes,
    }),
    fc
      .tuple(
        fc.string({ unit: 'binary' }),
        fc.stringMatching(/^\w{0,3}([-_]\w{2,4}){0,2}$/),
      )
      .map(([text, lang]) => textRecord(text, lang)),
  );

  test.each([
    ['bytes', anyBytes.map(parseMessage)],
    ['records', fc.array(anyRecord)],
    [
      'Smart Posters',
      fc.array(anyRecord).map(inside => [posterRecord(...inside)]),
    ],
  ])(
    'random %s neither crash classification nor play a memo',
    (_name, anyRecords) => {
      const memos = [sampleMemo()];

      fc.assert(
        fc.property(anyRecords, records => {
          const tag = {
            uid: memos[0].tagUid,
            access: 'writable',
            capacity: 137,
            records,
          };

          expect(['text', 'blank', 'otherContent']).toContain(
            outcomeOf(records, { memos }).kind,
          );
          expect(linkOnTag(tag, ORIGIN)).toBeNull();
        }),
        { seed: 20270107, numRuns: 1000 },
      );
    },
  );
});
