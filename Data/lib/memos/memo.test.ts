import { sampleMemo } from '../../dev/sampleMemo';
import { audioFilesOf, hasContent, memoSchema, NO_CONTENT } from './memo';

test.each(['../take.m4a', '/audio/take.m4a', 'take.mp3'])(
  '"%s" is refused as a memo’s audio',
  audioPath => {
    expect(memoSchema.safeParse({ ...sampleMemo(), audioPath }).success).toBe(
      false,
    );
  },
);

test('a text of spaces is no content', () => {
  expect(hasContent({ ...NO_CONTENT, text: ' \n' })).toBe(false);
});

test('a memo owns the recording behind Undo too', () => {
  const memo = sampleMemo(1, {
    previous: { audioPath: 'old.m4a', durationMs: 1000 },
  });

  expect(audioFilesOf(memo)).toEqual(['take-1.m4a', 'old.m4a']);
});

test('a share from version 1.0 is due to get its use-by date', () => {
  const { versionAt, ...stored } = sampleMemo(1, {
    shareId: 'abc',
    useBy: '2027-09-30',
  });

  expect(memoSchema.parse(stored).shareUpdate).toBe('title');
});
