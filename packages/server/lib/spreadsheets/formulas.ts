/**
 * A spreadsheet program would run such a cell, so export puts an apostrophe
 * before it. One that has apostrophes there already gets one more, which lets
 * import always take exactly one away.
 */
export const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

/** What a failed formula shows, in any language: #NAME?, #WERT!, #DIV/0!, #N/A. */
export const FORMULA_ERROR = /^#([¿¡]?[\p{Lu}/0]{3,12}[?!]|N\/[ABD]|NV)$/u;

export function unescapeFormula(cell: string): string {
  const isEscaped = cell.startsWith("'") && FORMULA_START.test(cell);
  return isEscaped ? cell.slice(1) : cell;
}
