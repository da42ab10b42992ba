import { memoIdOf } from '@tapeko/data/memos/draft';

import type { SimulatedTag } from '@dev/standIns/tags';
import { createDraft, storeDraft } from '@app/features/memos/drafts';
import {
  draftEdited,
  getDraft,
  selectDraft,
} from '@app/features/memos/draftsSlice';
import {
  type RecordingSession,
  startRecording,
} from '@app/features/recording/recordingSession';

import { type Box, draftOf, memoOf, nextWords } from './box';

function giveTitle(box: Box, draftId: string) {
  box.owner.dispatch(
    draftEdited({ id: draftId, changes: { title: box.name } }),
  );
  box.memoId = memoIdOf(getDraft(box.owner.state(), draftId));
}

/** As Label several and Replace do. Returns the draft's id. */
export function openDraft(box: Box) {
  const memoId = memoOf(box)?.id ?? null;
  const kind = memoId ? 'replace' : 'new';
  const draftId = box.owner.dispatch(createDraft({ kind, memoId }));
  giveTitle(box, draftId);
  return draftId;
}

/** Leaves the microphone open. Resolves the session, or null if it did not open. */
export async function startSpeaking(box: Box, draftId: string) {
  const session = box.owner.dispatch(startRecording(draftId));
  await box.owner.attempt(() => session.ended);
  if (!box.owner.phone.isRecording()) return null;
  box.owner.phone.speakIntoMicrophone(nextWords(box));
  return session;
}

export async function stopSpeaking(box: Box, session: RecordingSession) {
  const words = box.takes.at(-1);
  await box.owner.attempt(session.stop);
  if (await box.owner.hasFileWith(words)) box.lastFinishedTake = words;
}

export async function record(box: Box, draftId = openDraft(box)) {
  const session = await startSpeaking(box, draftId);
  if (session) await stopSpeaking(box, session);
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
