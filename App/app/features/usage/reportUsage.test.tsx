import type { TestPhone } from '@dev/standIns/createTestPhone';
import { createTestServer } from '@dev/standIns/server/createTestServer';
import { act, openTab, press, restart, wait } from '@dev/testing/driveApp';
import { labelTag, openApp } from '@dev/testing/journeys';
import { requestsTo } from '@dev/testing/sharing';

const MINUTE_MS = 60_000;

function reports(phone: TestPhone) {
  return requestsTo(phone, 'POST /events').map(({ body }) => JSON.parse(body));
}

async function optOut() {
  await openTab('Settings');
  await press(/^Send usage counts/, 'switch');
  await wait(100);
}

test('leaving the app reports the names of events and nothing more', async () => {
  const phone = await openApp({ server: createTestServer() });
  await labelTag(phone, 'Eye drops');

  await act(() => phone.setAppState('background'));

  const [{ headers }] = requestsTo(phone, 'POST /events');
  expect(reports(phone)).toEqual([{ events: ['app_opened', 'memo_recorded'] }]);
  expect(headers).not.toHaveProperty('Authorization');
});

test('an event is sent once, even if the server is out of reach', async () => {
  const phone = await openApp();

  await wait(3 * MINUTE_MS);

  expect(reports(phone)).toEqual([{ events: ['app_opened'] }]);
});

test('opting out drops the events that were waiting', async () => {
  const phone = await openApp();

  await optOut();
  await wait(MINUTE_MS);

  expect(reports(phone)).toEqual([]);
});

test('later launches are not counted after opting out', async () => {
  const phone = await openApp();
  await optOut();

  await restart(phone);
  await wait(MINUTE_MS);

  expect(reports(phone)).toEqual([]);
});
