import { numberedId, sampleMemo } from '../../dev/sampleMemo';
import {
  draftSchema,
  hasEditedDetails,
  isSavedAs,
  memoFromDraft,
  memoOnLockedTag,
  replacedByDraft,
} from './draft';

const NOW = new Date('2027-01-07T10:00:00Z');
const NEXT_TAG = { tagToken: numberedId(7, 1), tagUid: '04A1B2C3' };
const TYPED = { audioPath: null, durationMs: 0, text: 'One a day' };
const DELETED = { deletedAt: NOW.toISOString() };

function draftWith(changes = {}) {
  return draftSchema.parse({
    id: numberedId(8, 1),
    kind: 'new',
    memoId: null,
    scannedTag: null,
    nextTag: null,
    audioPath: 'new.m4a',
    durationMs: 4000,
    recordingFile: null,
    details: {},
    createdAt: '2027-01-06T10:00:00.000Z',
    ...changes,
  });
}

function replacing(memo, changes = {}) {
  return draftWith({ kind: 'replace', memoId: memo.id, ...changes });
}

describe('a new memo', () => {
  test('has the id, the take and the tag of its draft', () => {
    const draft = draftWith({ nextTag: NEXT_TAG });

    expect(memoFromDraft(draft, NOW)).toMatchObject({
      id: draft.id,
      audioPath: 'new.m4a',
      ...NEXT_TAG,
    });
  });

  test('has no spaces around its names', () => {
    const draft = draftWith({
      nextTag: NEXT_TAG,
      details: { title: ' Soup ', label: 'Freezer ' },
    });

    expect(memoFromDraft(draft, NOW)).toMatchObject({
      title: 'Soup',
      label: 'Freezer',
    });
  });

  test('on a locked tag is later than the deleted memo, whatever the clock says', () => {
    const deleted = sampleMemo(1, DELETED);
    const draft = draftWith({ nextTag: NEXT_TAG });

    const memo = memoOnLockedTag(deleted, draft, new Date(0));

    expect(Date.parse(memo.createdAt)).toBeGreaterThan(
      Date.parse(deleted.createdAt),
    );
  });

  test('cannot be made before a token is assigned', () => {
    expect(() => memoFromDraft(draftWith(), NOW)).toThrow(/tagToken/);
  });
});

describe('a replacement', () => {
  const memo = sampleMemo();

  test('keeps the old take for Undo', () => {
    expect(replacedByDraft(memo, replacing(memo), NOW)).toMatchObject({
      audioPath: 'new.m4a',
      previous: { audioPath: memo.audioPath },
    });
  });

  test('keeps a title that the memo got after the take was made', () => {
    const renamed = { ...memo, title: 'Sleeping pills' };

    expect(replacedByDraft(renamed, replacing(memo), NOW).title).toBe(
      'Sleeping pills',
    );
  });

  test('as new contents clears the title and date, and keeps them for Undo', () => {
    const soup = sampleMemo(1, {
      title: 'Soup',
      label: 'Freezer',
      useBy: '2027-01-01',
    });
    const draft = replacing(soup, { kind: 'newContents' });

    expect(replacedByDraft(soup, draft, NOW)).toMatchObject({
      title: '',
      useBy: null,
      label: 'Freezer',
      previous: { title: 'Soup', useBy: '2027-01-01' },
    });
  });

  test('counts as later even if the clock was set back', () => {
    const replaced = replacedByDraft(memo, replacing(memo), new Date(0));

    expect(Date.parse(replaced.updatedAt)).toBeGreaterThan(
      Date.parse(memo.updatedAt),
    );
  });
});

describe('a redo', () => {
  const memo = sampleMemo();
  const redo = replacing(memo, { isRedo: true, memoVersionAt: memo.versionAt });

  test('of a new memo keeps the first take for Undo', () => {
    expect(replacedByDraft(memo, redo, NOW).previous.audioPath).toBe(
      memo.audioPath,
    );
  });

  test('keeps for Undo a version that was made while it waited', () => {
    const newer = replacedByDraft(memo, replacing(memo, TYPED), NOW);

    expect(replacedByDraft(newer, redo, NOW).previous).toMatchObject(TYPED);
  });
});

describe('a draft found at launch', () => {
  test('is unsaved while its memo does not exist', () => {
    expect(isSavedAs(draftWith(), undefined)).toBe(false);
  });

  test('is saved once its memo exists', () => {
    const draft = draftWith({ nextTag: NEXT_TAG });

    expect(isSavedAs(draft, memoFromDraft(draft, NOW))).toBe(true);
  });

  test('is an unsaved replacement while the memo lacks its take', () => {
    expect(isSavedAs(replacing(sampleMemo()), sampleMemo())).toBe(false);
  });

  test('is a saved replacement even after Undo', () => {
    const undone = sampleMemo(1, {
      previous: { audioPath: 'new.m4a', durationMs: 4000 },
    });

    expect(isSavedAs(replacing(undone), undone)).toBe(true);
  });

  test('is unsaved if only a deleted memo has its text', () => {
    const deleted = sampleMemo(1, { ...TYPED, ...DELETED });

    expect(isSavedAs(replacing(deleted, TYPED), deleted)).toBe(false);
  });

  describe('that refills a box with the same typed words', () => {
    const memo = sampleMemo(1, TYPED);
    const refill = replacing(memo, {
      ...TYPED,
      kind: 'newContents',
      memoVersionAt: memo.versionAt,
    });

    test('is unsaved while the memo is the old one', () => {
      expect(isSavedAs(refill, memo)).toBe(false);
    });

    test('is saved once the memo has its new version', () => {
      expect(isSavedAs(refill, replacedByDraft(memo, refill, NOW))).toBe(true);
    });
  });
});

test('a locked tag keeps its own token if its earlier memo has since moved', () => {
  const moved = sampleMemo(1, { formerShareIds: ['on-the-new-tag'] });
  const draft = replacing(moved, { kind: 'reuseLockedTag', nextTag: NEXT_TAG });

  expect(memoOnLockedTag(moved, draft, NOW)).toMatchObject({
    ...NEXT_TAG,
    formerShareIds: [],
  });
});

test('a title that was typed and erased again is no edit', () => {
  const draft = draftWith({ details: { title: '' } });

  expect(hasEditedDetails(draft, undefined)).toBe(false);
});
