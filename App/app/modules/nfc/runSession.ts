import {
  type HeldTag,
  NfcError,
  type NfcFailure,
  type SheetTexts,
} from '@app/services/nfc';

import type { Turn } from '../waiting';
import { readFailureOf } from './failures';
import type { Reader, WhileWaiting } from './reader';

/** Android has no timeout, and the one on iOS fails along with a hung sheet. */
const WAIT_MS = 60_000;

async function waitForTag(
  reader: Reader,
  wait: Turn<NfcFailure>,
  prompt: string,
): Promise<HeldTag> {
  const calledOff = wait.over.then(failure =>
    Promise.reject(new NfcError(failure)),
  );
  const whileWaiting: WhileWaiting = step => Promise.race([calledOff, step]);
  const deadline = setTimeout(() => wait.end('timeout'), WAIT_MS);
  try {
    return await reader.waitForTag(whileWaiting, prompt);
  } catch (error) {
    throw new NfcError(readFailureOf(error));
  } finally {
    clearTimeout(deadline);
  }
}

/** Ending `wait` stops the session only until a tag is handed to `work`. */
export default async function runSession<Result>(
  reader: Reader,
  wait: Turn<NfcFailure>,
  texts: SheetTexts,
  work: (held: HeldTag) => Promise<Result>,
): Promise<Result> {
  let errorText: string | undefined;
  try {
    return await work(await waitForTag(reader, wait, texts.prompt));
  } catch (error) {
    const isCancel = error instanceof NfcError && error.failure === 'cancelled';
    if (!isCancel) errorText = texts.describeError(error);
    throw error;
  } finally {
    await reader.close(errorText);
  }
}
