import { memoIdOf } from '@tapeko/data/memos/draft';

import type { SimulatedTag } from '@dev/standIns/tags';
import {
  beginDraft,
  getDraft,
  storeDraft,
} from '@app/features/recording/drafts';
import { draftEdited, selectDraft } from '@app/features/recording/slice';
import { startTake, stopTake } from '@app/features/recording/takes';

import { type Box, draftOf, memoOf, nextWords } from './box';

function giveTitle(box: Box, draftId: string) {
  box.owner.dispatch(draftEdited({ id: draftId, title: box.name }));
  box.memoId = memoIdOf(getDraft(box.owner.state(), draftId));
}

/** As Label several and Replace do. Returns the draft's id. */
export function openDraft(box: Box) {
  const replaces = memoOf(box)?.id ?? null;
  const draftId = box.owner.dispatch(beginDraft({ replaces }));
  giveTitle(box, draftId);
  return draftId;
}

/** Leaves the microphone open. Resolves the words, or null if it did not open. */
export async function startSpeaking(box: Box, draftId: string) {
  if (!(await box.owner.attempt(startTake(draftId)))) return null;
  const words = nextWords(box);
  box.owner.phone.speakIntoMicrophone(words);
  return words;
}

export async function stopSpeaking(box: Box, draftId: string) {
  const words = box.takes.at(-1);
  await box.owner.attempt(stopTake(draftId));
  if (await box.owner.hasFileWith(words)) box.lastFinishedTake = words;
}

export async function record(box: Box, draftId = openDraft(box)) {
  if (await startSpeaking(box, draftId)) await stopSpeaking(box, draftId);
}

export async function scanAndRecord(box: Box, tag: SimulatedTag) {
  const { draftId } = await box.owner.scan(tag);
  // An empty draft does not outlive the app.
  if (!selectDraft(box.owner.state(), draftId)) return;
  giveTitle(box, draftId);
  await record(box, draftId);
}

export async function typeWords(box: Box) {
  const text = nextWords(box);
  await box.owner.attempt(storeDraft(openDraft(box), { text }));
  if (draftOf(box)) box.lastFinishedTake = text;
}
