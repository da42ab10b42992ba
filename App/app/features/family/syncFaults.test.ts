import { sampleMemo } from '@tapeko/data/dev/sampleMemo';
import { asDeleted, asErased, withDetails } from '@tapeko/data/memos/changes';

import { problem } from '@dev/standIns/server/answers';
import { createTestServer } from '@dev/standIns/server/createTestServer';
import { wait } from '@dev/testing/driveApp';
import {
  CHANGED,
  createCouple,
  createRelative,
  NEXT_CHECK_MS,
  restoreBackupOf,
  setOffline,
  sleep,
} from '@dev/testing/family';
import { PILLS, SOUP, tagOf } from '@dev/testing/memos';
import { appResumed } from '@app/features/app/slice';
import { removeAudio } from '@app/features/memos/audioFiles';
import { selectUnsavedDrafts } from '@app/features/memos/draftsSlice';
import { storeMemos, updateMemo } from '@app/features/memos/library';
import { shareOnline } from '@app/features/sharing/shareOnline';

import { writeFamily } from './familyStorage';
import { leaveFamily } from './membership';
import { pullChanges } from './pull';
import {
  selectHasRevision,
  selectMembership,
  selectOutdatedMemos,
  selectPulledRecords,
  selectUnsentCopies,
} from './slice';

const UPLOAD = 'PUT /family/recordings';
const DOWNLOAD = 'GET /family/recordings';

function requestsOf({ phone }, route) {
  return phone.requests.filter(({ method, url }) =>
    `${method} ${new URL(url).pathname}`.startsWith(route),
  );
}

function editPills(details) {
  return updateMemo(PILLS.id, (memo, now) => withDetails(memo, details, now));
}

function erasePills() {
  return updateMemo(PILLS.id, (memo, now) => asErased(asDeleted(memo, now)));
}

describe('a request that hangs', () => {
  test('does not hold up a scan’s own check', async () => {
    const { server, mum, dad } = await createCouple();
    await dad.replace(PILLS.id, 'Two pills');
    sleep(61_000);
    server.hangNext('GET /family/changes');
    await mum.run(appResumed());

    expect(await mum.scan(tagOf(PILLS))).toEqual([CHANGED, 'Two pills']);
  });

  test('does not hold up the check on returning to the app', async () => {
    const { server, mum, dad } = await createCouple();
    await dad.run(editPills({ title: 'Aspirin' }));
    server.hangNext('GET /family/changes');
    await mum.run(appResumed());

    await mum.run(appResumed());

    expect(mum.memo(PILLS.id).title).toBe('Aspirin');
  });

  test('does not hold up the upload of a correction', async () => {
    const { server, dad } = await createCouple();
    server.hangNext(UPLOAD);
    await dad.replace(SOUP.id, 'Stew');

    await dad.replace(PILLS.id, 'Two pills');
    await wait(5000);

    expect(selectUnsentCopies(dad.state())).toMatchObject([{ id: SOUP.id }]);
  });

  test('does not hold up the download of a correction', async () => {
    const { server, mum, dad } = await createCouple();
    await dad.replace(SOUP.id, 'Stew');
    server.hangNext(DOWNLOAD);
    await wait(NEXT_CHECK_MS);

    await dad.replace(PILLS.id, 'Two pills');
    await wait(NEXT_CHECK_MS);
    await setOffline(mum, true);

    expect(await mum.scan(tagOf(PILLS))).toEqual([CHANGED, 'Two pills']);
  });
});

test('a slow download is used as soon as it ends', async () => {
  const { server, mum, dad } = await createCouple();
  await dad.replace(PILLS.id, 'Two pills');
  const letDownloadEnd = server.hangNext(DOWNLOAD);
  await mum.run(appResumed());
  await wait(10_000);

  letDownloadEnd();
  await wait();

  expect(mum.memo(PILLS.id).isOutdated).toBe(false);
});

describe('when the server refuses every upload', () => {
  async function refuseUploads() {
    const { server, mum, dad } = await createCouple();
    await dad.replace(PILLS.id, 'Two pills');
    for (let count = 0; count < 30; count++) server.failNext(429, UPLOAD);
    mum.phone.requests.length = 0;
    await mum.replace(SOUP.id, 'Stew');
    return mum;
  }

  test('recordings still arrive', async () => {
    const mum = await refuseUploads();
    await setOffline(mum, true);

    expect(await mum.scan(tagOf(PILLS))).toEqual([CHANGED, 'Two pills']);
  });

  test('the phone backs off', async () => {
    const mum = await refuseUploads();

    await wait(20 * NEXT_CHECK_MS);

    expect(requestsOf(mum, UPLOAD)).toHaveLength(6);
  });

  test('the phone cannot leave with its change unsent', async () => {
    const mum = await refuseUploads();

    await expect(mum.run(leaveFamily('delete'))).rejects.toThrow(
      'familyServerFailed',
    );
  });
});

