import type { Memo } from './memo';

type SearchIndex = { memo: Memo; words: string; label: string }[];

/** Letters that people type plainly but Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ς: 'σ',
  '’': "'",
};
const SPECIAL_LETTER = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);
const ACCENT = /[\u0300-\u036f]/g;

/** Removes differences of case, accent and kana width. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** Folds each memo once, so that a keystroke only compares strings. */
export function indexMemos(memos: Memo[]): SearchIndex {
  return memos.map(memo => ({
    memo,
    words: fold(`${memo.title}\n${memo.label}\n${memo.text ?? ''}`),
    label: fold(memo.label),
  }));
}

/** The memos that hold every word of the query, within a tag label if given. */
export function searchMemos(
  index: SearchIndex,
  query: string,
  label: string | null,
): Memo[] {
  const wantedLabel = label === null ? null : fold(label);
  let found = index.filter(
    entry => wantedLabel === null || entry.label === wantedLabel,
  );
  for (const word of fold(query).split(/\s+/)) {
    found = found.filter(entry => entry.words.includes(word));
  }
  return found.map(entry => entry.memo);
}

/** Each tag label once, in the order and spelling in which it first appears. */
export function labelsOf(memos: Memo[], limit = Infinity): string[] {
  const spellings = new Map<string, string>();
  for (const label of new Set(memos.map(memo => memo.label))) {
    if (spellings.size === limit) break;
    if (label && !spellings.has(fold(label))) spellings.set(fold(label), label);
  }
  return [...spellings.values()];
}
