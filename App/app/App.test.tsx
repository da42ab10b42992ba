import { screen } from '@testing-library/react-native';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import { readTag } from '@dev/standIns/tags';
import { launch, press, restart, type, wait } from '@dev/testing/driveApp';
import { heard, labelTag, openApp, scan } from '@dev/testing/journeys';
import { openAppWith, PILLS, tagOf } from '@dev/testing/memos';
import { storedMemos } from '@dev/testing/recording';

test('a saved memo appears on Home', async () => {
  const phone = await openApp();

  await labelTag(phone, 'Blood pressure pills');

  expect(
    screen.getByRole('button', { name: /^Blood pressure pills/ }),
  ).toBeOnTheScreen();
});

test('a tag plays its memo after a restart', async () => {
  const phone = await openApp();
  const tag = await labelTag(phone, 'Blood pressure pills');
  await restart(phone);

  await scan(phone, tag);

  expect(heard(phone)).toEqual(['Played: Blood pressure pills']);
});

describe('when Android mounts the app again in the same process', () => {
  test('an upload from before does not undo a later edit', async () => {
    const server = createTestServer();
    async function slowServer(request) {
      await new Promise(resolve => setTimeout(resolve, 7000));
      return server(request);
    }
    const uploading = { ...PILLS, shareState: 'uploading', shareKey: PILLS.id };
    const phone = await openAppWith([uploading], { server: slowServer });
    await wait(8000);
    screen.unmount();
    // A second upload would store the edit again, and so hide its loss.
    phone.services.network.isOnline = () => false;
    await launch(phone);

    await press(/^Pills,/);
    await press(/^Edit title/);
    await type('Title (optional)', 'Evening pills');
    await press('Save');
    await wait(7000);

    expect(await storedMemos(phone)).toMatchObject([
      { title: 'Evening pills', shareState: 'shared' },
    ]);
  });

  test('the tag that opened it plays', async () => {
    const phone = await openAppWith([PILLS]);
    screen.unmount();
    jest
      .spyOn(phone.services.nfc, 'takeLaunchTag')
      .mockResolvedValueOnce(readTag(tagOf(PILLS)));

    await launch(phone);

    expect(heard(phone)).toEqual(['Played: Pills']);
    expect(screen.getByRole('heading', { name: 'Pills' })).toBeOnTheScreen();
  });
});
