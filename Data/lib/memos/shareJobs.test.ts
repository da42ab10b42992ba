import { numberedId, sampleMemo } from '../../dev/sampleMemo';
import { shareJobsOf, shareProblemOf, withSentConfirmed } from './shareJobs';

const KEY = numberedId(3, 1);
const ENDED_KEY = numberedId(3, 2);

describe('shareJobsOf', () => {
  test.each([
    ['uploading', 'none', ['upload']],
    ['uploading', 'audio', ['upload']],
    ['shared', 'none', []],
    ['shared', 'title', ['update']],
    ['shared', 'audio', ['update']],
    ['failed', 'audio', []],
  ])(
    'a share that is %s and lacks %s needs %j',
    (shareState, shareUpdate, kinds) => {
      const memo = sampleMemo(1, { shareKey: KEY, shareState, shareUpdate });

      expect(shareJobsOf(memo).map(job => job.kind)).toEqual(kinds);
    },
  );

  test('an ended share is revoked by its own key while a new one uploads', () => {
    const memo = sampleMemo(1, {
      shareKey: KEY,
      shareState: 'uploading',
      keysToRevoke: [ENDED_KEY],
    });

    expect(shareJobsOf(memo)).toEqual([
      { kind: 'revoke', memoId: memo.id, key: ENDED_KEY },
      { kind: 'upload', memoId: memo.id, key: KEY },
    ]);
  });
});

describe('withSentConfirmed', () => {
  const sent = sampleMemo(1, { shareKey: KEY, shareUpdate: 'audio' });

  test('nothing is due when the server has the memo as it is', () => {
    expect(withSentConfirmed(sent, sent).shareUpdate).toBe('none');
  });

  test.each([
    { title: 'Two pills' },
    { useBy: '2027-03-01' },
    { audioPath: 'newer.m4a' },
  ])('the update is still due after a change to %j', change => {
    const memo = { ...sent, ...change };

    expect(withSentConfirmed(memo, sent).shareUpdate).toBe('audio');
  });
});

describe('shareProblemOf', () => {
  const SHARED = { shareState: 'shared', shareKey: KEY, shareId: 'pills' };

  test.each([
    ['oldRecording', { ...SHARED, shareUpdate: 'audio' }],
    ['oldDetails', { ...SHARED, shareUpdate: 'title' }],
    ['notRevoked', { shareState: 'ended', keysToRevoke: [KEY] }],
    ['ended', { shareState: 'ended' }],
    ['failed', { shareState: 'failed', shareUpdate: 'audio' }],
    ['notUploaded', { shareState: 'uploading', shareUpdate: 'audio' }],
    ['linkNotOnTag', SHARED],
    [null, { ...SHARED, tagShareId: 'pills' }],
    [null, { ...SHARED, locked: true }],
    [null, { ...SHARED, retiredLinks: [`m/${numberedId(2, 1)}`] }],
    [null, {}],
  ])('finds %s in %j', (problem, changes) => {
    expect(shareProblemOf(sampleMemo(1, changes))).toBe(problem);
  });
});
