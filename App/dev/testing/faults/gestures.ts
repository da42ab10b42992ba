import { audioFolder } from '@app/features/memos/audioFiles';
import { storeDraft } from '@app/features/memos/drafts';
import { startRecording } from '@app/features/recording/recordingSession';

import type { User } from './user';
import { type Box, giveUpTakes, type Tag } from './world';

/** Words that no other take has. */
export function nextWords(box: Box) {
  return `${box.name}, take ${box.takes.length + 1}`;
}

function addTake(user: User, box: Box, audioPath: string | null) {
  const words = nextWords(box);
  giveUpTakes(user, box);
  box.takes.push({ words, audioPath, madeBy: user, isGivenUp: false });
}

/** Presses Record, speaks, does `beforeStop`, and presses Stop. */
export async function record(
  user: User,
  box: Box,
  draftId: string,
  beforeStop?: (session, words: string) => Promise<void>,
) {
  const words = nextWords(box);
  const session = user.dispatch(startRecording(draftId));
  await user.run(() => session.ended);
  if (!user.phone.isRecording()) return;

  user.phone.speakIntoMicrophone(words);
  await beforeStop?.(session, words);
  await user.run(session.stop);

  // A take is finished once its file is closed, whatever the app has made of it.
  const { files } = user.phone.services;
  for (const audioPath of await files.list(audioFolder(files))) {
    if ((await user.wordsOf({ audioPath })) === words)
      addTake(user, box, audioPath);
  }
}

/** Holds the tag for a thunk that writes it. Resolves whether the app reported success. */
export async function writeTag(user: User, box: Box, tag: Tag, thunk) {
  const bytesBefore = tag.bytes.join();
  const succeeded = await user.run(thunk, tag);
  if (tag.bytes.join() !== bytesBefore) {
    tag.box = box;
    tag.writtenBy = user;
    box.confirmedTag = null;
  }
  if (succeeded) box.confirmedTag = tag;
  return succeeded;
}

export async function typeWords(user: User, box: Box, draftId: string) {
  const stored = await user.run(storeDraft(draftId, { text: nextWords(box) }));
  addTake(user, box, null);
  if (!stored) giveUpTakes(user, box);
}
