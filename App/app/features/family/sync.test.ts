import { millisecondsInDay } from 'date-fns/constants';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';
import {
  asDeleted,
  asErased,
  asUndeleted,
  withDetails,
} from '@tapeko/data/memos/changes';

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
import { selectUnsavedDrafts } from '@app/features/memos/draftsSlice';
import { updateMemo } from '@app/features/memos/library';
import { selectMemos, selectRecentlyDeleted } from '@app/features/memos/slice';
import { shareOnline, stopSharing } from '@app/features/sharing/shareOnline';

import {
  createPhoneIdentity,
  enterFamily,
  leaveFamily,
  removePhone,
} from './membership';
import { selectMembership, selectSyncFailures } from './slice';

test('every tag plays on every phone, also offline', async () => {
  const { mum, dad } = await createCouple();
  await setOffline(mum, true);
  await setOffline(dad, true);

  expect(await mum.scan(tagOf(SOUP))).toEqual(['Soup']);
  expect(await dad.scan(tagOf(PILLS))).toEqual(['Pills']);
});

test('a check with nothing new is one request', async () => {
  const { mum } = await createCouple();
  mum.phone.requests.length = 0;

  await wait(NEXT_CHECK_MS);

  expect(
    mum.phone.requests.filter(({ url }) => url.includes('/family/')),
  ).toHaveLength(1);
});

test('joining carries on after the app is killed between two pages', async () => {
  const server = createTestServer();
  const memos = Array.from({ length: 210 }, (_, number) =>
    sampleMemo(number, { audioPath: null, text: 'Jam' }),
  );
  const mum = await createRelative('Mum', server, memos);
  const dad = await createRelative('Dad', server);
  await mum.startFamily();
  server.hangNext('GET /family/changes')();
  server.hangNext('GET /family/changes');
  await dad.join(await mum.invite());

  await dad.restart();

  expect(selectMemos(dad.state())).toHaveLength(210);
});

test('starting again after a lost response makes one family of one phone', async () => {
  const server = createTestServer();
  const mum = await createRelative('Mum', server);
  const start = enterFamily(createPhoneIdentity(), 'Mum');
  server.loseNextAnswer('POST /families');
  await expect(mum.run(start)).rejects.toThrow('familyOutOfReach');

  await mum.run(start);

  expect(selectMembership(mum.state()).phones).toMatchObject([{ name: 'Mum' }]);
});

describe('a scan', () => {
  test('checks first once the last check is a minute old, and says who changed the memo', async () => {
    const { mum, dad } = await createCouple();
    await dad.replace(PILLS.id, 'Two pills');
    sleep(61_000);

    expect(await mum.scan(tagOf(PILLS))).toEqual([CHANGED, 'Two pills']);
  });

  test('mentions a change only once', async () => {
    const { mum, dad } = await createCouple();
    await dad.replace(PILLS.id, 'Two pills');
    await wait(NEXT_CHECK_MS);
    await mum.scan(tagOf(PILLS));

    expect(await mum.scan(tagOf(PILLS))).toEqual(['Two pills']);
  });

  test('waits a second and a half for a check that hangs', async () => {
    const { server, mum } = await createCouple();
    sleep(61_000);
    // One check starts when Scan is pressed, and another when the tag is read.
    server.hangNext('GET /family/changes');
    server.hangNext('GET /family/changes');
    const atOnce = await mum.scan(tagOf(PILLS));

    await wait(1500);

    expect([atOnce, mum.phone.playback().words]).toEqual([[], 'Pills']);
  });

  test('changes to the new recording when a late check brings one', async () => {
    const { mum, dad } = await createCouple();
    mum.phone.hold(tagOf(PILLS));
    await dad.replace(PILLS.id, 'Two pills');

    await wait(NEXT_CHECK_MS);
    mum.phone.finishSpeaking();
    await wait();

    expect(mum.phone.output).toEqual([
      'Played: Pills',
      expect.stringMatching(/^Spoke \[en\]: This memo has changed/),
      'Played: Two pills',
    ]);
  });

  test('never plays a version known to be outdated, even after a restart', async () => {
    const { server, mum, dad } = await createCouple();
    await dad.replace(PILLS.id, 'Two pills');
    server.hangNext('GET /family/recordings');
    await wait(NEXT_CHECK_MS);
    await setOffline(mum, true);
    await mum.restart();

    expect(await mum.scan(tagOf(PILLS))).toEqual([]);
  });

  test('never plays the old version when the new one cannot be stored', async () => {
    const { mum, dad } = await createCouple();
    await dad.replace(PILLS.id, 'Two pills');
    mum.phone.set({ diskFull: true });
    await wait(NEXT_CHECK_MS);

    expect(await mum.scan(tagOf(PILLS))).toEqual([]);
  });

  test('says when the last check was, after more than a day', async () => {
    const { mum } = await createCouple();
    await setOffline(mum, true);
    sleep(2 * millisecondsInDay);

    expect(await mum.scan(tagOf(PILLS))).toEqual([
      'Last checked on Thursday.',
      'Pills',
    ]);
  });

  test('of an unknown tag checks before calling it another phone’s', async () => {
    const { server, mum } = await createCouple();
    const drops = sampleMemo(3, { title: 'Drops' });
    const carer = await createRelative('Carer', server, [drops]);
    await carer.join(await mum.invite());

    expect(await mum.scan(tagOf(drops))).toEqual(['Drops']);
  });
});

