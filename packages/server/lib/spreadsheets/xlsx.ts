import { fork } from 'node:child_process';
import { once } from 'node:events';

import { HttpError } from '../http/httpError';
import { findHeader, NO_HEADER } from './header';
import { MAX_UNPACKED_BYTES } from './limits';
import { invalidFileError, type Row } from './table';
import { unpackedXmlBytes } from './xlsxParts';
import type { Worksheet } from './xlsxProcess';

const DAMAGED = 'The file is damaged, or is no xlsx workbook.';
const TOO_LARGE =
  'The workbook is too large once unpacked. Delete unused sheets, rows and columns, or save it as CSV.';

const READER_MEMORY_MB = 128;
const READER_TIMEOUT_MS = 20_000;

export function isZip(file: Buffer): boolean {
  return file.toString('latin1', 0, 4) === 'PK\x03\x04';
}

function checkUnpackedSize(file: Buffer): void {
  let size: number;
  try {
    size = unpackedXmlBytes(file);
  } catch {
    throw invalidFileError(DAMAGED);
  }
  if (size > MAX_UNPACKED_BYTES) throw new HttpError(413, TOO_LARGE);
}

/**
 * One cell in a sheet's far corner makes the library fill in billions of empty
 * ones. So it runs in a process that can run out of memory or time on its own.
 */
async function readWorksheets(file: Buffer): Promise<Worksheet[]> {
  const reader = fork(new URL('xlsxProcess.ts', import.meta.url), {
    execArgv: [
      `--import=${import.meta.resolve('tsx')}`,
      `--max-old-space-size=${READER_MEMORY_MB}`,
    ],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: READER_TIMEOUT_MS,
  });
  let worksheets: Worksheet[] | undefined;
  reader.once('message', (answer: Worksheet[]) => (worksheets = answer));
  reader.send(file);

  const [, signal] = await once(reader, 'close');
  if (worksheets) return worksheets;
  throw signal ? new HttpError(413, TOO_LARGE) : invalidFileError(DAMAGED);
}

/** The rows of the one sheet that has a header. */
export async function readXlsx(file: Buffer): Promise<Row[]> {
  checkUnpackedSize(file);
  const worksheets = await readWorksheets(file);
  const [sheet, another] = worksheets.filter(({ rows }) => findHeader(rows));
  if (!sheet) throw invalidFileError(NO_HEADER);
  if (another) {
    throw invalidFileError(
      `The sheets "${sheet.name}" and "${another.name}" both hold items. Send one at a time.`,
    );
  }
  return sheet.rows;
}
