import { numberedId, sampleMemo } from '../../dev/sampleMemo';
import { asDeleted } from '../memos/changes';
import { forBackup, tombstoneIfShared } from './backupFile';

const NOW = new Date('2027-02-01T09:00:00.000Z');
const KEY = numberedId(3, 1);
const ENDED_KEY = numberedId(3, 2);

const shared = sampleMemo(1, {
  shareState: 'shared',
  shareId: 'secret-1',
  shareUrl: 'https://tapeko.test/s/secret-1',
  tagShareId: 'secret-1',
  shareKey: KEY,
  keysToRevoke: [ENDED_KEY],
  formerShareIds: ['secret-2'],
  retiredLinks: ['s/secret-3'],
});

test('a backup leaves out the version behind Undo', () => {
  const previous = { audioPath: 'old.m4a', durationMs: 1000, text: null };

  expect(forBackup(sampleMemo(1, { previous }))).toEqual(sampleMemo());
});

test('a backup holds neither the title nor the recording of a deleted memo', () => {
  expect(forBackup(asDeleted(sampleMemo(), NOW))).toMatchObject({
    title: '',
    audioPath: null,
  });
});

test('a shared memo without its recording keeps every key for revoking', () => {
  expect(tombstoneIfShared(shared, NOW)).toMatchObject({
    audioPath: null,
    keysToRevoke: [ENDED_KEY, KEY],
  });
});

test('nothing is kept of an unshared memo without its recording', () => {
  expect(tombstoneIfShared(sampleMemo(), NOW)).toBeNull();
});
