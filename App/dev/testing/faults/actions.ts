import { hasContent } from '@tapeko/data/memos/memo';

import { makeBackup } from '@app/features/backup/makeBackup';
import restoreBackup from '@app/features/backup/restoreBackup';
import { deleteMemo, undeleteMemo } from '@app/features/memos/deleteMemo';
import editDetails from '@app/features/memos/editDetails';
import lockTag from '@app/features/memos/lockTag';
import moveToNewTag from '@app/features/memos/moveToNewTag';
import undoReplace from '@app/features/memos/undoReplace';
import {
  shareOnline,
  stopSharing,
  writeShareLink,
} from '@app/features/sharing/shareOnline';

import {
  currentTag,
  expectWords,
  isLive,
  memoOf,
  stickTagOn,
  writeTo,
} from './box';
import { SAVING_ACTIONS } from './savingActions';
import type { User } from './user';
import type { Action } from './world';

const NO_PROGRESS = () => {};

function restore(user: User, file) {
  user.phone.pickNext(file);
  return user.attempt(restoreBackup(NO_PROGRESS));
}

const always = () => true;

export const ACTIONS = {
  ...SAVING_ACTIONS,
  undo: {
    isOffered: box => isLive(box) && memoOf(box).previous,
    async run(box) {
      const words = await box.owner.wordsOf(memoOf(box).previous);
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
      const tag = stickTagOn(box);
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
      box.deletedWords = await box.owner.wordsOf(memoOf(box));
      expectWords(box, await box.owner.attempt(deleteMemo(box.memoId)), null);
    },
  },
  undelete: {
    isOffered: box => memoOf(box)?.deletedAt && hasContent(memoOf(box)),
    run: async box =>
      expectWords(
        box,
        await box.owner.attempt(undeleteMemo(box.memoId)),
        box.deletedWords,
      ),
  },
  share: {
    isOffered: box => isLive(box) && memoOf(box).audioPath,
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
      for (const box of world.boxesOf(owner)) {
        box.lastFinishedTake = null;
        box.justWritten = null;
      }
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
  letTagSlipOnceWritten: {
    isOffered: always,
    run: async box => box.owner.phone.set({ slip: 'written' }),
  },
} satisfies Record<string, Action>;
