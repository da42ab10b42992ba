import { fork } from 'node:child_process';
import { once } from 'node:events';

import { HttpError } from '../http/httpError';
import { findHeader, NO_HEADER } from './header';
import { MAX_UNPACKED_BYTES } from './limits';
import { invalidFileError, type Row } from './table';
import { unpackedXmlBytes } from './xlsxParts';
import type { Worksheet } from './xlsxProcess';

const UNREADABLE =
  'The file is damaged, has a password, or is in another format, such as xls or ods. Open it in a spreadsheet program, and save it as xlsx without a password.';
const TOO_LARGE =
  'The workbook is too large once unpacked. Delete unused sheets, rows and columns, or save it as CSV.';

const READER_MEMORY_MB = 128;
const READER_TIMEOUT_MS = 20_000;

/** The first bytes of a zip (xlsx and ods), and of an xls or password-protected file. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

export function isWorkbook(file: Buffer): boolean {
  return WORKBOOK_SIGNATURES.includes(file.toString('hex', 0, 4));
}

function checkUnpackedSize(file: Buffer): void {
  let size: number;
  try {
    size = unpackedXmlBytes(file);
  } catch (cause) {
    throw invalidFileError(UNREADABLE, { cause });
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
  throw signal ? new HttpError(413, TOO_LARGE) : invalidFileError(UNREADABLE);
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
