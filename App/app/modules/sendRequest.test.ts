import Xhr from '@dev/libraryDoubles/xmlHttpRequest';

import sendRequest from './sendRequest';

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.XMLHttpRequest = Xhr;
});

afterEach(() => jest.clearAllTimers());

function send(changes = {}) {
  return sendRequest({
    method: 'GET',
    url: 'https://tapeko.example/s/abc',
    headers: {},
    timeoutMs: 8000,
    ...changes,
  });
}

test('any status resolves, with its body', async () => {
  const sending = send();

  Xhr.latest.answer(410, 'gone');

  expect(await sending).toEqual({ status: 410, body: 'gone' });
});

test('an answered request leaves no timer behind', () => {
  send();

  Xhr.latest.answer(200, '');

  expect(jest.getTimerCount()).toBe(0);
});

test('a lost connection rejects', async () => {
  const sending = send();

  Xhr.latest.fail();

  await expect(sending).rejects.toThrow('failed');
});

test('a body that trickles in past the deadline rejects', async () => {
  const sending = send();

  jest.advanceTimersByTime(8000);

  await expect(sending).rejects.toThrow('timed out');
});

test('the platform knows the deadline too, for when timers are halted', () => {
  send();

  expect(Xhr.latest.timeout).toBe(8000);
});

test('an upload leaves its content type to the platform', () => {
  send({
    method: 'POST',
    headers: { 'Share-Key': 'key' },
    body: new FormData(),
  });

  expect(Xhr.latest.headers).toEqual({ 'Share-Key': 'key' });
});

test('upload progress is a fraction, once the size is known', () => {
  const onUploadProgress = jest.fn();
  send({ method: 'POST', onUploadProgress });

  Xhr.latest.upload.onprogress({ loaded: 10, total: -1 });
  Xhr.latest.upload.onprogress({ loaded: 50, total: 200 });

  expect(onUploadProgress.mock.calls).toEqual([[0.25]]);
});
