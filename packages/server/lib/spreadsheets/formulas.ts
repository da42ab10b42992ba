/**
 * A spreadsheet program would run such a cell, so export puts an apostrophe
 * before it. One that has apostrophes there already gets one more, which lets
 * import always take exactly one away.
 */
export const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

export function unescapeFormula(cell: string): string {
  const isEscaped = cell.startsWith("'") && FORMULA_START.test(cell);
  return isEscaped ? cell.slice(1) : cell;
}
