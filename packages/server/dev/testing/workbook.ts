import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

import { columnLetter } from '../../lib/spreadsheets/table';

const RELATIONS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Text, or the XML of another kind of cell, such as `t="b"><v>1</v>`. */
type Cell = string | { xml: string };

/** In place of a sheet's rows: a sheet that is only a chart. */
export const CHART = 'chart';

/** Style 1 is a date, 2 shows 7 as 007, and 3 is LibreOffice's plain style. */
const STYLES = `<styleSheet>
  <numFmts><numFmt numFmtId="164" formatCode="General"/><numFmt numFmtId="165" formatCode="000"/></numFmts>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="165"/><xf numFmtId="164"/></cellXfs>
</styleSheet>`;

/** A file of `spreadsheets/`. */
export function sampleFile(name: string): Buffer {
  return readFileSync(new URL(`spreadsheets/${name}`, import.meta.url));
}

export function rowXml(cells: Cell[], index: number): string {
  const cellsXml = cells.map((cell, column) => {
    const xml =
      typeof cell === 'string'
        ? `t="inlineStr"><is><t>${cell}</t></is>`
        : cell.xml;
    return `<c r="${columnLetter(column)}${index + 1}" ${xml}</c>`;
  });
  return `<row r="${index + 1}">${cellsXml.join('')}</row>`;
}

export function sheetXml(rows: Cell[][]): string {
  return rows.map(rowXml).join('');
}

/** The smallest xlsx file with these sheets. */
export function workbook(...sheets: string[]): Buffer {
  const names = sheets.map((_, index) => `Sheet${index + 1}`);
  const list = names.map(name => `<sheet name="${name}" r:id="${name}"/>`);
  const links = names.map((name, index) => {
    const type = sheets[index] === CHART ? 'chartsheet' : 'worksheet';
    return `<Relationship Id="${name}" Type="${RELATIONS}/${type}" Target="${name}.xml"/>`;
  });
  const files: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${list.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}<Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': STYLES,
  };
  for (const [index, rows] of sheets.entries()) {
    files[`xl/${names[index]}.xml`] =
      `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
  }
  const entries = Object.entries(files).map(([path, xml]) => [
    path,
    strToU8(xml),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}
