import { sampleMemo } from '../../dev/sampleMemo';
import { MAX_INDEX_BYTES } from './backupFile';
import {
  checkExpansion,
  findAudio,
  findIndex,
  MAX_ZIP_ENTRIES,
  parseIndex,
} from './inspectBackup';

const MB = 1024 * 1024;

function file(path: string, size = 100) {
  return { path, size };
}

function indexText(fields = {}) {
  return JSON.stringify({ schemaVersion: 1, memos: [sampleMemo()], ...fields });
}

describe('finding the index', () => {
  test.each([
    'memos.json',
    'My backup/memos.json',
    'Desktop\\My backup\\MEMOS.JSON',
  ])('finds it at %s', path => {
    const files = [file('notes.txt'), file(`__MACOSX/${path}`), file(path)];

    expect(findIndex(files).path).toBe(path);
  });

  test.each(['../a.m4a', 'audio/../../a.m4a', '..\\a.m4a', '/a.m4a', 'C:\\a'])(
    'refuses a zip that also holds %s',
    path => {
      const files = [file('memos.json'), file(path)];

      expect(() => findIndex(files)).toThrow('backupEscapes');
    },
  );

  test('accepts two dots inside a name', () => {
    expect(findIndex([file('Pills etc../memos.json')]).size).toBe(100);
  });

  test('refuses an index too large to read', () => {
    const files = [file('memos.json', MAX_INDEX_BYTES + 1)];

    expect(() => findIndex(files)).toThrow('backupOverLimit');
  });

  test('refuses a zip of more entries than any backup has', () => {
    const others = Array(MAX_ZIP_ENTRIES).fill(file('empty', 0));

    expect(() => findIndex([file('memos.json'), ...others])).toThrow(
      'backupOverLimit',
    );
  });
});

describe('checking how far a zip swells', () => {
  test('refuses one that swells a thousandfold over many files', () => {
    const files = Array(1000).fill(file('audio/a.m4a', MB));

    expect(() => checkExpansion(files, MB)).toThrow('backupOverLimit');
  });

  test('accepts a large library of typed memos, which packs well', () => {
    const files = [file('memos.json', 30 * MB)];

    expect(() => checkExpansion(files, MB)).not.toThrow();
  });
});

describe('reading the index', () => {
  test('skips a byte-order mark', () => {
    expect(parseIndex(`\uFEFF${indexText()}`).memos).toEqual([sampleMemo()]);
  });

  test('names a newer version, whatever shape it has', () => {
    expect(() => parseIndex('{"schemaVersion":2}')).toThrow('backupTooNew');
  });

  test.each([
    ['no version', { schemaVersion: undefined }],
    ['no list of memos', { memos: undefined }],
    ['a memo without a token', { memos: [{ ...sampleMemo(), tagToken: '' }] }],
    ['a memo with no content', { memos: [sampleMemo(1, { audioPath: null })] }],
    [
      'a recording outside its folder',
      { memos: [{ ...sampleMemo(), audioPath: '../take-1.m4a' }] },
    ],
    [
      'one id twice',
      { memos: [sampleMemo(), sampleMemo(1, { audioPath: 'other.m4a' })] },
    ],
    [
      'one recording for two memos',
      { memos: [sampleMemo(), sampleMemo(2, { audioPath: 'TAKE-1.m4a' })] },
    ],
    ['an order key that is none', { orderKeys: ['../plans'] }],
  ])('refuses one with %s', (_fault, fields) => {
    expect(() => parseIndex(indexText(fields))).toThrow('backupDamaged');
  });
});

describe('finding the recordings', () => {
  const backup = parseIndex(indexText());
  const index = file('Backup/memos.json');

  test('looks beside the index, whatever the slashes and letter case', () => {
    const beside = file('Backup\\Audio\\TAKE-1.M4A');

    const audio = findAudio(backup, index, [beside, file('audio/take-1.m4a')]);

    expect([...audio]).toEqual([[sampleMemo().id, beside]]);
  });

  test('takes an empty recording for a missing one', () => {
    const files = [file('Backup/audio/take-1.m4a', 0)];

    expect(() => findAudio(backup, index, files)).toThrow('backupLacksAudio');
  });
});
