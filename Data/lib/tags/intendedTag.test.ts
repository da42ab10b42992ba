import { numberedId, sampleMemo } from '../../dev/sampleMemo';
import { textRecord, uriRecord } from '../../dev/sampleRecords';
import { tokenLink } from '../memos/memoLinks';
import { isSameUid, isTagOfDraft, isTagOfMemo } from './intendedTag';

const UID = '04A1B2C3';
const OTHER_UID = '04D4E5F6';
const TOKEN = numberedId(7, 1);
const OTHER_TOKEN = numberedId(7, 2);

const ORIGIN = 'https://tapeko.test';

function tag(uid, records = []) {
  return { uid, access: 'writable', capacity: 137, records };
}

function tagWithToken(uid, token) {
  return tag(uid, [uriRecord(`${ORIGIN}/${tokenLink(token)}`)]);
}

describe('a UID', () => {
  test('matches its bytes in reverse', () => {
    expect(isSameUid('E004A1B2', 'B2A104E0')).toBe(true);
  });

  test('that is missing matches nothing, not even another missing one', () => {
    expect(isSameUid(null, null)).toBe(false);
  });
});

describe('the tag of a memo', () => {
  const memo = sampleMemo(1, { tagUid: UID, tagToken: TOKEN });

  test.each([
    ['has its UID and its link', tagWithToken(UID, TOKEN)],
    ['may have been erased by a failed write', tag(UID)],
  ])('%s', (_case, held) => {
    expect(isTagOfMemo(held, memo, ORIGIN)).toBe(true);
  });

  test.each([
    ['a copy of its link on another tag', tagWithToken(OTHER_UID, TOKEN)],
    ['one since given to another memo', tagWithToken(UID, OTHER_TOKEN)],
  ])('is not %s', (_case, held) => {
    expect(isTagOfMemo(held, memo, ORIGIN)).toBe(false);
  });

  test('is known by its link where there is no UID', () => {
    expect(
      isTagOfMemo(tagWithToken(null, TOKEN), { ...memo, tagUid: null }, ORIGIN),
    ).toBe(true);
  });

  test('is not any blank tag where there is no UID', () => {
    expect(isTagOfMemo(tag(null), { ...memo, tagUid: null }, ORIGIN)).toBe(
      false,
    );
  });

  test('may already hold the token of an unfinished renewal', () => {
    const nextTag = { tagUid: UID, tagToken: OTHER_TOKEN, reason: 'renew' };

    expect(
      isTagOfMemo(tagWithToken(UID, OTHER_TOKEN), { ...memo, nextTag }, ORIGIN),
    ).toBe(true);
  });
});

describe('the tag of a draft', () => {
  test.each([
    ['is the blank one first scanned', tag(UID), tag(UID)],
    [
      'may keep the link it was scanned with',
      tagWithToken(UID, TOKEN),
      tagWithToken(UID, TOKEN),
    ],
    [
      'may have been erased by a failed write',
      tagWithToken(UID, TOKEN),
      tag(UID),
    ],
    [
      'is known by its content where there is no UID',
      tag(null, [textRecord('Keys')]),
      tag(null, [textRecord('Keys')]),
    ],
  ])('%s', (_case, scannedTag, held) => {
    expect(isTagOfDraft(held, { scannedTag, nextTag: null }, ORIGIN)).toBe(
      true,
    );
  });

  test.each([
    ['another blank one', tag(UID), tag(OTHER_UID)],
    ['one since given to another memo', tag(UID), tagWithToken(UID, TOKEN)],
    ['one with a UID if the first had none', tag(null), tag(UID)],
    [
      'one with more content where there is no UID',
      tag(null),
      tag(null, [textRecord('Keys')]),
    ],
  ])('is not %s', (_case, scannedTag, held) => {
    expect(isTagOfDraft(held, { scannedTag, nextTag: null }, ORIGIN)).toBe(
      false,
    );
  });

  test('may hold what an earlier try wrote', () => {
    const draft = {
      scannedTag: tag(UID),
      nextTag: { tagUid: UID, tagToken: TOKEN },
    };

    expect(isTagOfDraft(tagWithToken(UID, TOKEN), draft, ORIGIN)).toBe(true);
  });
});
