export const MAX_FILE_BYTES = 24 * 1024 * 1024;
/** More would take the server and its workbook reader past 512 MB together. */
export const MAX_UNPACKED_BYTES = 24 * 1024 * 1024;
export const MAX_ITEMS = 30_000;
export const MAX_COLUMNS = 256;
/** Separators, line breaks and quotation marks in a CSV file. */
export const MAX_CSV_DELIMITERS = 2_000_000;
/** How far down the header may be. */
export const MAX_HEADER_ROW = 50;
/** An import stops reading after this many errors. */
export const MAX_CELL_ERRORS = 1000;
/** In one cell. The HTML converter recurses, so far more could overflow the stack. */
export const MAX_HTML_TAGS = 1500;