describe('when two phones replace one recording', () => {
  async function replaceOnBoth() {
    const { mum, dad } = await createCouple();
    await setOffline(mum, true);
    await mum.replace(PILLS.id, 'Half a pill');
    await dad.replace(PILLS.id, 'Two pills');
    const { audioPath } = mum.memo(PILLS.id);
    await setOffline(mum, false);
    return { mum, audioPath };
  }

  test('the later one plays', async () => {
    const { mum } = await replaceOnBoth();

    expect(await mum.scan(tagOf(PILLS))).toEqual([CHANGED, 'Two pills']);
  });

  test('the other stays on its phone as an unsaved memo', async () => {
    const { mum, audioPath } = await replaceOnBoth();

    await mum.restart();

    expect(selectUnsavedDrafts(mum.state())).toMatchObject([{ audioPath }]);
  });
});

test('a stale write is merged and sent again', async () => {
  const { server, mum, dad } = await createCouple();
  const letMumsWriteArrive = server.hangNext('PUT /family/records');
  await mum.run(
    updateMemo(PILLS.id, (memo, now) =>
      withDetails(memo, { label: 'Kitchen' }, now),
    ),
  );
  await dad.run(
    updateMemo(PILLS.id, (memo, now) =>
      withDetails(memo, { title: 'Aspirin' }, now),
    ),
  );

  letMumsWriteArrive();
  await wait(NEXT_CHECK_MS);

  expect(dad.memo(PILLS.id)).toMatchObject({
    title: 'Aspirin',
    label: 'Kitchen',
  });
});

test('a memo that the family has no room for is marked, and the others go on', async () => {
  const { server, mum, dad } = await createCouple();
  server.answerNext(
    problem(409, 'familyStorageFull'),
    'PUT /family/recordings',
  );
  await dad.replace(SOUP.id, 'Stew');

  await dad.replace(PILLS.id, 'Two pills');
  await wait(NEXT_CHECK_MS);

  expect(selectSyncFailures(dad.state())[SOUP.id]).toBe('familyStorageFull');
  expect(await mum.scan(tagOf(PILLS))).toEqual([CHANGED, 'Two pills']);
});

test('what a restored dump lacks is sent again', async () => {
  const { server, mum, dad } = await createCouple();
  const restoreDump = server.dumpFamilies();
  await dad.replace(PILLS.id, 'Two pills');
  restoreDump();

  await wait(2 * NEXT_CHECK_MS);

  expect(await mum.scan(tagOf(PILLS))).toEqual([CHANGED, 'Two pills']);
});

