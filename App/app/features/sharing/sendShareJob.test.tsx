import { screen } from '@testing-library/react-native';

import { blankTag } from '@dev/standIns/tags';
import { act, hold, press, restart, type, wait } from '@dev/testing/driveApp';
import {
  openShareScreen,
  replaceRecording,
  requestsTo,
  setOffline,
  shareMemo,
} from '@dev/testing/sharing';

const UPDATE = 'PUT /shares';

async function openSharedMemo() {
  const shared = await shareMemo();
  await press('Back');
  return shared;
}

describe('Replace', () => {
  test('offline, says that others still hear the old recording', async () => {
    const { phone } = await openSharedMemo();
    await setOffline(phone, true);

    await replaceRecording(phone, 'Two pills');

    expect(screen.getByText(/^Others still hear the old/)).toBeOnTheScreen();
  });

  test('is sent until the server confirms it', async () => {
    const { server, phone } = await openSharedMemo();
    [500, 502, 503, 429].forEach(status => server.failNext(status, UPDATE));
    await replaceRecording(phone, 'Two pills');

    await wait(60_000);

    expect(server.liveShares()).toMatchObject([{ words: 'Two pills' }]);
  });

  test('during an update is sent after it', async () => {
    const { server, phone } = await openSharedMemo();
    const finishUpdate = server.hangNext(UPDATE);
    await replaceRecording(phone, 'Two pills');
    await replaceRecording(phone, 'Three pills');

    await act(finishUpdate);

    expect(server.liveShares()).toMatchObject([{ words: 'Three pills' }]);
  });

  test('during the first upload is sent after it', async () => {
    const { server, phone } = await openShareScreen();
    const finishUpload = server.hangNext('POST /shares');
    await press(/^Share online/);
    await press('Back');
    await replaceRecording(phone, 'Two pills');

    await act(finishUpload);

    expect(server.liveShares()).toMatchObject([{ words: 'Two pills' }]);
  });

  test('before the first upload needs no update', async () => {
    const { server, phone } = await openShareScreen({ offline: true });
    await press(/^Share online/);
    await press('Back');
    await replaceRecording(phone, 'Two pills');

    await setOffline(phone, false);

    expect(server.liveShares()).toMatchObject([{ words: 'Two pills' }]);
    expect(requestsTo(phone, UPDATE)).toEqual([]);
  });

  test.each([409, 413])(
    'refused with %i ends the share, so nobody hears the old dose',
    async status => {
      const { server, phone } = await openSharedMemo();
      server.failNext(status, UPDATE);

      await replaceRecording(phone, 'Two pills');

      expect(server.liveShares()).toEqual([]);
    },
  );

  test('tells the owner of a share that the operator took down', async () => {
    const { server, phone } = await openSharedMemo();
    server.takeDown(server.liveShares()[0].shareId);

    await replaceRecording(phone, 'Two pills');

    expect(phone.output).toContain('Announced: No longer shared: One pill');
  });
});

test('Undo replace puts the earlier recording back in the share', async () => {
  const { server, phone } = await openSharedMemo();
  await replaceRecording(phone, 'Two pills');

  await press('Undo replace');

  expect(server.liveShares()).toMatchObject([{ words: 'One pill' }]);
});

test('a new title is sent without the recording', async () => {
  const { server, phone } = await openSharedMemo();
  await press('Edit title');
  await type('Title (optional)', 'Heart pills');

  await press('Save');

  expect(server.liveShares()).toMatchObject([{ title: 'Heart pills' }]);
  expect(requestsTo(phone, UPDATE)[0].body.has('audio')).toBe(false);
});

test('a memo deleted offline is revoked later', async () => {
  const { server, phone } = await openSharedMemo();
  await setOffline(phone, true);
  await press('Delete');
  await restart(phone);

  await setOffline(phone, false);

  expect(server.liveShares()).toEqual([]);
});

test('moving a memo to a new tag revokes its share', async () => {
  const { server, phone } = await openSharedMemo();

  await press('Move to a new tag');
  await hold(phone, blankTag());

  expect(server.liveShares()).toEqual([]);
});
