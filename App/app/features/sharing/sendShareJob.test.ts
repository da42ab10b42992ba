import { numberedId } from '@tapeko/data/dev/sampleMemo';
import { withDetails } from '@tapeko/data/memos/changes';

import { act, wait } from '@dev/testing/driveApp';
import { createRelative } from '@dev/testing/family';
import { PILLS, SOUP } from '@dev/testing/memos';
import {
  announcements,
  createSharingOwner,
  failTimes,
  requestsTo,
  setOffline,
} from '@dev/testing/sharing';
import { deleteMemo } from '@app/features/memos/deleteMemo';
import { updateMemo } from '@app/features/memos/library';
import { finishMove } from '@app/features/memos/moveToNewTag';
import undoReplace from '@app/features/memos/undoReplace';

import { shareOnline } from './shareOnline';

const UPDATE = 'PUT /shares';

function editPills(details) {
  return updateMemo(PILLS.id, (memo, now) => withDetails(memo, details, now));
}

test('a share carries the recording, the title and the use-by date', async () => {
  const { server, owner } = await createSharingOwner([
    { ...SOUP, useBy: '2027-03-01' },
  ]);

  await owner.run(shareOnline(SOUP.id));

  expect(server.liveShares()[1]).toMatchObject({
    words: 'Soup',
    title: 'Soup',
    useBy: '2027-03-01',
  });
});

test('a new title is sent without the recording', async () => {
  const { server, owner, phone } = await createSharingOwner();

  await owner.run(editPills({ title: 'Heart pills' }));

  expect(server.liveShares()).toMatchObject([{ title: 'Heart pills' }]);
  expect(requestsTo(phone, UPDATE)[0].body.has('audio')).toBe(false);
});

test('a new date reaches the share', async () => {
  const { server, owner } = await createSharingOwner();

  await owner.run(editPills({ useBy: '2027-03-01' }));

  expect(server.liveShares()).toMatchObject([{ useBy: '2027-03-01' }]);
});

test('a removed date leaves the share', async () => {
  const { server, owner } = await createSharingOwner();
  await owner.run(editPills({ useBy: '2027-03-01' }));

  await owner.run(editPills({ useBy: null }));

  expect(server.liveShares()).toMatchObject([{ useBy: '' }]);
});

describe('a new recording', () => {
  test('is sent until the server confirms it', async () => {
    const { server, owner } = await createSharingOwner();
    [500, 502, 503, 429].forEach(status => server.failNext(status, UPDATE));
    await owner.replace(PILLS.id, 'Two pills');

    await wait(60_000);

    expect(server.liveShares()).toMatchObject([{ words: 'Two pills' }]);
  });

  test('made during an update is sent after it', async () => {
    const { server, owner } = await createSharingOwner();
    const finishUpdate = server.hangNext(UPDATE);
    await owner.replace(PILLS.id, 'Two pills');
    await owner.replace(PILLS.id, 'Three pills');

    await act(finishUpdate);

    expect(server.liveShares()).toMatchObject([{ words: 'Three pills' }]);
  });

  test('made during the first upload is sent after it', async () => {
    const { server, owner } = await createSharingOwner([SOUP]);
    const finishUpload = server.hangNext('POST /shares');
    await owner.run(shareOnline(SOUP.id));
    await owner.replace(SOUP.id, 'Stew');

    await act(finishUpload);

    expect(server.liveShares()[1].words).toBe('Stew');
  });

  test('made before the first upload needs no update', async () => {
    const { server, owner, phone } = await createSharingOwner([SOUP]);
    await setOffline(phone, true);
    await owner.run(shareOnline(SOUP.id));
    await owner.replace(SOUP.id, 'Stew');

    await setOffline(phone, false);

    expect(server.liveShares()[1].words).toBe('Stew');
    expect(requestsTo(phone, UPDATE)).toEqual([]);
  });

  test.each([409, 413])(
    'refused with %i ends the share, so nobody hears the old dose',
    async status => {
      const { server, owner } = await createSharingOwner();
      server.failNext(status, UPDATE);

      await owner.replace(PILLS.id, 'Two pills');

      expect(server.liveShares()).toEqual([]);
      expect(owner.memo(PILLS.id).shareState).toBe('ended');
    },
  );

  test('for a share that the operator took down says once that it has ended', async () => {
    const { server, owner, phone } = await createSharingOwner();
    server.takeDown(server.liveShares()[0].shareId);

    await owner.replace(PILLS.id, 'Two pills');

    expect(announcements(phone)).toEqual(['Sharing has ended: Pills.']);
  });
});

test('Undo puts the earlier recording back in the share', async () => {
  const { server, owner } = await createSharingOwner();
  await owner.replace(PILLS.id, 'Two pills');

  await owner.run(undoReplace(PILLS.id));

  expect(server.liveShares()).toMatchObject([{ words: 'Pills' }]);
});

test('a memo deleted offline is revoked after a restart', async () => {
  const { server, owner, phone } = await createSharingOwner();
  await setOffline(phone, true);
  await owner.run(deleteMemo(PILLS.id));
  await owner.restart();

  await setOffline(phone, false);

  expect(server.liveShares()).toEqual([]);
});

test('moving a memo to a new tag revokes its share', async () => {
  const { server, owner } = await createSharingOwner();
  const nextTag = { tagToken: numberedId(2, 9), tagUid: '04', reason: 'move' };
  await owner.run(updateMemo(PILLS.id, memo => ({ ...memo, nextTag })));

  await owner.run(finishMove(PILLS.id));

  expect(server.liveShares()).toEqual([]);
});

describe('in a family', () => {
  async function createCouple() {
    const { server, owner: mum } = await createSharingOwner();
    const dad = await createRelative('Dad', server);
    await mum.startFamily();
    await dad.join(await mum.invite());
    return { server, mum, dad };
  }

  test('a phone that was offline never uploads a recording that has lost', async () => {
    const { server, mum, dad } = await createCouple();
    await setOffline(mum.phone, true);
    await mum.replace(PILLS.id, 'Two pills');
    await wait(2 * 60_000);
    await dad.replace(PILLS.id, 'Three pills');

    await setOffline(mum.phone, false);

    const uploaded = await Promise.all(
      requestsTo(mum.phone, UPDATE).map(({ body }) => body.get('audio').text()),
    );
    expect(uploaded).not.toContain('Two pills');
    expect(server.liveShares()).toMatchObject([{ words: 'Three pills' }]);
  });

  test('a phone checks for a newer version before it sends one accepted long ago', async () => {
    const { server, mum, dad } = await createCouple();
    server.failNext(503, UPDATE);
    await mum.replace(PILLS.id, 'Two pills');
    await setOffline(mum.phone, true);
    await wait(2 * 60_000);
    await dad.replace(PILLS.id, 'Three pills');
    failTimes(server, 5, 'GET /famil');

    await setOffline(mum.phone, false);

    expect(server.liveShares()).toMatchObject([{ words: 'Three pills' }]);
  });

  test('a share is not updated until the family has accepted the version', async () => {
    const { server, mum } = await createCouple();
    server.hangNext('PUT /famil');

    await mum.replace(PILLS.id, 'Two pills');

    expect(requestsTo(mum.phone, UPDATE)).toEqual([]);
  });

  test('a share is updated as soon as the family has accepted the version', async () => {
    const { server, mum } = await createCouple();
    const finishPush = server.hangNext('PUT /famil');
    await mum.replace(PILLS.id, 'Two pills');

    await act(finishPush);

    expect(server.liveShares()).toMatchObject([{ words: 'Two pills' }]);
  });
});
