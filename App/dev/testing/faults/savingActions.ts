import {
  blankTag,
  type SimulatedTag,
  unformattedTag,
} from '@dev/standIns/tags';
import labelOnTouch from '@app/features/recording/labelOnTouch';
import { saveDraft } from '@app/features/recording/saveDraft';

import {
  type Box,
  currentTag,
  draftOf,
  expectWords,
  isLive,
  memoOf,
  stickTagOn,
  writeTo,
} from './box';
import {
  openDraft,
  record,
  scanAndRecord,
  startSpeaking,
  stopSpeaking,
  typeWords,
} from './drafting';
import type { Action } from './world';

const IGNORE_SKIP = () => {};

async function makeMemo(box: Box, tag: SimulatedTag, thunk, words: string) {
  const succeeded = await writeTo(box, tag, thunk);
  expectWords(box, succeeded, words);
  if (succeeded) box.sureTag = tag;
}

/** As a replacement, or else to a new blank tag. */
async function saveWaitingDraft(box: Box) {
  const draft = draftOf(box);
  if (!draft) return;

  const words = await box.owner.wordsOf(draft);
  if (draft.replaces) {
    expectWords(box, await box.owner.attempt(saveDraft(draft.id)), words);
  } else {
    await makeMemo(
      box,
      stickTagOn(box),
      saveDraft(draft.id, { toAnotherTag: true }),
      words,
    );
  }
}

async function recordAndSave(box: Box) {
  if (!draftOf(box)) await record(box);
  await saveWaitingDraft(box);
}

async function saveToScannedTag(box: Box) {
  const draft = draftOf(box);
  if (!draft) return;
  const tag = box.tags.find(({ uid }) => uid === draft.scannedTag.uid);
  await makeMemo(box, tag, saveDraft(draft.id), await box.owner.wordsOf(draft));
}

async function scanAndSave(box: Box, tag: SimulatedTag) {
  await scanAndRecord(box, stickTagOn(box, tag));
  await saveToScannedTag(box);
}

async function touchWhileSpeaking(box: Box, tag: SimulatedTag) {
  const draftId = openDraft(box);
  const session = await startSpeaking(box, draftId);
  if (!session) return;
  stickTagOn(box, tag);
  await makeMemo(
    box,
    tag,
    labelOnTouch(draftId, session, IGNORE_SKIP),
    box.takes.at(-1),
  );
  // A touch that fails can leave the microphone open.
  await stopSpeaking(box, session);
}

const isBare = (box: Box) => !memoOf(box) && !draftOf(box);
const waitsForTag = (box: Box) => draftOf(box)?.scannedTag;
/** Only Android formats tags, and reads them while recording. */
const isBareOnAndroid = (box: Box) =>
  isBare(box) && box.owner.phone.services.nfc.reading === 'always';

/** Each way to give a box its words. */
export const SAVING_ACTIONS = {
  save: { isOffered: box => !memoOf(box), run: recordAndSave },
  replace: {
    isOffered: box => isLive(box) || memoOf(box)?.locked,
    run: recordAndSave,
  },
  typeAndSave: {
    isOffered: box => isBare(box) || (isLive(box) && !draftOf(box)),
    async run(box) {
      await typeWords(box);
      await saveWaitingDraft(box);
    },
  },
  scanAndSave: { isOffered: isBare, run: box => scanAndSave(box, blankTag()) },
  scanUnformattedAndSave: {
    isOffered: isBareOnAndroid,
    run: box => scanAndSave(box, unformattedTag()),
  },
  touchWhileSpeaking: {
    isOffered: isBareOnAndroid,
    run: box => touchWhileSpeaking(box, blankTag()),
  },
  touchUnformattedWhileSpeaking: {
    isOffered: isBareOnAndroid,
    run: box => touchWhileSpeaking(box, unformattedTag()),
  },
  scanAndRecord: {
    isOffered: isBare,
    run: box => scanAndRecord(box, stickTagOn(box)),
  },
  recordAgain: {
    isOffered: box => draftOf(box)?.audioPath,
    async run(box) {
      await record(box, draftOf(box).id);
      // If an earlier try wrote the tag, a scan now saves the new take.
      if (draftOf(box)?.nextTag) expectWords(box, false, box.takes.at(-1));
    },
  },
  saveToScannedTag: { isOffered: waitsForTag, run: saveToScannedTag },
  saveToWrongTag: {
    isOffered: waitsForTag,
    run(box, world) {
      const neighbour = world.neighbourOf(box);
      const tag = currentTag(neighbour) ?? stickTagOn(neighbour);
      return box.owner.attempt(saveDraft(draftOf(box).id), tag);
    },
  },
  takeUsedTagForBlank: {
    isOffered: box => !memoOf(box) && draftOf(box),
    async run(box, world) {
      const neighbour = world.neighbourOf(box);
      if (!memoOf(neighbour)) await recordAndSave(neighbour);
      if (neighbour.sureTag)
        await box.owner.attempt(
          saveDraft(box.memoId, { toAnotherTag: true }),
          neighbour.sureTag,
        );
    },
  },
} satisfies Record<string, Action>;
