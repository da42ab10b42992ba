import { v5 as nameBasedUuid } from 'uuid';

import { memoIdOf } from '@tapeko/data/memos/draft';

import type { OutsideFile } from '@dev/standIns/fileDialogs';
import {
  createTestServer,
  type TestServer,
} from '@dev/standIns/server/createTestServer';
import { blankTag, type SimulatedTag } from '@dev/standIns/tags';
import { selectUnsavedDrafts } from '@app/features/memos/draftsSlice';
import { selectMemo } from '@app/features/memos/slice';

import { startClocks } from './clocks';
import type { User } from './user';

export type Version = { words: string; title: string; useBy: string | null };

export type MemoState = {
  version: Version | null;
  previous: Version | null;
  isDeleted: boolean;
};

export const NO_MEMO: MemoState = {
  version: null,
  previous: null,
  isDeleted: true,
};

/** A finished recording or text. It must be kept until its maker gives it up. */
type Take = {
  words: string;
  audioPath: string | null;
  madeBy: User;
  isGivenUp: boolean;
};

/** What is true of one labelled thing, whatever the app has stored. */
export type Box = {
  name: string;
  owner: User;
  memoId: string;
  /** The tag whose write the app has confirmed, and which must therefore play. */
  confirmedTag: Tag | null;
  takes: Take[];
  /** More than one after a failure, since the action may or may not have taken effect. */
  possibleStates: MemoState[];
  changedBy: Set<User>;
};

export type Tag = SimulatedTag & { box: Box; writtenBy: User | null };

export type World = {
  server: TestServer;
  boxes: Box[];
  tags: Tag[];
  /** Each user's latest backup, with the version that each box had in it. */
  backups: Map<User, { file: OutsideFile; versions: Map<Box, Version | null> }>;
  stoppedShareIds: string[];
  /** Counts up, so that no two titles or dates are the same. */
  editCount: number;
};

/** Something that a user can do about a box, and when the app offers it. */
export type Action = {
  isOffered(user: User, box: Box, world: World): unknown;
  run(user: User, box: Box, world: World): Promise<unknown>;
};

/** Starts afresh, with the same time and the same ids as ever, so that a failure repeats. */
export function createWorld(): World {
  startClocks();
  let idCount = 0;
  crypto.randomUUID = () => nameBasedUuid(`${idCount++}`, nameBasedUuid.URL);

  const server = createTestServer();
  return {
    server,
    boxes: [],
    tags: [],
    backups: new Map(),
    stoppedShareIds: [],
    editCount: 0,
  };
}

export function addBox(world: World, owner: User) {
  const box: Box = {
    name: `Box ${world.boxes.length}`,
    owner,
    memoId: '',
    confirmedTag: null,
    takes: [],
    possibleStates: [NO_MEMO],
    changedBy: new Set(),
  };
  world.boxes.push(box);
  return box;
}

export function addTag(world: World, box: Box, chip = blankTag()) {
  const tag: Tag = { ...chip, box, writtenBy: null };
  world.tags.push(tag);
  return tag;
}

export function newDetails(world: World) {
  const count = ++world.editCount;
  return { title: `Title ${count}`, useBy: `${2030 + count}-01-01` };
}

/** After a reported success the change must have happened. After a failure it may have. */
export function expectChange(
  user: User,
  box: Box,
  succeeded: boolean,
  change: (state: MemoState) => Partial<MemoState>,
) {
  const before = box.possibleStates;
  const after = before.map(state => ({ ...state, ...change(state) }));
  box.possibleStates = succeeded ? after : [...before, ...after];
  box.changedBy.add(user);
}

export function giveUpTakes(user: User, box: Box) {
  for (const take of box.takes) take.isGivenUp ||= take.madeBy === user;
}

export function memoOf(user: User, box: Box) {
  return selectMemo(user.state(), box.memoId);
}

export function isInUse(user: User, box: Box) {
  return memoOf(user, box)?.deletedAt === null;
}

export function draftOf(user: User, box: Box) {
  return selectUnsavedDrafts(user.state()).find(
    draft => memoIdOf(draft) === box.memoId,
  );
}

/** The tag that this phone believes the memo to be on. */
export function tagOf(user: User, box: Box, world: World) {
  return world.tags.find(tag => tag.uid === memoOf(user, box).tagUid);
}

/** What the phone has stored, in the model's terms. */
export async function storedState(user: User, box: Box): Promise<MemoState> {
  const memo = memoOf(user, box);
  if (!memo) return NO_MEMO;
  const [version, previous] = await Promise.all(
    [memo, memo.previous].map(async stored => {
      const words = stored && (await user.wordsOf(stored));
      return words ? { words, title: stored.title, useBy: stored.useBy } : null;
    }),
  );
  return { version, previous, isDeleted: memo.deletedAt !== null };
}

export function versionInUse({ version, isDeleted }: MemoState) {
  return isDeleted ? null : version;
}
