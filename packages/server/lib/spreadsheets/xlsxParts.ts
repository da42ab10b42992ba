// A workbook is a zip of XML parts, and of pictures that are never unpacked.
import { unzipSync, zipSync } from 'fflate';

import { MERGED_CELL, UNCALCULATED_CELL } from './formulas';

const XML_PART = /\.(xml|rels)$/;
const FILLED_CELL = /<c [^<>]*(?<!\/)>.*?<\/c>/gs;
const MERGED_RANGE = /<mergeCell ref="(\w+):/g;
const SIGNS_OF_UNREADABLE_CELLS = [' t="e"', '<mergeCell ', '<f>', '<f '];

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

function markCell(
  cell: string,
  mergedAddresses: Set<string | undefined>,
): string {
  const address = / r="(\w+)"/.exec(cell)?.[1];
  if (mergedAddresses.has(address)) {
    return `<c r="${address}" t="str"><v>${MERGED_CELL}</v></c>`;
  }
  // A formula of the type "str" may have been calculated as an empty text.
  const hasValue = /<v>[^<]| t="str".*<v/s.test(cell);
  if (/<f\b/.test(cell) && !hasValue) {
    return `<c r="${address}" t="str"><v>${UNCALCULATED_CELL}</v></c>`;
  }
  return cell.replace(/^(<c[^>]*) t="e"/, '$1 t="str"');
}

/**
 * The library reads merged cells, and failed or uncalculated formulas, as empty,
 * which would erase a stored translation. As error codes they are refused by cell.
 */
export function markUnreadableCells(file: Buffer): Uint8Array {
  const parts = unzipSync(file, { filter: ({ name }) => XML_PART.test(name) });
  let isChanged = false;
  for (const [name, bytes] of Object.entries(parts)) {
    const part = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    if (!SIGNS_OF_UNREADABLE_CELLS.some(sign => part.includes(sign))) continue;

    const xml = part.toString();
    const merged = new Set(
      Array.from(xml.matchAll(MERGED_RANGE), match => match[1]),
    );
    parts[name] = Buffer.from(
      xml.replace(FILLED_CELL, cell => markCell(cell, merged)),
    );
    isChanged = true;
  }
  return isChanged ? zipSync(parts, { level: 1 }) : file;
}
