/**
 * A spreadsheet program would run such a cell, so export puts an apostrophe
 * before it. One that has apostrophes there already gets one more, which lets
 * import always take exactly one away.
 */
export const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

/** What a failed formula shows, in any language: #NAME?, #WERT!, #DIV/0!, #N/A. */
const FORMULA_ERROR = /^#([¿¡]?[\p{Lu}/0]{3,12}[?!]|N\/[ABD]|NV)$/u;

/** The workbook reader writes these into cells that it cannot read as they look. */
export const MERGED_CELL = '#MERGED!';
export const UNCALCULATED_CELL = '#UNCALCULATED!';
export const FORMATTED_CELL = '#FORMATTED!';

/** Says why a cell holds an error code in place of a value, if it does. */
export function explainErrorCode(cell: string): string | undefined {
  if (cell === MERGED_CELL) {
    return 'This cell is merged with others. Unmerge them, and fill in each';
  }
  if (cell === UNCALCULATED_CELL) {
    return 'This formula has no value. Open the file in a spreadsheet program, and save it again';
  }
  if (cell === FORMATTED_CELL) {
    return 'This became a date or a formatted number. Format it as text, and type it again';
  }
  return FORMULA_ERROR.test(cell) ? `${cell} is a failed formula` : undefined;
}

export function unescapeFormula(cell: string): string {
  const isEscaped = cell.startsWith("'") && FORMULA_START.test(cell);
  return isEscaped ? cell.slice(1) : cell;
}
