import { millisecondsInDay } from 'date-fns/constants';

import { asDeleted, asErased } from '@tapeko/data/memos/changes';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import { wait } from '@dev/testing/driveApp';
import {
  createCouple,
  createRelative,
  NEXT_CHECK_MS,
  restoreBackupOf,
  setOffline,
  sleep,
} from '@dev/testing/family';
import { PILLS, tagOf } from '@dev/testing/memos';
import { makeBackup } from '@app/features/backup/makeBackup';
import restoreBackup from '@app/features/backup/restoreBackup';
import { removeAudio } from '@app/features/memos/audioFiles';
import { updateMemo } from '@app/features/memos/library';
import { shareOnline } from '@app/features/sharing/shareOnline';

import { leaveFamily, removePhone } from './membership';
import { pullChanges } from './pull';
import { selectMembership } from './slice';
import { downloadRecording } from './transfer';

test('restoring an old backup over a lost recording does not give the family the old dose', async () => {
  const { mum, dad } = await createCouple();
  await mum.run(makeBackup(() => {}));
  await dad.replace(PILLS.id, 'Two pills');
  await wait(NEXT_CHECK_MS);
  await removeAudio(mum.phone.services, [mum.memo(PILLS.id).audioPath]);

  mum.phone.pickNext(mum.phone.savedFiles[0]);
  await mum.run(restoreBackup(() => {}));
  await wait(NEXT_CHECK_MS);

  expect(await dad.scan(tagOf(PILLS))).toEqual(['Two pills']);
});

test('a backup made while a shared memo is outdated does not end its share', async () => {
  const { server, mum, dad } = await createCouple();
  await dad.run(shareOnline(PILLS.id));
  await dad.replace(PILLS.id, 'Two pills');
  server.hangNext('GET /family/recordings');
  await wait(NEXT_CHECK_MS);

  await restoreBackupOf(mum, await createRelative('Mum', server));

  expect(server.liveShares()).toHaveLength(1);
});

test('a scan does not play a memo that was deleted during its download', async () => {
  const { server, mum, dad } = await createCouple();
  await dad.replace(PILLS.id, 'Two pills');
  server.hangNext('GET /family/recordings');
  await wait(NEXT_CHECK_MS);
  const letScansDownloadEnd = server.hangNext('GET /family/recordings');
  await mum.scan(tagOf(PILLS));
  await dad.run(updateMemo(PILLS.id, asDeleted));
  await mum.run(pullChanges());

  letScansDownloadEnd();
  await wait();

  expect(mum.phone.isSpeaking()).toBe(false);
  expect(mum.phone.playback()).toBeNull();
});

test('a scan soon after a check still ends on a change made since', async () => {
  const { mum, dad } = await createCouple();
  await mum.run(pullChanges());
  await dad.replace(PILLS.id, 'Two pills');

  const heard = await mum.scan(tagOf(PILLS));

  expect(heard.at(-1)).toBe('Two pills');
});

test('a phone that has joined again says how old its memos are until its first check', async () => {
  const { server, mum, dad } = await createCouple();
  await dad.run(removePhone(selectMembership(mum.state()).phoneId));
  await wait(NEXT_CHECK_MS);
  sleep(30 * millisecondsInDay);
  const url = await dad.invite();
  await setOffline(dad, true);

  server.failNext(503, 'GET /family/changes');
  await mum.join(url);
  await setOffline(mum, true);

  expect(await mum.scan(tagOf(PILLS))).toEqual([
    'Last checked on 7 January.',
    'Pills',
  ]);
});

test('a phone that erased the latest version does not get an older one from a restored dump', async () => {
  const { server, mum, dad } = await createCouple();
  const restoreDump = server.dumpFamilies();
  await setOffline(mum, true);
  await dad.replace(PILLS.id, 'Two pills');
  await dad.run(leaveFamily('delete'));
  await dad.run(updateMemo(PILLS.id, asErased));
  restoreDump();
  await setOffline(mum, false);

  await dad.join(await mum.invite());
  await wait(NEXT_CHECK_MS);

  expect(await dad.scan(tagOf(PILLS))).toEqual([]);
  expect(await mum.scan(tagOf(PILLS))).toEqual([]);
});

test('an old backup restored outside the family does not give the family the old dose', async () => {
  const { mum, dad } = await createCouple();
  await dad.run(makeBackup(() => {}));
  await mum.replace(PILLS.id, 'Two pills');
  await dad.run(leaveFamily('delete'));
  await dad.run(updateMemo(PILLS.id, asErased));
  dad.phone.pickNext(dad.phone.savedFiles[0]);
  await dad.run(restoreBackup(() => {}));

  await dad.join(await mum.invite());
  await wait(NEXT_CHECK_MS);

  expect(await mum.scan(tagOf(PILLS))).toEqual(['Two pills']);
});

test('two downloads of one recording at once both succeed', async () => {
  const { mum } = await createCouple();
  const { services } = mum.phone;
  const memo = mum.memo(PILLS.id);
  await removeAudio(services, [memo.audioPath]);

  const downloads = Promise.allSettled([
    downloadRecording(services, memo),
    downloadRecording(services, memo),
  ]);
  await wait();

  expect(await downloads).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
  ]);
});

test('a change that comes with a restored dump stops the old version, even on a full disk', async () => {
  const { server, mum, dad } = await createCouple();
  const restoreDump = server.dumpFamilies();
  await mum.replace(PILLS.id, 'One pill');
  await wait(NEXT_CHECK_MS);
  restoreDump();
  await dad.replace(PILLS.id, 'Two pills');
  mum.phone.set({ diskFull: true });

  await wait(NEXT_CHECK_MS);

  expect(await mum.scan(tagOf(PILLS))).not.toContain('One pill');
});

test('what the family deleted does not come back with a restored dump and a phone that joins again', async () => {
  const server = createTestServer();
  const mum = await createRelative('Mum', server, [PILLS]);
  const dad = await createRelative('Dad', server);
  await mum.startFamily();
  const restoreDump = server.dumpFamilies();
  await dad.join(await mum.invite());
  await dad.run(updateMemo(PILLS.id, asDeleted));
  restoreDump();
  await wait(NEXT_CHECK_MS);

  await dad.join(await mum.invite());
  await wait(NEXT_CHECK_MS);

  expect(await mum.scan(tagOf(PILLS))).toEqual([]);
});

test('a backup that is older than an erased memo does not bring it back empty', async () => {
  const { mum, dad } = await createCouple();
  await dad.run(makeBackup(() => {}));
  await mum.replace(PILLS.id, 'Two pills');
  await wait(NEXT_CHECK_MS);
  await setOffline(dad, true);
  await dad.run(updateMemo(PILLS.id, asDeleted));
  await dad.run(updateMemo(PILLS.id, asErased));

  dad.phone.pickNext(dad.phone.savedFiles[0]);
  await dad.run(restoreBackup(() => {}));

  expect(dad.memo(PILLS.id).deletedAt).not.toBeNull();
});
