import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { HttpError } from '../http/problems';
import { isHeader, NO_HEADER } from './header';
import { MAX_CSV_MARKS, MAX_HEADER_ROW, MAX_ITEMS } from './limits';
import { type Row, tooManyItems, unreadable } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 100_000;

/** UTF-8, or UTF-16 with a byte-order mark. Other bytes become U+FFFD. */
function decode(file: Buffer): string {
  const text = legacyHookDecode(file);
  if (text.includes('\ufffd')) {
    throw unreadable(
      'The encoding is unknown. Save the file as "CSV UTF-8" or as xlsx, and retype any character that shows as \ufffd.',
    );
  }
  return text;
}

/** The parser makes an object for each cell and for each stray quotation mark. */
function checkMarkCount(text: string): void {
  const mark = /[,;\t|\r\n"]/g;
  for (let count = 0; mark.test(text); count += 1) {
    if (count === MAX_CSV_MARKS) {
      throw new HttpError(
        413,
        `The file has more than ${MAX_CSV_MARKS} separators, line breaks and quotation marks. Delete its empty rows and columns, or split it.`,
      );
    }
  }
}

/** The separator is the one that makes a header, whatever the texts contain. */
function findSeparator(text: string): string {
  const separator = SEPARATORS.find(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW,
    }).data.some(isHeader),
  );
  if (!separator) throw unreadable(NO_HEADER);
  return separator;
}

export function readCsv(file: Buffer): Row[] {
  const decoded = decode(file);
  checkMarkCount(decoded);
  // The CR of a CRLF goes when its cell is trimmed, which saves a copy here.
  const text = decoded.replace(/\r(?!\n)/g, '\n');

  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: findSeparator(text.slice(0, HEADER_SEARCH_LENGTH)),
    newline: '\n',
    step({ data: cells, errors }) {
      number += 1;
      if (errors.length > 0) {
        throw unreadable(
          `Row ${number} has a quotation mark that is not closed or not doubled.`,
        );
      }
      if (cells.some(cell => cell.trim())) rows.push({ number, cells });
      if (rows.length > MAX_ITEMS + MAX_HEADER_ROW) throw tooManyItems();
    },
  });
  return rows;
}