describe('a record that cannot be decrypted', () => {
  async function damagePills() {
    const { server, mum, dad } = await createCouple();
    server.damageFamilyRecord(PILLS.id);
    await wait(NEXT_CHECK_MS);
    return { mum, dad };
  }

  test('silences its own memo and no other', async () => {
    const { mum } = await damagePills();

    expect(await mum.scan(tagOf(PILLS))).toEqual([]);
    expect(await mum.scan(tagOf(SOUP))).toEqual(['Soup']);
  });

  test('is mended by a new recording', async () => {
    const { mum, dad } = await damagePills();

    await dad.replace(PILLS.id, 'Two pills');
    await wait(NEXT_CHECK_MS);

    expect(await mum.scan(tagOf(PILLS))).toEqual([CHANGED, 'Two pills']);
  });
});

describe('a memo that Dad deletes and erases', () => {
  async function erasePills() {
    const { mum, dad } = await createCouple();
    await dad.run(
      updateMemo(PILLS.id, (memo, now) => asErased(asDeleted(memo, now))),
    );
    await wait(NEXT_CHECK_MS);
    return { mum, dad };
  }

  test('is in Mum’s Recently deleted', async () => {
    const { mum } = await erasePills();

    expect(selectRecentlyDeleted(mum.state())).toMatchObject([
      { title: 'Pills' },
    ]);
  });

  test('plays on his phone again once she brings it back', async () => {
    const { mum, dad } = await erasePills();

    await mum.run(updateMemo(PILLS.id, asUndeleted));
    await wait(NEXT_CHECK_MS);

    expect(await dad.scan(tagOf(PILLS))).toEqual(['Pills']);
  });
});

describe('an online share', () => {
  async function sharePills() {
    const { server, mum, dad } = await createCouple();
    await mum.run(shareOnline(PILLS.id));
    await wait(NEXT_CHECK_MS);
    return { server, mum, dad };
  }

  test('plays what another phone has recorded', async () => {
    const { server, dad } = await sharePills();

    await dad.replace(PILLS.id, 'Two pills');

    expect(server.liveShares()).toMatchObject([{ words: 'Two pills' }]);
  });

  test('can be stopped from another phone', async () => {
    const { server, dad } = await sharePills();

    await dad.run(stopSharing(PILLS.id));

    expect(server.liveShares()).toEqual([]);
  });

  test('outlives a phone that leaves, deletes its memos and joins again', async () => {
    const { server, mum, dad } = await sharePills();

    await dad.run(leaveFamily('delete'));
    await dad.join(await mum.invite());
    await wait(NEXT_CHECK_MS);

    expect(server.liveShares()).toHaveLength(1);
    expect(await mum.scan(tagOf(PILLS))).toEqual(['Pills']);
  });

  test('stays with the last phone to leave', async () => {
    const { mum, dad } = await sharePills();
    await mum.run(leaveFamily('keep'));

    await dad.run(leaveFamily('keep'));

    expect(
      [mum, dad].map(relative => relative.memo(PILLS.id).shareState),
    ).toEqual(['none', 'shared']);
  });
});

describe('a phone that is cut off', () => {
  const NOT_UPDATED = 'Not updated since 7 January.';

  test('gets nothing after its removal, and says so', async () => {
    const { mum, dad } = await createCouple();
    await dad.run(removePhone(selectMembership(mum.state()).phoneId));

    await dad.replace(PILLS.id, 'Two pills');
    await wait(NEXT_CHECK_MS);

    expect(await mum.scan(tagOf(PILLS))).toEqual([NOT_UPDATED, 'Pills']);
  });

  test('may be one restored from a family phone’s backup', async () => {
    const { server, mum } = await createCouple();
    const newPhone = await createRelative('Mum', server);

    await restoreBackupOf(mum, newPhone);

    expect(await newPhone.scan(tagOf(SOUP))).toEqual([NOT_UPDATED, 'Soup']);
  });

  test('may be one whose membership is damaged', async () => {
    const { mum } = await createCouple();
    await mum.phone.services.storage.set({ family: '{"phoneId' });

    await mum.restart();

    expect(await mum.scan(tagOf(PILLS))).toEqual([NOT_UPDATED, 'Pills']);
  });

  test('may be an iPhone restored without its keychain', async () => {
    const { mum } = await createCouple();
    await mum.phone.services.secrets.remove('family');

    await mum.restart();

    expect(await mum.scan(tagOf(PILLS))).toEqual([NOT_UPDATED, 'Pills']);
  });
});
