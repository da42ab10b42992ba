import { numberedId, sampleMemo } from '../../dev/sampleMemo';
import {
  draftSchema,
  hasChanges,
  hasNewContent,
  isSavedAs,
  memoFromDraft,
  replacedByDraft,
} from './draft';

const NOW = new Date('2027-01-07T10:00:00Z');
const NEXT_TAG = { tagToken: numberedId(7, 1), tagUid: '04A1B2C3' };
const TYPED = { audioPath: null, durationMs: 0, text: 'One a day' };
const DELETED = { deletedAt: NOW.toISOString() };

function draftWith(changes = {}) {
  return draftSchema.parse({
    id: numberedId(8, 1),
    replaces: null,
    scannedTag: null,
    nextTag: null,
    audioPath: 'new.m4a',
    durationMs: 4000,
    recordingFile: null,
    title: '',
    label: '',
    createdAt: '2027-01-06T10:00:00.000Z',
    ...changes,
  });
}

function replacing(memo, changes = {}) {
  return draftWith({ replaces: memo.id, title: memo.title, ...changes });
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
      title: ' Soup ',
      label: 'Freezer ',
    });

    expect(memoFromDraft(draft, NOW)).toMatchObject({
      title: 'Soup',
      label: 'Freezer',
    });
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

  test('counts as later even if the clock was set back', () => {
    const replaced = replacedByDraft(memo, replacing(memo), new Date(0));

    expect(Date.parse(replaced.updatedAt)).toBeGreaterThan(
      Date.parse(memo.updatedAt),
    );
  });

  test('brings a deleted memo back without its use-by date', () => {
    const deleted = sampleMemo(1, { ...DELETED, useBy: '2027-02-01' });

    expect(replacedByDraft(deleted, replacing(deleted), NOW)).toMatchObject({
      deletedAt: null,
      useBy: null,
    });
  });
});

describe('unsaved work', () => {
  const memo = sampleMemo(1, TYPED);

  test('a take is new content', () => {
    expect(hasNewContent(draftWith(), undefined)).toBe(true);
  });

  test('the text that the memo already has is no change', () => {
    expect(hasChanges(replacing(memo, TYPED), memo)).toBe(false);
  });

  test('another title is a change', () => {
    expect(
      hasChanges(replacing(memo, { ...TYPED, title: 'Aspirin' }), memo),
    ).toBe(true);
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
});