test('a full family gets one upload, however many memos wait', async () => {
  const server = createTestServer();
  const memos = [sampleMemo(1), sampleMemo(2), sampleMemo(3)];
  const mum = await createRelative('Mum', server, memos);
  server.answerNext(problem(409, 'tooManyMemos'), 'PUT /family/records');

  await mum.startFamily();

  expect(requestsOf(mum, UPLOAD)).toHaveLength(1);
});

test('a stale write is sent again when a scan has already pulled what beat it', async () => {
  const { server, mum, dad } = await createCouple();
  const letMumsWriteArrive = server.hangNext('PUT /family/records');
  await mum.run(editPills({ label: 'Kitchen' }));
  await dad.run(editPills({ title: 'Aspirin' }));
  await mum.run(pullChanges());

  letMumsWriteArrive();
  await wait(NEXT_CHECK_MS);

  expect(dad.memo(PILLS.id).label).toBe('Kitchen');
});

test('a recording is sent again when a dump is restored between it and its record', async () => {
  const { server, mum, dad } = await createCouple();
  const restoreDump = server.dumpFamilies();
  const letRecordArrive = server.hangNext('PUT /family/records');
  await dad.replace(PILLS.id, 'Two pills');

  restoreDump();
  letRecordArrive();
  await wait(3 * NEXT_CHECK_MS);

  expect(await mum.scan(tagOf(PILLS))).toEqual([CHANGED, 'Two pills']);
});

test('phones stop pushing a memo that one has renamed, deleted and erased', async () => {
  const { mum, dad } = await createCouple();
  await dad.run(editPills({ title: 'Aspirin' }));
  await dad.run(erasePills());
  await wait(2 * NEXT_CHECK_MS);
  mum.phone.requests.length = 0;

  await wait(2 * NEXT_CHECK_MS);

  expect(requestsOf(mum, 'PUT')).toEqual([]);
});

test('a phone stops waiting for a recording that was erased before it arrived', async () => {
  const { server, mum, dad } = await createCouple();
  await dad.replace(PILLS.id, 'Two pills');
  server.failNext(503, DOWNLOAD);
  await mum.run(appResumed());

  await dad.run(erasePills());
  await wait(NEXT_CHECK_MS);

  expect(selectOutdatedMemos(mum.state())).toEqual([]);
});

test('what a phone deleted before starting the family is not deleted for one that joins', async () => {
  const server = createTestServer();
  const mum = await createRelative('Mum', server, [PILLS]);
  const dad = await createRelative('Dad', server, [PILLS]);
  await dad.run(erasePills());
  await dad.startFamily();

  await mum.join(await dad.invite());
  await wait(2 * NEXT_CHECK_MS);

  expect(await mum.scan(tagOf(PILLS))).toEqual(['Pills']);
});

test('a memo that took over a locked tag owns it on every phone, even if deleted before it was sent', async () => {
  const { mum, dad } = await createCouple();
  const drops = sampleMemo(3, {
    tagToken: PILLS.tagToken,
    locked: true,
    createdAt: new Date().toISOString(),
  });

  await mum.run(storeMemos(() => [asDeleted(drops, new Date())]));
  await wait(NEXT_CHECK_MS);

  expect(await dad.scan(tagOf(PILLS))).toEqual([]);
});

test('a scan says who changed the memo, also if the change first met a full disk', async () => {
  const { mum, dad } = await createCouple();
  await dad.replace(PILLS.id, 'Two pills');
  mum.phone.set({ diskFull: true });
  await wait(NEXT_CHECK_MS);

  mum.phone.set({ diskFull: false });
  await wait(NEXT_CHECK_MS);

  expect(await mum.scan(tagOf(PILLS))).toEqual([CHANGED, 'Two pills']);
});

test('an unsent recording that loses on a full disk is stored once there is room', async () => {
  const { mum, dad } = await createCouple();
  await setOffline(mum, true);
  await mum.replace(PILLS.id, 'Half a pill');
  const { audioPath } = mum.memo(PILLS.id);
  await dad.replace(PILLS.id, 'Two pills');
  mum.phone.set({ diskFull: true });
  await setOffline(mum, false);

  mum.phone.set({ diskFull: false });
  await wait(NEXT_CHECK_MS);
  await mum.restart();

  expect(selectUnsavedDrafts(mum.state())).toMatchObject([{ audioPath }]);
});

