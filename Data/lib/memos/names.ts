import { withoutHeadingMark } from '../paragraphs';
import type { Memo } from './memo';

const NAME_LENGTH = 30;

/** The first words of a typed memo, which name it if it has no title. */
export function firstWords(text: string): string {
  const [line = ''] = withoutHeadingMark(text.trim()).split('\n', 1);
  const characters = [...line.trim().slice(0, NAME_LENGTH * 2 + 1)];
  if (characters.length <= NAME_LENGTH) return characters.join('');

  // Cutting inside a word could turn "250 mg" into "25".
  const start = characters.slice(0, NAME_LENGTH + 1).join('');
  return `${start.replace(/\s+\S*$|[\d.,０-９．，]+$/, '')}…`;
}

export function needsAutoName(memo: Memo): boolean {
  return memo.audioPath !== null && !memo.title && !memo.autoName;
}

/** Gives each untitled recording the next free number of its tag label. */
export function withAutoNames(memos: Memo[], library: Memo[]): Memo[] {
  if (!memos.some(needsAutoName)) return memos;

  const lastNumbers = new Map<string, number>();
  for (const { autoName } of [...library, ...memos]) {
    if (!autoName) continue;
    const key = autoName.label.toLowerCase();
    lastNumbers.set(key, Math.max(lastNumbers.get(key) ?? 0, autoName.number));
  }

  return memos.map(memo => {
    if (!needsAutoName(memo)) return memo;
    const key = memo.label.toLowerCase();
    const number = (lastNumbers.get(key) ?? 0) + 1;
    lastNumbers.set(key, number);
    return { ...memo, autoName: { label: memo.label, number } };
  });
}
