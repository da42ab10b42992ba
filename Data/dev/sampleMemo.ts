import { type Memo, memoSchema } from '../lib/memos/memo';

/** A UUID that shows its number, so that a failing test is easy to read. */
export function numberedId(group: number, number: number): string {
  const start = String(group).padStart(8, '0');
  return `${start}-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

/** Memo number `number`, for tests and benchmarks. */
export function sampleMemo(number = 1, changes: Partial<Memo> = {}): Memo {
  return memoSchema.parse({
    id: numberedId(1, number),
    tagToken: numberedId(2, number),
    tagUid: `04${String(number).padStart(12, '0')}`,
    title: `Memo ${number}`,
    audioPath: `take-${number}.m4a`,
    durationMs: 10_000,
    createdAt: '2027-01-02T09:00:00.000Z',
    updatedAt: '2027-01-02T09:00:00.000Z',
    versionAt: changes.updatedAt ?? '2027-01-02T09:00:00.000Z',
    ...changes,
  });
}
