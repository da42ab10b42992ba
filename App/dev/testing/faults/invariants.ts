import { ACTIONS } from './actions';
import { type Box, draftOf, isLive, memoOf } from './box';
import { MISSING_FILE } from './user';
import type { World } from './world';

export async function scanAll(box: Box, user, { server }: World) {
  const heard = [];
  for (const tag of box.tags) {
    const { played, shareId } = await user.scan(tag);
    const share = server.liveShares().find(live => live.shareId === shareId);
    heard.push(played ?? share?.words ?? null);
  }
  return heard;
}

async function wrongMemos(box: Box, world: World) {
  // The first scans finish whatever a fault left half done.
  const whileRecovering = await scanAll(box, box.owner, world);
  const byOwner = await scanAll(box, box.owner, world);
  const byListener = await scanAll(box, box.listener, world);
  const memo = memoOf(box);
  const shown = isLive(box) ? await box.owner.wordsOf(memo) : null;

  const violations = [];
  if (!box.mayShow.includes(shown)) violations.push(`its memo says "${shown}"`);
  if (byOwner.filter(Boolean).length > 1) violations.push('two tags play it');
  for (const [index, tag] of box.tags.entries()) {
    const [own, other] = [byOwner[index], byListener[index]];
    if (own !== shown && (own !== null || tag === box.sureTag))
      violations.push(`its owner hears "${own}"`);
    const first = whileRecovering[index];
    if (first !== shown && (first !== null || own !== null))
      violations.push(`its owner first hears "${first}"`);
    if (other !== null && other !== own)
      violations.push(`a listener hears "${other}"`);
  }
  return violations;
}

async function lostRecordings(box: Box) {
  const memo = memoOf(box);
  const contents = [draftOf(box), memo, memo?.previous].filter(Boolean);
  const kept = await Promise.all(contents.map(box.owner.wordsOf));
  if (kept.includes(MISSING_FILE)) return ['a recording has lost its file'];
  return box.lastFinishedTake && !kept.includes(box.lastFinishedTake)
    ? [`"${box.lastFinishedTake}" is lost`]
    : [];
}

/** A tag that passes for another phone's is cut off from its recording. */
async function disownedTags({ justWritten, owner }: Box) {
  if (!justWritten) return [];
  const { notice } = await owner.scan(justWritten);
  return notice?.kind === 'otherPhone'
    ? ['the phone does not know the tag that it wrote']
    : [];
}

/** A memo whose upload failed knows its share's key, but not its id. */
function canRevoke(box: Box, { shareId, title }) {
  if (!ACTIONS.revoke.isOffered(box)) return false;
  return memoOf(box).shareState === 'failed'
    ? title.startsWith(box.name)
    : memoOf(box).shareId === shareId;
}

/** Lets both phones reach the server, then lists each invariant that does not hold. */
export async function violatedInvariants(world: World) {
  for (const user of world.users) {
    user.phone.set({ offline: false });
    await user.restart();
  }

  const violations = [];
  for (const box of world.boxes) {
    const faults = [
      ...(await wrongMemos(box, world)),
      ...(await lostRecordings(box)),
      ...(await disownedTags(box)),
    ];
    violations.push(...faults.map(fault => `${box.name}: ${fault}`));
  }
  for (const share of world.server.liveShares()) {
    if (!world.boxes.some(box => canRevoke(box, share)))
      violations.push(`the share of "${share.words}" is beyond revoking`);
  }
  return violations;
}
