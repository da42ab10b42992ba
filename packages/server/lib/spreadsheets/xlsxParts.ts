// A workbook is a zip of XML parts, and of pictures that are never unpacked.
import { unzipSync, zipSync } from 'fflate';

const XML_PART = /\.(xml|rels)$/;
const ERROR_CELL = /(<c\b[^<>]*) t="e"/g;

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

/**
 * The library reads a failed formula as an empty cell, which would erase a
 * stored translation. As text, it is refused like the same cell in CSV.
 */
export function withErrorsAsText(file: Buffer): Uint8Array {
  const parts = unzipSync(file, { filter: ({ name }) => XML_PART.test(name) });
  let hasErrors = false;
  for (const [name, bytes] of Object.entries(parts)) {
    const xml = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    if (!xml.includes(' t="e"')) continue;
    parts[name] = Buffer.from(xml.toString().replace(ERROR_CELL, '$1 t="str"'));
    hasErrors = true;
  }
  return hasErrors ? zipSync(parts, { level: 1 }) : file;
}
