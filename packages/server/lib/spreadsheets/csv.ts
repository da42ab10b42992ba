import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { HttpError } from '../http/httpError';
import { isHeader, NO_HEADER } from './header';
import { MAX_CSV_DELIMITERS, MAX_HEADER_ROW, MAX_ITEMS } from './limits';
import { invalidFileError, type Row, tooManyItemsError } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 100_000;

/** UTF-8, or UTF-16 with a byte-order mark. Other bytes become U+FFFD. */
function decode(file: Buffer): string {
  const text = legacyHookDecode(file);
  if (text.includes('\ufffd')) {
    throw invalidFileError(
      'The encoding is unknown. Save the file as "CSV UTF-8" or as xlsx, and retype any character that shows as \ufffd.',
    );
  }
  return text;
}

/** Bounds memory, because the parser allocates for each cell and stray quotation mark. */
function checkDelimiterCount(text: string): void {
  const delimiter = /[,;\t|\r\n"]/g;
  for (let count = 0; delimiter.test(text); count += 1) {
    if (count === MAX_CSV_DELIMITERS) {
      throw new HttpError(
        413,
        `The file has more than ${MAX_CSV_DELIMITERS} separators, line breaks and quotation marks. Delete its empty rows and columns, or split it.`,
      );
    }
  }
}

/** Tries each separator until one gives a valid header row. */
function findSeparator(text: string): string {
  const separator = SEPARATORS.find(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW,
    }).data.some(isHeader),
  );
  if (!separator) throw invalidFileError(NO_HEADER);
  return separator;
}

export function readCsv(file: Buffer): Row[] {
  const decoded = decode(file);
  checkDelimiterCount(decoded);
  // Only a lone CR is replaced. Trimming the cells removes the CR of a CRLF.
  const text = decoded.replace(/\r(?!\n)/g, '\n');

  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: findSeparator(text.slice(0, HEADER_SEARCH_LENGTH)),
    newline: '\n',
    step({ data: cells, errors }) {
      number += 1;
      if (errors.length > 0) {
        throw invalidFileError(
          `Row ${number} has a quotation mark that is not closed or not doubled.`,
        );
      }
      if (cells.some(cell => cell.trim())) rows.push({ number, cells });
      if (rows.length > MAX_ITEMS + MAX_HEADER_ROW) throw tooManyItemsError();
    },
  });
  return rows;
}
