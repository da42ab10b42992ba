import type { Memo } from './memo';

type SearchIndex = { memo: Memo; words: string }[];

export type LabelGroup = { label: string; memos: Memo[] };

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
const UMLAUT = /[äöü]/gi;
const KATAKANA = /[ァ-ヶ]/g;
/** Unicode lists both kinds of kana in the same order, this far apart. */
const KATAKANA_OFFSET = 0x60;

/** Removes differences of case, accent, and the width and kind of kana. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
    )
    .normalize('NFC');
}

/** The folded text and, if it has umlauts, the same with them spelled "ae", "oe" and "ue". */
function spellingsOf(text: string): string[] {
  const spelledOut = text.normalize('NFC').replace(UMLAUT, '$&e');
  return spelledOut === text ? [fold(text)] : [fold(text), fold(spelledOut)];
}

/** Folds each memo once, so that a keystroke only compares strings. */
export function indexMemos(
  memos: Memo[],
  nameOf: (memo: Memo) => string,
): SearchIndex {
  return memos.map(memo => {
    const text = [nameOf(memo), memo.label, memo.text].join('\n');
    return { memo, words: spellingsOf(text).join('\n') };
  });
}

/** The memos that hold every word of the query. */
export function searchMemos(index: SearchIndex, query: string): Memo[] {
  let found = index;
  for (const word of query.split(/\s+/)) {
    const spellings = spellingsOf(word);
    found = found.filter(({ words }) =>
      spellings.some(spelling => words.includes(spelling)),
    );
  }
  return found.map(entry => entry.memo);
}

/** The memos of each tag label, in the order and spelling in which the label first appears. */
export function groupByLabel(memos: Memo[]): LabelGroup[] {
  const groups = new Map<string, LabelGroup>();
  for (const memo of memos) {
    if (!memo.label) continue;
    const key = fold(memo.label);
    const group = groups.get(key) ?? { label: memo.label, memos: [] };
    group.memos.push(memo);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function labelsOf(memos: Memo[]): string[] {
  return groupByLabel(memos).map(group => group.label);
}

export function memosWithLabel(memos: Memo[], label: string): Memo[] {
  const wanted = fold(label);
  return memos.filter(memo => fold(memo.label) === wanted);
}