describe('a recording whose file has gone missing', () => {
  test('is fetched again at the next launch', async () => {
    const { mum } = await createCouple();
    await removeAudio(mum.phone.services, [PILLS.audioPath]);

    await mum.restart();
    await setOffline(mum, true);

    expect(await mum.scan(tagOf(PILLS))).toEqual(['Pills']);
  });

  test('is not waited for if the family never got it', async () => {
    const { mum } = await createCouple();
    await setOffline(mum, true);
    await mum.replace(PILLS.id, 'Half a pill');
    await removeAudio(mum.phone.services, [mum.memo(PILLS.id).audioPath]);

    await mum.restart();
    await setOffline(mum, false);

    expect(selectOutdatedMemos(mum.state())).toEqual([]);
  });
});

test('a scan does not mention a change that this phone has replaced since', async () => {
  const { mum, dad } = await createCouple();
  await dad.replace(PILLS.id, 'Two pills');
  await wait(NEXT_CHECK_MS);

  await mum.replace(PILLS.id, 'Three pills');

  expect(await mum.scan(tagOf(PILLS))).toEqual(['Three pills']);
});

describe('an unreadable record', () => {
  async function damagePills() {
    const { server, mum, dad } = await createCouple();
    server.damageFamilyRecord(PILLS.id);
    await wait(NEXT_CHECK_MS);
    return { server, mum, dad };
  }

  test('leaves an unsent recording as an unsaved memo', async () => {
    const { server, mum } = await createCouple();
    await setOffline(mum, true);
    await mum.replace(PILLS.id, 'Half a pill');
    const { audioPath } = mum.memo(PILLS.id);

    server.damageFamilyRecord(PILLS.id);
    await setOffline(mum, false);

    expect(selectUnsavedDrafts(mum.state())).toMatchObject([{ audioPath }]);
  });

  test('does not turn the old dose into an unsaved memo once it is mended', async () => {
    const { mum, dad } = await damagePills();

    await dad.replace(PILLS.id, 'Two pills');
    await wait(NEXT_CHECK_MS);

    expect(selectUnsavedDrafts(mum.state())).toEqual([]);
  });

  test('is not a change that a new phone reports having', async () => {
    const { server, mum } = await damagePills();
    const carer = await createRelative('Carer', server);

    await carer.join(await mum.invite());

    const { revision } = selectPulledRecords(carer.state())[PILLS.id];
    expect(selectHasRevision(carer.state())).toBe(revision.number - 1);
  });

  test('keeps its memo silent in the phone’s next family', async () => {
    const { mum } = await damagePills();

    await mum.run(leaveFamily('keep'));
    await mum.startFamily();

    expect(await mum.scan(tagOf(PILLS))).toEqual([]);
  });

  test('is read again by a newer version of the app', async () => {
    const { mum } = await createCouple();
    const record = selectPulledRecords(mum.state())[PILLS.id];
    await writeFamily(
      mum.phone.services.storage,
      selectMembership(mum.state()),
      [{ ...record, memo: null, unreadableIn: '0.1.0' }],
    );

    await mum.restart();

    expect(selectPulledRecords(mum.state())[PILLS.id]).toEqual(record);
  });
});

describe('an online share', () => {
  test('is not updated by a phone that has yet to check', async () => {
    const { server, mum, dad } = await createCouple();
    await mum.run(shareOnline(PILLS.id));
    await wait(NEXT_CHECK_MS);
    server.hangNext('PUT /shares');
    await mum.replace(PILLS.id, 'Two pills');
    await setOffline(mum, true);
    await mum.restart();
    await wait(3 * NEXT_CHECK_MS);
    await dad.replace(PILLS.id, 'Three pills');

    server.hangNext('GET /family/changes');
    server.hangNext('GET /family/changes');
    await setOffline(mum, false);

    expect(server.liveShares()).toMatchObject([{ words: 'Three pills' }]);
  });

  test('that a restored phone has made stays with it when it leaves', async () => {
    const { server, mum } = await createCouple();
    const newPhone = await createRelative('Mum', server);
    await restoreBackupOf(mum, newPhone);
    await newPhone.run(shareOnline(PILLS.id));

    await newPhone.run(leaveFamily('keep'));

    expect(newPhone.memo(PILLS.id).shareState).toBe('shared');
  });

  test('of a memo that the family never got stays with the phone that leaves', async () => {
    const server = createTestServer();
    const mum = await createRelative('Mum', server);
    const dad = await createRelative('Dad', server, [SOUP]);
    await dad.run(shareOnline(SOUP.id));
    await mum.startFamily();
    server.answerNext(problem(409, 'tooManyMemos'), 'PUT /family/records');
    await dad.join(await mum.invite());

    await dad.run(leaveFamily('keep'));

    expect(dad.memo(SOUP.id).shareState).toBe('shared');
  });
});
