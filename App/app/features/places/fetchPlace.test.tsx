import { screen } from '@testing-library/react-native';

import { loginPage, problem } from '@dev/standIns/server/answers';
import { act, press, restart, wait } from '@dev/testing/driveApp';
import { goHome, heard, scan } from '@dev/testing/journeys';
import {
  BELL,
  enterMuseum,
  MENU,
  placeTag,
  scanAndHear,
  visitEarlier,
} from '@dev/testing/places';

const CONNECT = 'Connect to the internet to hear this place';
const GONE = 'This place is no longer available';
const SAVED_DATE = expect.stringMatching(
  /^Spoke \[en\]: Saved copy from .*Jan/,
);
const SAVED_BELL = [
  SAVED_DATE,
  'Spoke [en]: The fog bell',
  'Spoke [en]: It rang in fog.',
];

test('offline, a place heard before says its date and then its text', async () => {
  const { phone } = await enterMuseum();
  await visitEarlier(phone, BELL);
  await act(() => phone.set({ offline: true }));
  await restart(phone);

  await scanAndHear(phone, BELL);

  expect(heard(phone)).toEqual(SAVED_BELL);
});

test('the screen reader repeats a saved copy’s date that it has cut off', async () => {
  const { phone } = await enterMuseum();
  await visitEarlier(phone, BELL);
  await act(() => phone.set({ offline: true }));
  await scan(phone, placeTag(BELL));

  await act(phone.interruptSpeaking);

  expect(phone.output.at(-1)).toMatch(/^Announced: Saved copy from/);
});

test('offline, another item of a visited venue speaks too', async () => {
  const { phone } = await enterMuseum();
  await visitEarlier(phone, MENU);
  await act(() => phone.set({ offline: true }));

  await scanAndHear(phone, BELL);

  expect(heard(phone)).toEqual(SAVED_BELL);
});

test('offline, a copy in neither a wanted nor the default language says so', async () => {
  const { phone, server } = await enterMuseum();
  const text = { de: BELL.text.de, it: 'Suonava nella nebbia.' };
  server.putPlace({ ...BELL, text, defaultLang: 'it' });
  phone.setLanguages(['de']);
  await visitEarlier(phone, BELL);
  phone.setLanguages(['en']);
  await act(() => phone.set({ offline: true }));

  await scan(phone, placeTag(BELL));

  expect(heard(phone).at(-1)).toMatch('Spoke [en]: Italiano is not saved');
});

test('a place is saved even when its venue cannot be fetched', async () => {
  const { phone, server } = await enterMuseum();
  server.failNext(503, 'GET /venues');
  await visitEarlier(phone, BELL);
  await act(() => phone.set({ offline: true }));

  await scanAndHear(phone, BELL);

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

  expect(heard(phone)).toEqual(['Spoke [en]: The fog bell']);
});

test.each([
  ['a server error', problem(503)],
  ['a Wi-Fi login page', loginPage()],
  ['a 404 that is not our server’s', loginPage(404)],
])('the saved copy speaks after %s', async (_name, answer) => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, BELL);
  server.answerNext(answer, 'GET /places');

  await scanAndHear(phone, BELL);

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

  await scanAndHear(phone, BELL);

  expect(heard(phone).at(-1)).toBe('Spoke [en]: It is away for repair.');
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
  await act(() => phone.set({ offline: true }));

  await scan(phone, placeTag(BELL));

  expect(heard(phone)).toEqual([]);
});

test.each([
  [
    'a server error',
    problem(503),
    'Tapeko’s server has a problem, so try again soon.',
  ],
  ['a Wi-Fi login page', loginPage(), 'Tapeko’s server can’t be reached.'],
])('%s adds its cause to the message', async (_name, answer, cause) => {
  const { phone, server } = await enterMuseum();
  server.answerNext(answer, 'GET /places');

  await scan(phone, placeTag(BELL));

  expect(screen.getByText(`${CONNECT}. ${cause}`)).toBeOnTheScreen();
});

test('offline, an item speaks the edit that a scan of another item fetched', async () => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, MENU);
  server.putPlace({ ...MENU, text: { en: 'Contains peanuts.' } });
  await visitEarlier(phone, BELL);
  await act(() => phone.set({ offline: true }));

  await scanAndHear(phone, MENU);

  expect(heard(phone).at(-1)).toBe('Spoke [en]: Contains peanuts.');
});

test('with storage full, an outdated text stays silent after a restart', async () => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, MENU);
  server.putPlace({ ...MENU, text: { en: 'Contains peanuts.' } });
  phone.set({ diskFull: true });
  await visitEarlier(phone, BELL);
  await act(() => phone.set({ offline: true }));
  await restart(phone);

  await scan(phone, placeTag(MENU));

  expect(heard(phone)).toEqual([]);
});

test('scanning a hidden item also fetches its venue’s other edits', async () => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, MENU);
  server.putPlace({ ...MENU, text: { en: 'Contains peanuts.' } });
  server.putPlace({ ...BELL, active: false });
  await visitEarlier(phone, BELL);
  await act(() => phone.set({ offline: true }));

  await scan(phone, placeTag(MENU));

  expect(screen.getByText('Contains peanuts.')).toBeOnTheScreen();
});

test('an item that a venue update hides during the wait stays silent', async () => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, MENU);
  server.putPlace({ ...MENU, active: false });
  const sendUpdate = server.hangNext('GET /venues');
  await visitEarlier(phone, BELL);
  server.hangNext('GET /places');
  await scan(phone, placeTag(MENU));

  await act(sendUpdate);
  await wait(8000);

  expect(heard(phone)).toEqual([]);
});

describe('after a place has timed out', () => {
  async function timeOut() {
    const { phone, server } = await enterMuseum();
    await visitEarlier(phone, BELL);
    server.hangNext('GET /places');
    const sendUpdate = server.hangNext('GET /venues');
    await scan(phone, placeTag(BELL));
    await wait(8000);
    await goHome();
    phone.output.length = 0;
    return { phone, server, sendUpdate };
  }

  test('a saved item speaks within a second', async () => {
    const { phone, server } = await timeOut();
    server.hangNext('GET /places');
    await scan(phone, placeTag(MENU));

    await wait(900);

    expect(heard(phone)).toEqual([SAVED_DATE]);
  });

  test('an item that is not saved still gets its eight seconds', async () => {
    const { phone, server } = await timeOut();
    const anchor = { ...BELL, id: 'anchor', title: { en: 'The anchor' } };
    server.putPlace(anchor);
    const answer = server.hangNext('GET /places');
    await scan(phone, placeTag(anchor));

    await wait(7000);
    await act(answer);

    expect(heard(phone)).toEqual(['Spoke [en]: The anchor']);
  });

  test('a slow server is waited for again once it has answered', async () => {
    const { phone, server, sendUpdate } = await timeOut();
    await act(sendUpdate);
    const answer = server.hangNext('GET /places');
    await scan(phone, placeTag(MENU));

    await wait(3000);
    await act(answer);

    expect(heard(phone)).toEqual(['Spoke [en]: Café menu']);
  });
});
