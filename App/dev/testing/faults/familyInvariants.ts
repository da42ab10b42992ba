import {
  selectIsFamilyMember,
  selectPulledRecords,
} from '@app/features/family/slice';
import { decryptRecord } from '@app/features/family/transfer';

import { CHECK_INTERVAL_MS, type Family, join } from './family';
import {
  describeVersion,
  lostTakes,
  programmingErrors,
  wordsKeptBy,
  wrongMemo,
  wrongScans,
  wrongShares,
} from './invariants';
import { type User, wait } from './user';
import { type Box, memoOf, storedState, tagOf, versionInUse } from './world';

/** Scans the box's tag. What plays may be stale, but not older than what has reached the phone. */
export async function outdatedScan(user: User, box: Box, family: Family) {
  const before = memoOf(user, box);
  if (!before) return [];
  const received = user.recordsReceived
    .filter(({ id }) => id === box.memoId)
    .map(({ id, data }) =>
      decryptRecord(user.phone.services, family.key, id, data),
    );
  const known = [...received, selectPulledRecords(user.state())[box.memoId]];

  const tag = tagOf(user, box, family);
  const { played, memoId, wasStopped } = await user.scan(tag);
  if (!played || memoId !== box.memoId) return [];

  // A change that arrives during the scan is played after what had begun. A
  // deletion or a move only stops it.
  const memo = wasStopped ? before : memoOf(user, box);
  const isOutdated =
    !played.words.endsWith(await user.wordsOf(memo)) ||
    known.some(record => record?.memo?.versionAt > memo.versionAt);
  return isOutdated ? [`${user.name} hears the outdated ${played.words}`] : [];
}

export async function leaksToRemovedPhones(family: Family) {
  const violations = [];
  for (const [user, earlier] of family.takesBeforeRemoval) {
    const kept = await wordsKeptBy(user);
    for (const { words, madeBy } of family.boxes.flatMap(box => box.takes)) {
      if (madeBy !== user && !earlier.includes(words) && kept.includes(words))
        violations.push(`${user.name} was removed, and then got ${words}`);
    }
  }
  return violations;
}

/** Brings every phone online and into the family, and lets it finish what it had begun. */
async function reunite(family: Family) {
  for (const user of family.users) user.phone.set({ offline: false });
  await wait(CHECK_INTERVAL_MS);
  for (const user of family.users) {
    if (!selectIsFamilyMember(user.state())) await join(user, family);
  }
  for (const tag of family.tags) await tag.writtenBy?.scan(tag);
  await wait(4 * CHECK_INTERVAL_MS);
}

async function needlessRequests({ users }: Family) {
  for (const { phone } of users) phone.requests.length = 0;
  await wait(CHECK_INTERVAL_MS);

  return users.flatMap(({ name, phone }) => {
    const requests = phone.requests
      .map(({ method, url }) => `${method} ${new URL(url).pathname}`)
      .filter(request => request !== 'POST /events');
    return requests.length === 1 ? [] : [`${name} still sends [${requests}]`];
  });
}

/** The phones must agree. If at most one changed the box, the result is known too. */
async function disagreements(box: Box, family: Family) {
  const versions = [];
  for (const user of family.users)
    versions.push(versionInUse(await storedState(user, box)));
  const [version] = versions;
  const described = versions.map(describeVersion);
  const before = describeVersion(family.agreedVersions.get(box));
  family.agreedVersions.set(box, version);

  if (new Set(described).size > 1)
    return [`the phones have ${described.join(', ')}`];
  const tagUids = family.users.map(user => memoOf(user, box)?.tagUid);
  if (version && new Set(tagUids).size > 1)
    return [`the phones have ${box.name} on different tags`];
  const hasLaterVersion = family.copiesSinceRestore.some(
    copy =>
      copy.id === box.memoId &&
      copy.versionAt > memoOf(family.mum, box)?.versionAt,
  );
  if (version && hasLaterVersion)
    return [`${described[0]} has won over a later version`];
  if (box.changedBy.size === 0 && described[0] !== before)
    return [`${before} became ${described[0]} by itself`];
  return box.changedBy.size === 1 ? wrongMemo(family.mum, box) : [];
}

/** Lists what is wrong once every phone is online and in the family again. */
export async function violatedFamilyInvariants(family: Family) {
  const { users, acceptedCopies } = family;
  await reunite(family);
  const violations = await needlessRequests(family);

  for (const box of family.boxes) {
    violations.push(...(await disagreements(box, family)));
    // Of two moves at the same time, only one holds.
    if (box.changedBy.size > 1) box.confirmedTag = null;
    box.changedBy.clear();
    for (const user of users)
      violations.push(...(await wrongScans(user, box, family)));

    // A take that reached the family may be displaced by later ones.
    for (const take of box.takes) {
      take.isGivenUp ||= acceptedCopies.some(copy =>
        take.audioPath
          ? copy.audioPath === take.audioPath
          : copy.text === take.words,
      );
    }
  }
  return [
    ...violations,
    ...(await lostTakes(users, family)),
    ...(await wrongShares(users, family)),
    ...users.flatMap(programmingErrors),
  ];
}
