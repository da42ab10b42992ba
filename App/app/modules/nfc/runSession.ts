import { AppError } from '@app/errors';
import {
  type HeldTag,
  type NfcErrorCode,
  type SheetTexts,
} from '@app/services/nfc';

import type { Turn } from '../waiting';
import { readFailureOf } from './failures';
import type { Reader, WhileWaiting } from './reader';

/** Android has no timeout, and the one on iOS fails along with a hung sheet. */
const WAIT_MS = 60_000;

async function waitForTag(
  reader: Reader,
  wait: Turn<NfcErrorCode>,
  prompt: string,
): Promise<HeldTag> {
  const calledOff = wait.over.then(failure =>
    Promise.reject(new AppError(failure)),
  );
  const whileWaiting: WhileWaiting = step => Promise.race([calledOff, step]);
  const deadline = setTimeout(() => wait.end('timeout'), WAIT_MS);
  try {
    return await reader.waitForTag(whileWaiting, prompt);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError(readFailureOf(error), { cause: error });
  } finally {
    clearTimeout(deadline);
  }
}

/** Ending `wait` stops the session only until a tag is handed to `work`. */
export default async function runSession<Result>(
  reader: Reader,
  wait: Turn<NfcErrorCode>,
  texts: SheetTexts,
  work: (held: HeldTag) => Promise<Result>,
): Promise<Result> {
  let errorText: string | undefined;
  try {
    return await work(await waitForTag(reader, wait, texts.prompt));
  } catch (error) {
    const isCancel = error instanceof AppError && error.code === 'cancelled';
    if (!isCancel) errorText = texts.describeError(error);
    throw error;
  } finally {
    await reader.close(errorText);
  }
}
