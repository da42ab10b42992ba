// A workbook is a zip of XML parts, and of pictures that are never unpacked.
import { unzipSync, zipSync } from 'fflate';

import { FORMATTED_CELL, MERGED_CELL, UNCALCULATED_CELL } from './formulas';

const XML_PART = /\.(xml|rels)$/;
const FILLED_CELL = /<c [^<>]*(?<!\/)>.*?<\/c>/gs;
const MERGED_RANGE = /<mergeCell ref="(\w+):/g;
const SIGNS_OF_UNREADABLE_CELLS = [' t="e"', '<mergeCell ', '<f>', '<f '];

const STYLE = /<xf\b[^<>]*>/g;
const CUSTOM_FORMAT = /<numFmt [^<>]*>/g;
const PLAIN_FORMAT_CODE = / formatCode="(General|0|@)"/i;
/** The built-in formats with those three codes. */
const PLAIN_FORMAT_IDS = ['0', '1', '49'];

/** Adds up the sizes in the zip's directory. fflate never unpacks more than they declare. */
export function unpackedXmlBytes(file: Buffer): number {
  let total = 0;
  unzipSync(file, {
    filter({ name, originalSize, size }) {
      if (XML_PART.test(name)) total += Math.max(originalSize, size);
      return false;
    },
  });
  return total;
}

function formatIdOf(element: string): string {
  return / numFmtId="(\d+)"/.exec(element)?.[1] ?? '0';
}

/** For each of the workbook's styles, whether it changes how a number looks, as in 007 or 7 €. */
function findFormattingStyles(stylesXml: string): boolean[] {
  const plainIds = new Set(PLAIN_FORMAT_IDS);
  for (const [format] of stylesXml.matchAll(CUSTOM_FORMAT)) {
    if (PLAIN_FORMAT_CODE.test(format)) plainIds.add(formatIdOf(format));
  }
  // The list lies between the element's opening and closing names.
  const styles = stylesXml.split('cellXfs')[1]?.match(STYLE) ?? [];
  return styles.map(style => !plainIds.has(formatIdOf(style)));
}

function textCell(address: string | undefined, text: string): string {
  return `<c r="${address}" t="str"><v>${text}</v></c>`;
}

function markCell(
  cell: string,
  mergedAddresses: Set<string | undefined>,
  formattingStyles: boolean[],
): string {
  const address = / r="(\w+)"/.exec(cell)?.[1];
  if (mergedAddresses.has(address)) {
    return textCell(address, MERGED_CELL);
  }
  // A formula of the type "str" may have been calculated as an empty text.
  const hasValue = /<v>[^<]| t="str".*<v/s.test(cell);
  if (/<f\b/.test(cell) && !hasValue) {
    return textCell(address, UNCALCULATED_CELL);
  }
  const isNumber = hasValue && !/^<c[^>]* t="(?!n")/.test(cell);
  const style = Number(/^<c[^>]* s="(\d+)"/.exec(cell)?.[1] ?? 0);
  if (isNumber && formattingStyles[style]) {
    return textCell(address, FORMATTED_CELL);
  }
  return cell.replace(/^(<c[^>]*) t="e"/, '$1 t="str"');
}

/**
 * The library reads merged cells, and failed or uncalculated formulas, as empty,
 * which would erase a stored translation, and it drops a number's format. As
 * error codes, such cells are refused by address.
 */
export function markUnreadableCells(file: Buffer): Uint8Array {
  const parts = unzipSync(file, { filter: ({ name }) => XML_PART.test(name) });
  const formattingStyles = findFormattingStyles(
    new TextDecoder().decode(parts['xl/styles.xml']),
  );
  const signs = formattingStyles.includes(true)
    ? [...SIGNS_OF_UNREADABLE_CELLS, '<v>']
    : SIGNS_OF_UNREADABLE_CELLS;

  let isChanged = false;
  for (const [name, bytes] of Object.entries(parts)) {
    const part = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    if (!signs.some(sign => part.includes(sign))) continue;

    const xml = part.toString();
    const merged = new Set(
      Array.from(xml.matchAll(MERGED_RANGE), match => match[1]),
    );
    parts[name] = Buffer.from(
      xml.replace(FILLED_CELL, cell =>
        markCell(cell, merged, formattingStyles),
      ),
    );
    isChanged = true;
  }
  return isChanged ? zipSync(parts, { level: 1 }) : file;
}
