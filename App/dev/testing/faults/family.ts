import { millisecondsInDay } from 'date-fns/constants';

import { parseInvitationUrl } from '@tapeko/data/family/invitationLink';
import type { Memo } from '@tapeko/data/memos/memo';

import { TEST_ORIGIN } from '@dev/standIns/createTestPhone';
import {
  createInvitationUrl,
  createPhoneIdentity,
  enterFamily,
  leaveFamily,
  removePhone,
} from '@app/features/family/membership';
import {
  selectIsFamilyMember,
  selectMembership,
} from '@app/features/family/slice';
import { decryptRecord } from '@app/features/family/transfer';

import { ACTIONS } from './actions';
import { clockOffset } from './clocks';
import { createUser, type User } from './user';
import {
  addBox,
  type Box,
  createWorld,
  expectChange,
  memoOf,
  type Version,
} from './world';

export const CHECK_INTERVAL_MS = 30_000;

/** A sync that loops without a pause would hang the test, so the server stops answering. */
const MAX_REQUESTS_AT_ONCE = 1000;

export type Family = Awaited<ReturnType<typeof createFamily>>;

export async function join(user: User, family: Family) {
  const url = await createInvitationUrl(family.mum.phone.services);
  const invitation = parseInvitationUrl(url, TEST_ORIGIN);
  family.takesBeforeRemoval.delete(user);
  await user.run(enterFamily(createPhoneIdentity(), user.name, invitation));
  // Joining takes back the phone's unsent deletions, as another phone's change would.
  for (const box of family.boxes) {
    if (box.changedBy.has(user)) box.changedBy.add(family.mum);
  }
}

/** Three phones in one family, each with a box. Mum stays in it, so that she can invite. */
export async function createFamily(clockOffsetsMs = [0, 0, 0]) {
  const world = createWorld();
  const identity = createPhoneIdentity();
  const acceptedCopies: Memo[] = [];
  const copiesSinceRestore: Memo[] = [];
  const requestsByTime = new Map<number, number>();
  const users: User[] = [];

  async function server(request) {
    const count = (requestsByTime.get(jest.now()) ?? 0) + 1;
    requestsByTime.set(jest.now(), count);
    if (count > MAX_REQUESTS_AT_ONCE) throw new TypeError('The sync loops');

    const response = await clockOffset.run(0, () => world.server(request));
    const [, memoId] = request.url.split('/family/records/');
    if (memoId && response.status === 200) {
      const { data } = JSON.parse(request.body);
      const { services } = users[0].phone;
      const { memo } = decryptRecord(services, identity.key, memoId, data);
      acceptedCopies.push(memo);
      copiesSinceRestore.push(memo);
    }
    return response;
  }

  for (const [index, name] of ['Mum', 'Dad', 'Carer'].entries()) {
    const reading = name === 'Dad' ? 'systemSheet' : 'always';
    const clockOffsetMs = clockOffsetsMs[index];
    users.push(await createUser(name, { server, reading, clockOffsetMs }));
    addBox(world, users[index]);
  }

  const family = {
    ...world,
    users,
    mum: users[0],
    key: identity.key,
    /** Every copy of a memo that the server has taken. */
    acceptedCopies,
    /** Those of them that no restored dump has undone. */
    copiesSinceRestore,
    /** What each box had when the phones last agreed. */
    agreedVersions: new Map<Box, Version | null>(),
    /** For each removed phone, the words of all takes made until then. */
    takesBeforeRemoval: new Map<User, string[]>(),
    restoreDump: null,
  };
  await family.mum.run(enterFamily(identity, 'Mum'));
  for (const user of users.slice(1)) await join(user, family);
  return family;
}

function isMember(user: User) {
  return selectIsFamilyMember(user.state());
}

function canLeave(user: User, _box: Box, family: Family) {
  return user !== family.mum && selectMembership(user.state());
}

export const FAMILY_ACTIONS = {
  ...ACTIONS,

  changePhone: { ...ACTIONS.changePhone, isOffered: canLeave },

  /** Outside the family, a phone knows nothing more of the versions that it erases. */
  eraseAll: {
    ...ACTIONS.eraseAll,
    async run(user, box, family) {
      if (!selectMembership(user.state())) user.recordsReceived.length = 0;
      await ACTIONS.eraseAll.run(user, box, family);
    },
  },

  /** What the family has deleted stays deleted, and what only this phone has comes back. */
  restore: {
    ...ACTIONS.restore,
    async run(user, box, family) {
      const deleted = family.boxes.filter(
        each => memoOf(user, each)?.deletedAt,
      );
      await ACTIONS.restore.run(user, box, family);
      for (const each of deleted)
        expectChange(user, each, false, () => ({ isDeleted: true }));
    },
  },

  /** A phone that has left cannot end the family's share, whose link the locked tag may hold. */
  reuseLockedTag: {
    ...ACTIONS.reuseLockedTag,
    isOffered: (user, box, family) =>
      isMember(user) && ACTIONS.reuseLockedTag.isOffered(user, box, family),
  },

  waitForCheck: {
    isOffered: () => true,
    run: user => user.idle(CHECK_INTERVAL_MS),
  },

  /** No timer runs, as while the apps are in the background. */
  sleepTwoDays: {
    isOffered: () => true,
    run: async () => jest.setSystemTime(jest.now() + 2 * millisecondsInDay),
  },

  getRemoved: {
    isOffered: (user, _box, family) => user !== family.mum && isMember(user),
    async run(user, _box, family) {
      const { phoneId } = selectMembership(user.state());
      if (!(await family.mum.run(removePhone(phoneId)))) return;
      const takes = family.boxes.flatMap(box => box.takes);
      family.takesBeforeRemoval.set(
        user,
        takes.map(take => take.words),
      );
    },
  },

  leaveAndKeep: {
    isOffered: canLeave,
    run: user => user.run(leaveFamily('keep')),
  },

  leaveAndDelete: {
    isOffered: canLeave,
    run: user => user.run(leaveFamily('delete')),
  },

  join: {
    isOffered: (user, _box, family) =>
      !isMember(user) && family.mum.phone.services.network.isOnline(),
    run: (user, _box, family) => join(user, family),
  },

  dumpServer: {
    isOffered: () => true,
    async run(_user, _box, family) {
      family.restoreDump = family.server.dumpFamilies();
    },
  },

  restoreDump: {
    isOffered: (_user, _box, family) => family.restoreDump,
    async run(_user, _box, family) {
      family.restoreDump();
      family.restoreDump = null;
      family.copiesSinceRestore.length = 0;
      // The dump knows nothing of later removals.
      family.takesBeforeRemoval.clear();
    },
  },
};
