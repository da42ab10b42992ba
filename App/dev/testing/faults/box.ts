import { memoIdOf } from '@tapeko/data/memos/draft';

import { blankTag, type SimulatedTag } from '@dev/standIns/tags';
import { selectUnsavedDrafts } from '@app/features/memos/draftsSlice';
import { selectMemo } from '@app/features/memos/slice';

import type { User } from './user';

/** The model: what is true of one labelled thing, whatever the app has stored. */
export type Box = {
  name: string;
  owner: User;
  listener: User;
  memoId: string;
  /** Every tag ever stuck on it. */
  tags: SimulatedTag[];
  /** The tag that the app has confirmed, and that must therefore play. */
  sureTag: SimulatedTag | null;
  /** The tag that the latest try changed, whatever the app reported. */
  justWritten: SimulatedTag | null;
  takes: string[];
  lastFinishedTake: string | null;
  deletedWords: string | null;
  /** What its memo may say. Null stands for no memo. */
  mayShow: (string | null)[];
};

export function newBox(name: string, owner: User, listener: User): Box {
  return {
    name,
    owner,
    listener,
    memoId: '',
    tags: [],
    sureTag: null,
    justWritten: null,
    takes: [],
    lastFinishedTake: null,
    deletedWords: null,
    mayShow: [null],
  };
}

export function memoOf(box: Box) {
  return selectMemo(box.owner.state(), box.memoId);
}

export function isLive(box: Box) {
  return memoOf(box)?.deletedAt === null;
}

export function draftOf(box: Box) {
  return selectUnsavedDrafts(box.owner.state()).find(
    draft => memoIdOf(draft) === box.memoId,
  );
}

/** Words that no other take has. */
export function nextWords(box: Box) {
  const words = `${box.name}, take ${box.takes.length + 1}`;
  box.takes.push(words);
  return words;
}

/** After a reported success only the new words will do. After a failure, either. */
export function expectWords(
  box: Box,
  succeeded: boolean,
  words: string | null,
) {
  box.mayShow = succeeded ? [words] : [...box.mayShow, words];
}

export function currentTag(box: Box) {
  return box.sureTag ?? box.tags.at(-1);
}

export function stickTagOn(box: Box, tag = blankTag()) {
  box.tags.push(tag);
  return tag;
}

/** A write that failed may have left anything on the tag. */
export async function writeTo(box: Box, tag: SimulatedTag, thunk) {
  const before = tag.bytes.join();
  const succeeded = await box.owner.attempt(thunk, tag);
  box.justWritten = tag.bytes.join() === before ? null : tag;
  if (!succeeded) box.sureTag = null;
  return succeeded;
}
