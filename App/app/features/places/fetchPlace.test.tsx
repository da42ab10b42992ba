import { screen } from '@testing-library/react-native';

import { loginPage, problem } from '@dev/standIns/server/answers';
import { press, restart, wait } from '@dev/testing/driveApp';
import { heard, scan } from '@dev/testing/journeys';
import {
  BELL,
  enterMuseum,
  MENU,
  placeTag,
  scanAndHearDate,
  visitEarlier,
} from '@dev/testing/places';

const CONNECT = 'Connect to the internet to hear this place';
const GONE = 'This place is no longer available';
const SAVED_DATE = expect.stringMatching(
  /^Spoke \[en\]: Saved copy from .*Jan/,
);
const SAVED_BELL = [SAVED_DATE, 'Spoke [en]: It rang in fog.'];

test('offline, a place heard before says its date and then its text', async () => {
  const { phone } = await enterMuseum();
  await visitEarlier(phone, BELL);
  phone.set({ offline: true });
  await restart(phone);

  await scanAndHearDate(phone, BELL);

  expect(heard(phone)).toEqual(SAVED_BELL);
});

test('offline, another item of a visited venue speaks too', async () => {
  const { phone } = await enterMuseum();
  await visitEarlier(phone, MENU);
  phone.set({ offline: true });

  await scanAndHearDate(phone, BELL);

  expect(heard(phone)).toEqual(SAVED_BELL);
});

test('a place is saved even when its venue cannot be fetched', async () => {
  const { phone, server } = await enterMuseum();
  server.failNext(503, 'GET /venues');
  await visitEarlier(phone, BELL);
  phone.set({ offline: true });

  await scanAndHearDate(phone, BELL);

  expect(heard(phone)).toEqual(SAVED_BELL);
});

test('offline, a venue never visited asks for the internet', async () => {
  const { phone } = await enterMuseum({ offline: true });

  await scan(phone, placeTag(BELL));

  expect(screen.getByText(CONNECT)).toBeOnTheScreen();
  expect(phone.output).toContain(`Announced: ${CONNECT}`);
});

test('Try again speaks the place once the server answers', async () => {
  const { phone, server } = await enterMuseum();
  server.failNext(500, 'GET /places');
  await scan(phone, placeTag(BELL));

  await press('Try again');

  expect(heard(phone)).toEqual(['Spoke [en]: It rang in fog.']);
});

test.each([
  ['a server error', problem(503)],
  ['a Wi-Fi login page', loginPage()],
  ['a 404 that is not our server’s', loginPage(404)],
])('the saved copy speaks after %s', async (_name, answer) => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, BELL);
  server.answerNext(answer, 'GET /places');

  await scanAndHearDate(phone, BELL);

  expect(heard(phone)).toEqual(SAVED_BELL);
});

test('the saved copy speaks after eight seconds with no answer', async () => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, BELL);
  server.hangNext('GET /places');
  await scan(phone, placeTag(BELL));

  await wait(8000);

  expect(heard(phone)).toEqual([SAVED_DATE]);
});

test('online, an edited place speaks its new text', async () => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, BELL);
  server.putPlace({ ...BELL, text: { en: 'It is away for repair.' } });

  await scan(phone, placeTag(BELL));

  expect(heard(phone)).toEqual(['Spoke [en]: It is away for repair.']);
});

test('a withdrawn place says that it is no longer available', async () => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, BELL);
  server.putPlace({ ...BELL, active: false });

  await scan(phone, placeTag(BELL));

  expect(screen.getByText(GONE)).toBeOnTheScreen();
  expect(phone.output).toContain(`Announced: ${GONE}`);
});

test('a place found withdrawn has no copy left to speak offline', async () => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, BELL);
  server.putPlace({ ...BELL, active: false });
  await visitEarlier(phone, BELL);
  phone.set({ offline: true });

  await scan(phone, placeTag(BELL));

  expect(heard(phone)).toEqual([]);
});
