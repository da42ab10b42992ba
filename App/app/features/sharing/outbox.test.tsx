import { screen } from '@testing-library/react-native';

import { act, press, restart, wait } from '@dev/testing/driveApp';
import { goHome, labelTag } from '@dev/testing/journeys';
import {
  openOnePill,
  openShareScreen,
  requestsTo,
  setOffline,
  shareMemo,
} from '@dev/testing/sharing';

const UPLOAD = 'POST /shares';
const A_MINUTE = 60_000;

async function shareWhileServerFails() {
  const { server, phone } = await openShareScreen();
  server.failNext(503, UPLOAD);
  server.failNext(503, UPLOAD);
  server.failNext(503, UPLOAD);
  await press(/^Share online/);
  return { server, phone };
}

test('the pause between tries grows', async () => {
  const { phone } = await shareWhileServerFails();

  await wait(5000);

  expect(requestsTo(phone, UPLOAD)).toHaveLength(2);
});

test('an upload fails after three tries', async () => {
  const { phone } = await shareWhileServerFails();

  await wait(A_MINUTE);

  expect(requestsTo(phone, UPLOAD)).toHaveLength(3);
  expect(phone.output).toContain('Announced: Could not be shared: One pill');
});

test('Try again shares a memo whose upload failed', async () => {
  const { server } = await shareWhileServerFails();
  await wait(A_MINUTE);

  await press('Try again');

  expect(server.liveShares()).toHaveLength(1);
});

test('an upload that is too large fails at once', async () => {
  const { server } = await openShareScreen();
  server.failNext(413, UPLOAD);

  await press(/^Share online/);

  expect(screen.getByText('The upload failed.')).toBeOnTheScreen();
});

test('a lost answer leaves one share, not two', async () => {
  const { server, phone } = await openShareScreen();
  server.loseNextAnswer(UPLOAD);
  await press(/^Share online/);

  await wait(5000);

  expect(requestsTo(phone, UPLOAD)).toHaveLength(2);
  expect(server.liveShares()).toHaveLength(1);
});

test('offline, an upload says that it waits for the network', async () => {
  await openShareScreen({ offline: true });
  await press(/^Share online/);

  await wait(A_MINUTE);

  expect(screen.getByText(/when you are back online/)).toBeOnTheScreen();
});

test('an upload that going offline cuts short uses no try', async () => {
  const { server, phone } = await openShareScreen();
  server.failNext(503, UPLOAD);
  server.failNext(503, UPLOAD);
  const finishThirdTry = server.hangNext(UPLOAD);
  await press(/^Share online/);
  await wait(A_MINUTE);

  await setOffline(phone, true);
  await act(finishThirdTry);
  await setOffline(phone, false);

  expect(phone.output).toContain('Announced: Shared online: One pill');
});

test('an upload outlives a restart and starts when the network returns', async () => {
  const { server, phone } = await openShareScreen({ offline: true });
  await press(/^Share online/);
  await restart(phone);

  await setOffline(phone, false);

  expect(server.liveShares()).toHaveLength(1);
});

describe('an upload that the user stops on its way', () => {
  async function stopDuringUpload() {
    const { server, phone } = await openShareScreen();
    const finishUpload = server.hangNext(UPLOAD);
    await press(/^Share online/);
    await press('Stop sharing');
    await act(finishUpload);
    return { server, phone };
  }

  test('leaves no share', async () => {
    const { server } = await stopDuringUpload();

    expect(server.liveShares()).toEqual([]);
  });

  test('is not reported as failed', async () => {
    const { phone } = await stopDuringUpload();

    expect(phone.output.join('\n')).not.toContain('Could not be shared');
  });
});

test('a revocation does not wait for another memo’s slow upload', async () => {
  const { server, phone } = await shareMemo();
  await restart(phone);
  await labelTag(phone, 'Eye drops');
  await press(/^Eye drops/);
  await press('Share');
  server.hangNext(UPLOAD);
  await press(/^Share online/);
  await press('Back');
  await goHome();
  await openOnePill();
  await press('Share');

  await press('Stop sharing');

  expect(server.liveShares()).toEqual([]);
});

test('a revocation is tried until the server confirms it', async () => {
  const { server } = await shareMemo();
  [500, 503, 429, 404].forEach(status => server.failNext(status, 'DELETE'));
  await press('Stop sharing');

  await wait(A_MINUTE);

  expect(server.liveShares()).toEqual([]);
});
