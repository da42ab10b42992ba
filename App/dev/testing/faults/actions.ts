import { blankTag, type SimulatedTag } from '@dev/standIns/tags';
import { makeBackup } from '@app/features/backup/makeBackup';
import restoreBackup from '@app/features/backup/restoreBackup';
import undoReplace from '@app/features/memo-detail/undoReplace';
import { moveToNewTag } from '@app/features/memos/changeTag';
import { deleteMemo, undeleteMemo } from '@app/features/memos/deleteMemo';
import editDetails from '@app/features/memos/editDetails';
import lockTag from '@app/features/memos/lockTag';
import { beginDraft } from '@app/features/recording/drafts';
import { saveDraft } from '@app/features/recording/saveDraft';
import { startTake, stopTake } from '@app/features/recording/takes';
import { sendNearby, silenceOldCopies } from '@app/features/sharing/sendNearby';
import {
  shareOnline,
  stopSharing,
  writeShareLink,
} from '@app/features/sharing/shareOnline';

import type { User } from './user';
import { type Box, draftOf, memoOf, type World } from './world';

const NO_PROGRESS = () => {};

/** After a reported success only the new words will do. After a failure, either. */
function expectWords(box: Box, succeeded: boolean, words: string | null) {
  box.mayShow = succeeded ? [words] : [...box.mayShow, words];
}

function currentTag(box: Box) {
  return box.sureTag ?? box.tags.at(-1);
}

function stickNewTagOn(box: Box) {
  const tag = blankTag();
  box.tags.push(tag);
  return tag;
}

/** A write that failed may have left anything on the tag. */
async function writeTo(box: Box, tag: SimulatedTag, thunk) {
  const succeeded = await box.owner.attempt(thunk, tag);
  if (!succeeded) box.sureTag = null;
  return succeeded;
}

async function record(box: Box) {
  const words = `${box.name}, take ${box.takes.length + 1}`;
  const replaces = memoOf(box)?.id ?? null;
  box.takes.push(words);
  await box.owner.attempt(async dispatch => {
    const draftId = dispatch(beginDraft({ replaces, title: box.name }));
    box.memoId = replaces ?? draftId;
    await dispatch(startTake(draftId));
    box.owner.phone.speakIntoMicrophone(words);
    await dispatch(stopTake(draftId));
  });
  if (await box.owner.hasFileWith(words)) box.lastFinishedTake = words;
}

/** Saves the take that waits, or else a new one, as a memo or a replacement. */
async function save(box: Box) {
  if (!draftOf(box)) await record(box);
  const draft = draftOf(box);
  if (!draft) return;

  const words = await box.owner.wordsIn(draft.audioPath);
  if (draft.replaces) {
    expectWords(box, await box.owner.attempt(saveDraft(draft)), words);
    await writeTo(box, currentTag(box), silenceOldCopies(box.memoId));
    return;
  }
  const tag = stickNewTagOn(box);
  const succeeded = await writeTo(box, tag, saveDraft(draft));
  expectWords(box, succeeded, words);
  if (succeeded) box.sureTag = tag;
}

function restore(user: User, file) {
  user.phone.pickNext(file);
  return user.attempt(restoreBackup(NO_PROGRESS));
}

const isLive = (box: Box) => memoOf(box)?.deletedAt === null;
const always = () => true;

/** What a user can do about a box, and when the app offers it. */
export const ACTIONS = {
  save: { isOffered: box => !memoOf(box), run: save },
  replace: { isOffered: box => isLive(box) || memoOf(box)?.locked, run: save },
  undo: {
    isOffered: box => isLive(box) && memoOf(box).previous,
    async run(box) {
      const words = await box.owner.wordsIn(memoOf(box).previous.audioPath);
      expectWords(
        box,
        await writeTo(box, currentTag(box), undoReplace(box.memoId)),
        words,
      );
    },
  },
  rename: {
    isOffered: isLive,
    run: box =>
      box.owner.attempt(
        editDetails(box.memoId, { title: `${box.name} at ${Date.now()}` }),
      ),
  },
  move: {
    isOffered: isLive,
    async run(box) {
      const tag = stickNewTagOn(box);
      if (await writeTo(box, tag, moveToNewTag(box.memoId))) box.sureTag = tag;
    },
  },
  lock: {
    isOffered: box => isLive(box) && !memoOf(box).locked,
    run: box => box.owner.attempt(lockTag(box.memoId), currentTag(box)),
  },
  delete: {
    isOffered: isLive,
    async run(box) {
      box.deletedWords = await box.owner.wordsIn(memoOf(box).audioPath);
      expectWords(box, await box.owner.attempt(deleteMemo(box.memoId)), null);
    },
  },
  undelete: {
    isOffered: box => memoOf(box)?.deletedAt && memoOf(box).audioPath,
    run: async box =>
      expectWords(
        box,
        await box.owner.attempt(undeleteMemo(box.memoId)),
        box.deletedWords,
      ),
  },
  share: {
    isOffered: isLive,
    async run(box) {
      await box.owner.attempt(shareOnline(box.memoId));
      const { shareId, locked } = memoOf(box);
      if (shareId && !locked)
        await writeTo(box, currentTag(box), writeShareLink(box.memoId));
    },
  },
  revoke: {
    isOffered: box => isLive(box) && memoOf(box).shareState !== 'none',
    run: box => box.owner.attempt(stopSharing(box.memoId)),
  },
  sendNearby: {
    isOffered: isLive,
    async run({ owner, listener, memoId }) {
      if (await owner.attempt(sendNearby([memoId])))
        await restore(listener, owner.phone.sentFiles.at(-1));
    },
  },
  backUp: {
    isOffered: always,
    run: box => box.owner.attempt(makeBackup(NO_PROGRESS)),
  },
  restoreOldest: {
    isOffered: box => box.owner.phone.savedFiles.length > 0,
    async run({ owner }, world) {
      await restore(owner, owner.phone.savedFiles[0]);
      for (const box of world.boxesOf(owner)) {
        if (box.mayShow.includes(null)) box.mayShow.push(box.deletedWords);
      }
    },
  },
  reinstallAndRestore: {
    isOffered: always,
    async run({ owner }, world) {
      if (!(await owner.attempt(makeBackup(NO_PROGRESS)))) return;
      await owner.reinstall();
      const file = owner.phone.savedFiles.at(-1);
      if (!(await restore(owner, file))) await restore(owner, file);
      // A backup holds memos, not drafts or what lies behind Undo.
      for (const box of world.boxesOf(owner)) box.lastFinishedTake = null;
    },
  },
  goOffline: {
    isOffered: always,
    run: async box => box.owner.phone.set({ offline: true }),
  },
  letTagSlip: {
    isOffered: always,
    run: async box => box.owner.phone.set({ slip: 'erased' }),
  },
} satisfies Record<
  string,
  {
    isOffered(box: Box): unknown;
    run(box: Box, world: World): Promise<unknown>;
  }
>;
