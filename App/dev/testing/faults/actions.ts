import { sampleMemo } from '@tapeko/data/dev/sampleMemo';
import { hasContent } from '@tapeko/data/memos/memo';
import { needsLinkOnTag } from '@tapeko/data/memos/shareJobs';

import { makeBackup } from '@app/features/backup/makeBackup';
import restoreBackup from '@app/features/backup/restoreBackup';
import {
  deleteMemo,
  eraseAllDeleted,
  undeleteMemo,
} from '@app/features/memos/deleteMemo';
import editDetails from '@app/features/memos/editDetails';
import { storeMemos } from '@app/features/memos/library';
import lockTag from '@app/features/memos/lockTag';
import { BATCH_SIZE } from '@app/features/memos/memoStorage';
import moveToNewTag from '@app/features/memos/moveToNewTag';
import { saveUseBy } from '@app/features/memos/saveUseBy';
import { selectHasTag, selectRecentlyDeleted } from '@app/features/memos/slice';
import undoReplace from '@app/features/memos/undoReplace';
import {
  shareOnline,
  stopSharing,
  writeShareLink,
} from '@app/features/sharing/shareOnline';

import { writeTag } from './gestures';
import { SAVING_ACTIONS } from './savingActions';
import type { User } from './user';
import {
  type Action,
  addTag,
  type Box,
  expectChange,
  giveUpTakes,
  isInUse,
  memoOf,
  newDetails,
  NO_MEMO,
  storedState,
  type Tag,
  tagOf,
  versionInUse,
  type World,
} from './world';

const ignoreProgress = () => {};
const always = () => true;
const onlyInScenarios = () => false;

function removeDate({ version }) {
  return { version: version && { ...version, useBy: null } };
}

function formerTagOf(user: User, box: Box, world: World) {
  const current = tagOf(user, box, world);
  return world.tags.find(tag => tag.box === box && tag !== current);
}

/** The user answers yes to every question, so a move removes the date. */
async function moveTo(user: User, box: Box, tag: Tag) {
  const moved = await writeTag(user, box, tag, moveToNewTag(box.memoId));
  expectChange(user, box, moved, removeDate);
}

async function backUp(user: User, world: World) {
  await user.run(makeBackup(ignoreProgress));
  const file = user.phone.savedFiles.pop();
  if (!file) return false;

  const versions = new Map();
  for (const box of world.boxes)
    versions.set(box, versionInUse(await storedState(user, box)));
  world.backups.set(user, { file, versions });
  return true;
}

async function reinstall(user: User, world: World) {
  await user.reinstall();
  for (const box of world.boxes) {
    giveUpTakes(user, box);
    expectChange(user, box, true, () => NO_MEMO);
  }
  for (const tag of world.tags) {
    if (tag.writtenBy === user) tag.writtenBy = null;
  }
}

/** A phone's own backup is never newer than the phone, so it only brings back what is gone. */
async function restore(user: User, world: World) {
  const { file, versions } = world.backups.get(user);
  user.phone.pickNext(file);
  const restored = await user.run(restoreBackup(ignoreProgress));
  for (const [box, saved] of versions) {
    if (!saved) continue;
    expectChange(user, box, restored, ({ version }) => ({
      version: version ?? saved,
      isDeleted: false,
    }));
    // The backup may hold an unfinished move, which a scan completes.
    if (memoOf(user, box)?.nextTag) expectChange(user, box, false, removeDate);
  }
  return restored;
}

