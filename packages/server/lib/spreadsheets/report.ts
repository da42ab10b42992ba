import type { ImportReport } from '@tapeko/data/api/admin/spreadsheets';
import { linkUrl } from '@tapeko/data/links';

import type { Entry } from './entry';
import type { Column } from './header';
import type { ImportedItem } from './import';
import type { Sheet } from './sheet';

function emptyColumns(entry: Entry, columns: Column[]): string[] {
  return columns
    .filter(column => 'lang' in column && !entry[column.field][column.lang])
    .map(column => column.name);
}

export function buildImportReport(
  { columns, languages, entries }: Sheet,
  items: ImportedItem[],
  origin: string,
): Omit<ImportReport, 'dryRun'> {
  const created = items.filter(item => item.isNew).length;
  const changed = items.filter(item => item.isChanged).length;
  const allLanguages = new Set(items.flatMap(item => item.languages));
  return {
    created,
    updated: changed - created,
    unchanged: items.length - changed,
    languages,
    keptLanguages: [...allLanguages].filter(lang => !languages.includes(lang)),
    ignoredColumns: columns
      .filter(column => column.field === 'other')
      .map(column => column.name),
    missingTranslations: entries
      .map(entry => ({
        row: entry.row,
        id: entry.id,
        columns: emptyColumns(entry, columns),
      }))
      .filter(missing => missing.columns.length > 0),
    removedTranslations: items
      .filter(item => item.removedLanguages.length > 0)
      .map(item => ({ id: item.id, languages: item.removedLanguages })),
    convertedHtml: entries
      .filter(entry => entry.htmlColumns.length > 0)
      .map(({ row, id, htmlColumns }) => ({ row, id, columns: htmlColumns })),
    items: items.map(({ id, defaultLang, active }) => ({
      id,
      defaultLang,
      active,
      url: linkUrl({ kind: 'place', id }, origin),
    })),
  };
}
