import reportConnection, {
  connectUnreported,
} from '@dev/libraryDoubles/netInfo';

import createNetwork from './createNetwork';

jest.mock('./sendRequest', () => async () => ({ status: 200, body: '' }));

const REQUEST = { method: 'GET', url: 'https://api.tapeko.example/plans' };
let network;

beforeEach(async () => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  connectUnreported('wifi');
  network = createNetwork();
  // The library asks for the connection once as it starts.
  await new Promise(setImmediate);
});

test.each([
  ['wifi', true],
  ['unknown', true],
  ['none', false],
])('a connection reported as %s makes online %s', (type, isOnline) => {
  reportConnection(type);

  expect(network.isOnline()).toBe(isOnline);
});

test('listeners hear only of changes', () => {
  const listener = jest.fn();
  network.onOnlineChange(listener);

  ['wifi', 'none', 'none', 'cellular'].forEach(reportConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('no other host is contacted to test the connection', () => {
  reportConnection('wifi');

  expect(fetch).not.toHaveBeenCalled();
});

test('a phone that is offline fails without waiting', async () => {
  reportConnection('none');

  await expect(network.send(REQUEST)).rejects.toThrow('offline');
});

test('a connection that came back unreported is used', async () => {
  reportConnection('none');
  connectUnreported('wifi');

  expect(await network.send(REQUEST)).toMatchObject({ status: 200 });
});
