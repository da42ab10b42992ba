import { ZodError } from 'zod';

import { readContent } from '@tapeko/data/tags/content';

import { readTag } from '@dev/standIns/tags';
import { selectUnsavedDrafts } from '@app/features/memos/draftsSlice';
import { selectAllRecords } from '@app/features/memos/slice';

import { MISSING_FILE, type User } from './user';
import {
  type Box,
  draftOf,
  memoOf,
  storedState,
  type Tag,
  type Version,
  versionInUse,
  type World,
} from './world';

export function describeVersion(version: Version | null) {
  if (!version) return 'nothing';
  const { words, title, useBy } = version;
  return `${words} (${title || 'no title'}, ${useBy || 'no date'})`;
}

/** One phone's scan can finish a move, which the next phone learns of only while it plays. */
async function scanUntilSettled(user: User, tag: Tag) {
  const scan = await user.scan(tag);
  return scan.wasStopped ? user.scan(tag) : scan;
}

/** Scans each of the box's tags once. A scan also finishes what a fault left half done. */
export async function wrongScans(user: User, box: Box, world: World) {
  const violations = [];
  for (const tag of world.tags.filter(each => each.box === box)) {
    const { played, notice, shareId } = await scanUntilSettled(user, tag);
    const heard = describeVersion(played);
    const stored = describeVersion(versionInUse(await storedState(user, box)));
    const memo = memoOf(user, box);
    const [url] = readContent(readTag(tag).records).uris;
    const mustPlay =
      tag === box.confirmedTag || (memo && url?.endsWith(memo.tagToken));

    if ((played || mustPlay) && heard !== stored)
      violations.push(`${user.name} hears ${heard} instead of ${stored}`);
    if (played && tag.uid !== memo?.tagUid)
      violations.push(`${user.name} hears ${heard} from a former tag`);
    if (tag.writtenBy === user && (notice?.kind === 'otherPhone' || shareId))
      violations.push(`${user.name} disowns a tag written for ${box.name}`);
  }
  return violations;
}

/** The memo must be as the actions left it. Rules out the states that it is not in. */
export async function wrongMemo(user: User, box: Box) {
  const stored = describeVersion(versionInUse(await storedState(user, box)));
  const expected = box.possibleStates.map(versionInUse).map(describeVersion);
  if (!expected.includes(stored))
    return [`${box.name} has ${stored} instead of ${expected.join(' or ')}`];

  // A later scan may still finish the save of a waiting draft.
  if (draftOf(user, box)) return [];
  box.possibleStates = box.possibleStates.filter(
    (_state, index) => expected[index] === stored,
  );
  return [];
}

/** All that the user can still get at: in use, deleted, behind Undo or unsaved. */
export function wordsKeptBy(user: User) {
  const memos = selectAllRecords(user.state());
  const contents = [
    ...memos,
    ...memos.flatMap(memo => memo.previous ?? []),
    ...selectUnsavedDrafts(user.state()),
  ];
  return Promise.all(contents.map(user.wordsOf));
}

export async function lostTakes(users: User[], world: World) {
  const kept = (await Promise.all(users.map(wordsKeptBy))).flat();
  if (kept.includes(MISSING_FILE)) return ['a recording has lost its file'];
  return world.boxes
    .flatMap(box => box.takes)
    .filter(take => !take.isGivenUp && !kept.includes(take.words))
    .map(take => `${take.words} is lost`);
}

/** A listener must get the memo's recording, title and date, and someone must be able to stop that. */
export async function wrongShares(users: User[], world: World) {
  const violations = [];
  for (const share of world.server.liveShares()) {
    const box = world.boxes.find(({ name }) =>
      share.words.startsWith(`${name},`),
    );
    const shared = describeVersion(share);
    const tags = world.tags.filter(tag =>
      readContent(readTag(tag).records).uris.includes(share.url),
    );
    if (tags.some(tag => tag.box !== box))
      violations.push(`a listener gets ${shared} from another box`);
    if (world.stoppedShareIds.includes(share.shareId))
      violations.push(`the share of ${shared} was stopped, but is live`);

    // After a failed upload a phone has the share's key, and nobody has its link.
    if (users.some(user => memoOf(user, box)?.shareState === 'failed'))
      continue;
    for (const user of users) {
      const memo = memoOf(user, box);
      const stored = describeVersion(
        versionInUse(await storedState(user, box)),
      );
      if (memo?.shareId !== share.shareId || !memo.shareKey)
        violations.push(`${user.name} cannot revoke the share of ${shared}`);
      else if (shared !== stored)
        violations.push(`a listener gets ${shared} instead of ${stored}`);
    }
  }
  return violations;
}

/** The app catches and logs errors, which must not hide a bug. */
export function programmingErrors(user: User) {
  return user.phone.logs
    .flatMap(({ error }) => [error, error?.cause])
    .filter(error => error instanceof TypeError || error instanceof ZodError)
    .map(error => error.stack);
}

/** Lists what is wrong on a phone without a family, both as it is and after a restart. */
export async function violatedInvariants(user: User, world: World) {
  const violations = [];
  for (const box of world.boxes) {
    violations.push(...(await wrongScans(user, box, world)));
    violations.push(...(await wrongMemo(user, box)));
  }

  user.phone.set({ offline: false });
  await user.restart();
  for (const box of world.boxes) {
    violations.push(...(await wrongScans(user, box, world)));
    violations.push(...(await wrongMemo(user, box)));
  }
  return [
    ...violations,
    ...(await lostTakes([user], world)),
    ...(await wrongShares([user], world)),
    ...programmingErrors(user),
  ];
}
