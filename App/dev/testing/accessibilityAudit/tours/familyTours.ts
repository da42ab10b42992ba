import { numberedId } from '@tapeko/data/dev/sampleMemo';
import { randomToken } from '@tapeko/data/family/encryption';
import { forFamily } from '@tapeko/data/family/familyCopy';
import type { Memo } from '@tapeko/data/memos/memo';

import { json, NO_CONTENT, problem } from '@dev/standIns/server/answers';
import { encryptPhone, encryptRecord } from '@app/features/family/transfer';

import type { Driver } from '../driver';
import { MEMOS } from '../tourMemos';

const KEY = randomToken();
const INVITATION_ID = randomToken(16);
const INVITATION_PATH = `/invitations/${INVITATION_ID}`;
const LINK = `/f/${INVITATION_ID}#${KEY}`;

const OTHER_PHONES = [
  { name: 'Dad', hasRevision: 2 },
  { name: 'Carer', hasRevision: 0 },
].map(({ name, hasRevision }, index) => ({
  ...encryptPhone(KEY, { id: numberedId(3, index), name }),
  hasRevision,
  lastCheckedAt: '2027-01-03T09:00:00.000Z',
}));

function serveChanges(driver: Driver, memos: Memo[], phones = OTHER_PHONES) {
  const records = memos.map((memo, index) => ({
    id: memo.id,
    revision: { id: numberedId(4, index), number: index + 1 },
    data: encryptRecord(KEY, {
      memo: forFamily(memo),
      changedBy: 'Dad',
      sentBy: numberedId(3, 0),
    }),
    recordingId: null,
  }));
  driver.serve(
    '/family/changes',
    json({ isReset: false, records, remaining: 0, phones }),
  );
}

async function openInvitation(driver: Driver) {
  driver.serve(INVITATION_PATH, json({ phones: OTHER_PHONES }));
  driver.serve(`${INVITATION_PATH}/accept`, NO_CONTENT);
  await driver.openLink(LINK);
}

async function join(driver: Driver) {
  await driver.type('family.name.label', 'Mum');
  await driver.press('family.join.button');
}

/** The network's return makes the phone check for changes. */
async function reconnect(driver: Driver) {
  await driver.set({ offline: true });
  await driver.waitFor('family.status.offline');
  await driver.set({ offline: false });
}

export async function start(driver: Driver) {
  driver.serve('/families', NO_CONTENT);
  driver.serve('/family/changes', problem(503));
  await driver.launch([MEMOS.plain, MEMOS.typed]);
  await driver.press('tabs.Settings');
  await driver.press('family.title');
  await driver.check('Family', 'no family', { shows: 'family.start.intro' });

  await driver.press('family.start.button');
  await driver.check('Family', 'no name', { inView: 'family.name.missing' });

  await driver.type('family.name.label', 'Mum');
  await driver.press('family.start.button');
  await driver.check('Family', 'failing', {
    shows: 'errors.familyServerFailed',
  });

  await driver.set({ offline: true });
  await driver.check('Family', 'offline', { shows: 'family.status.offline' });
}

export async function joinAndLeave(driver: Driver) {
  serveChanges(driver, [MEMOS.plain, MEMOS.typed]);
  await driver.launch([MEMOS.plain, MEMOS.typed]);
  await openInvitation(driver);
  await driver.check('JoinFamily', 'invited', {
    shows: 'family.join.question',
  });

  await join(driver);
  await driver.check('Family', 'up to date', {
    shows: 'family.status.checkedJustNow_other',
  });

  driver.serve('/family/changes', problem(401, 'notAMember'));
  await reconnect(driver);
  await driver.check('Family', 'cut off', {
    shows: 'family.cutOff.explanation',
  });

  await driver.press('family.leave.button');
  await driver.check('LeaveFamily', 'asking', { shows: 'family.leave.intro' });

  await driver.press('family.leave.confirm');
  await driver.check('LeaveFamily', 'left', { shows: 'family.leave.kept' });
}

export async function sendMemos(driver: Driver) {
  const memos = [MEMOS.plain, MEMOS.locked].map(
    ({ id, tagToken, title, label }) => ({
      ...MEMOS.typed,
      id,
      tagToken,
      title,
      label,
    }),
  );
  const paths = memos.map(memo => `/family/records/${memo.id}`);
  for (const path of paths) driver.serve(path, problem(409, 'tooManyMemos'));
  serveChanges(driver, [MEMOS.typed]);
  await driver.launch(memos);
  await openInvitation(driver);
  await join(driver);
  await driver.check('Family', 'full', {
    shows: 'family.unsendable.status_other',
  });

  for (const path of paths) driver.serve(path, 'noAnswer');
  await driver.restart();
  await driver.press('tabs.Settings');
  await driver.press('family.title');
  await driver.check('Family', 'sending', { shows: 'family.status.sending' });
}

export async function leaveLast(driver: Driver) {
  serveChanges(driver, [], OTHER_PHONES.slice(0, 1));
  await driver.launch();
  await openInvitation(driver);
  await join(driver);
  await driver.press('family.leave.button');
  await driver.check('LeaveFamily', 'last phone', {
    shows: 'family.leave.lastPhone',
  });
}

export async function cannotJoin(driver: Driver) {
  driver.serve(INVITATION_PATH, problem(503));
  await driver.launch();
  await driver.openLink(LINK);
  await driver.check('JoinFamily', 'server down', {
    inView: 'errors.familyServerFailed',
  });

  driver.serve(INVITATION_PATH, problem(410, 'invitationExpired'));
  await driver.press('common.tryAgain');
  await driver.check('JoinFamily', 'expired', {
    inView: 'errors.invitationExpired',
  });
}
