import { MAX_PLACE_LANGUAGES } from '@tapeko/data/api/admin/places';
import type { CellError } from '@tapeko/data/api/admin/spreadsheets';
import { normalizeLanguage } from '@tapeko/data/languages';

import { explainErrorCode } from './formulas';
import { MAX_COLUMNS, MAX_HEADER_ROW } from './limits';
import {
  assertNoCellErrors,
  type Cell,
  invalidFileError,
  type Row,
} from './table';

export const NO_HEADER = `No header in the first ${MAX_HEADER_ROW} rows. It needs the columns id, title_<lang> and text_<lang>, such as title_en.`;
const NO_LANGUAGE =
  'End the name with a language, as in text_ja or text_pt-BR. A plain title or text needs defaultLang';

const TRANSLATION = /^(title|text)(?:[\s_.:([-]+(.*?)[)\]]?)?$/;
const CONTENT_FIELDS = ['title', 'text', 'active', 'badLanguage'];
const MAX_NAME_LENGTH = 100;

const languageNames = new Intl.DisplayNames('en', {
  type: 'language',
  fallback: 'none',
});

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Such as `german` to `de`. Intl names a code, but has no list of the codes. */
const CODE_OF_NAME = new Map(
  LETTERS.flatMap(first => LETTERS.map(second => first + second)).map(code => [
    languageNames.of(code)?.toLowerCase(),
    code,
  ]),
);

export type Column = { name: string } & (
  | { field: 'id' | 'active' | 'url' | 'unnamed' | 'badLanguage' }
  | { field: 'title' | 'text'; lang: string }
  | { field: 'other'; suffix?: string }
);

export type Header = { columns: Column[]; languages: string[] };

function toColumn(cell: Cell, defaultLang = ''): Column {
  const written = String(cell).trim().slice(0, MAX_NAME_LENGTH);
  const name = written.toLowerCase();
  if (name === '') return { name, field: 'unnamed' };
  if (name === 'id' || name === 'active' || name === 'url') {
    return { name, field: name };
  }

  const [, field, suffix = defaultLang] = TRANSLATION.exec(name) ?? [];
  if (field !== 'title' && field !== 'text') {
    return { name: written, field: 'other' };
  }
  const lang = normalizeLanguage(
    CODE_OF_NAME.get(suffix) ?? suffix.replace(/\s+/g, '-'),
  );
  if (suffix && !lang) return { name: written, field: 'other', suffix };
  // A country's code, such as `jp` or `gr`, would never match a visitor.
  return lang && languageNames.of(lang)
    ? { name: `${field}_${lang}`, field, lang }
    : { name: written, field: 'badLanguage' };
}

export function isHeader(cells: Cell[]): boolean {
  const fields = cells.slice(0, MAX_COLUMNS).map(cell => toColumn(cell).field);
  return (
    fields.includes('id') &&
    fields.some(field => CONTENT_FIELDS.includes(field))
  );
}

export function findHeader(rows: Row[]): Row | undefined {
  return rows.find(row => row.number <= MAX_HEADER_ROW && isHeader(row.cells));
}

function findColumnError(
  column: Column,
  columns: Column[],
): string | undefined {
  if (column.field === 'unnamed') return undefined;
  if (column.field === 'badLanguage') return NO_LANGUAGE;
  if (column.field === 'other') {
    // "Text author" is a note, but "Title Germn" with "Text Germn" is a misspelt language.
    const isPair = columns.some(
      other =>
        other !== column && 'suffix' in other && other.suffix === column.suffix,
    );
    return isPair ? NO_LANGUAGE : explainErrorCode(column.name);
  }
  if (columns.find(({ name }) => name === column.name) !== column) {
    return 'This column is there twice';
  }
  if (!('lang' in column)) return undefined;

  const partner = `${column.field === 'text' ? 'title' : 'text'}_${column.lang}`;
  const hasPartner = columns.some(({ name }) => name === partner);
  return hasPartner ? undefined : `The column ${partner} is missing`;
}

export function readHeader(row: Row, defaultLang?: string): Header {
  const columns = row.cells
    .slice(0, MAX_COLUMNS)
    .map(cell => toColumn(cell, defaultLang));
  assertNoCellErrors(
    columns.flatMap((column): CellError[] => {
      const message = findColumnError(column, columns);
      return message ? [{ row: row.number, column: column.name, message }] : [];
    }),
  );

  const languages = columns.flatMap(column =>
    column.field === 'text' ? [column.lang] : [],
  );
  if (languages.length > MAX_PLACE_LANGUAGES) {
    throw invalidFileError(
      `There are more than ${MAX_PLACE_LANGUAGES} languages.`,
    );
  }
  return { columns, languages };
}