export const ACTIONS = {
  ...SAVING_ACTIONS,

  undo: {
    isOffered: (user, box) => isInUse(user, box) && memoOf(user, box).previous,
    async run(user, box) {
      giveUpTakes(user, box);
      const undone = await user.run(undoReplace(box.memoId));
      expectChange(user, box, undone, ({ version, previous }) => ({
        version: previous,
        previous: version,
      }));
    },
  },

  rename: {
    isOffered: isInUse,
    async run(user, box, world) {
      const { title } = newDetails(world);
      const saved = await user.run(editDetails(box.memoId, { title }));
      expectChange(user, box, saved, ({ version }) => ({
        version: { ...version, title },
      }));
    },
  },

  setDate: {
    isOffered: isInUse,
    async run(user, box, world) {
      const { useBy } = newDetails(world);
      const saved = await user.run(saveUseBy({ memoId: box.memoId }, useBy));
      expectChange(user, box, saved, ({ version }) => ({
        version: { ...version, useBy },
      }));
    },
  },

  move: {
    isOffered: isInUse,
    run: (user, box, world) => moveTo(user, box, addTag(world, box)),
  },

  moveBack: {
    isOffered: (user, box, world) =>
      isInUse(user, box) && formerTagOf(user, box, world),
    run: (user, box, world) => moveTo(user, box, formerTagOf(user, box, world)),
  },

  lock: {
    isOffered: (user, box) =>
      isInUse(user, box) &&
      !memoOf(user, box).locked &&
      selectHasTag(user.state(), memoOf(user, box)),
    run: (user, box, world) =>
      user.run(lockTag(box.memoId), tagOf(user, box, world)),
  },

  delete: {
    isOffered: isInUse,
    async run(user, box) {
      const deleted = await user.run(deleteMemo(box.memoId));
      expectChange(user, box, deleted, () => ({ isDeleted: true }));
    },
  },

  undelete: {
    isOffered: (user, box) =>
      memoOf(user, box)?.deletedAt && hasContent(memoOf(user, box)),
    async run(user, box) {
      const isBack = await user.run(undeleteMemo(box.memoId));
      expectChange(user, box, isBack, () => ({ isDeleted: false }));
    },
  },

  eraseAll: {
    isOffered: user => selectRecentlyDeleted(user.state()).length > 0,
    async run(user, _box, world) {
      const boxes = world.boxes.filter(box => memoOf(user, box)?.deletedAt);
      const erased = await user.run(eraseAllDeleted());
      for (const box of boxes) {
        for (const take of box.takes) take.isGivenUp = true;
        expectChange(user, box, erased, () => NO_MEMO);
      }
    },
  },

  share: {
    isOffered: (user, box) => isInUse(user, box) && memoOf(user, box).audioPath,
    async run(user, box, world) {
      await user.run(shareOnline(box.memoId));
      if (!needsLinkOnTag(memoOf(user, box))) return;
      const tag = tagOf(user, box, world);
      await writeTag(user, box, tag, writeShareLink(box.memoId));
      // A scan may still finish a move that was reported as failed.
      if (memoOf(user, box).nextTag) box.confirmedTag = null;
      box.changedBy.add(user);
    },
  },

  stopSharing: {
    isOffered: (user, box) => memoOf(user, box)?.shareKey,
    async run(user, box, world) {
      const { shareId } = memoOf(user, box);
      if (await user.run(stopSharing(box.memoId)))
        world.stoppedShareIds.push(shareId);
    },
  },

  backUp: {
    isOffered: always,
    run: (user, _box, world) => backUp(user, world),
  },

  restore: {
    isOffered: (user, _box, world) => world.backups.has(user),
    run: (user, _box, world) => restore(user, world),
  },

  reinstall: {
    isOffered: onlyInScenarios,
    run: (user, _box, world) => reinstall(user, world),
  },

  /** Running an interrupted restore again must complete it. */
  changePhone: {
    isOffered: always,
    async run(user, _box, world) {
      if (!(await backUp(user, world))) return;
      await reinstall(user, world);
      if (await restore(user, world)) return;
      expect(await restore(user, world)).toBe(true);
    },
  },

  /** Adds so many memos that the next one is stored in a later batch. */
  fillOneBatch: {
    isOffered: onlyInScenarios,
    async run(user) {
      const memos = Array.from({ length: BATCH_SIZE }, (_, number) =>
        sampleMemo(number, { audioPath: null, text: 'Typed' }),
      );
      await user.run(storeMemos(() => memos));
    },
  },

  scan: {
    isOffered: (_user, box, world) => world.tags.some(tag => tag.box === box),
    run: (user, box, world) =>
      user.scan(world.tags.findLast(tag => tag.box === box)),
  },

  restart: { isOffered: always, run: user => user.restart() },

  goOffline: {
    isOffered: user => user.phone.services.network.isOnline(),
    run: async user => user.phone.set({ offline: true }),
  },

  goOnline: {
    isOffered: user => !user.phone.services.network.isOnline(),
    async run(user) {
      user.phone.set({ offline: false });
      await user.idle();
    },
  },

  nextWriteErases: {
    isOffered: always,
    run: async user => user.phone.set({ slip: 'erased' }),
  },

  nextWriteLandsUnreported: {
    isOffered: always,
    run: async user => user.phone.set({ slip: 'written' }),
  },
} satisfies Record<string, Action>;
