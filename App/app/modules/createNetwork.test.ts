import reportConnection from '@dev/libraryDoubles/netInfo';

import createNetwork from './createNetwork';

let network;

beforeEach(() => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  network = createNetwork();
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('a connection reported as %s makes online %s', (isConnected, isOnline) => {
  reportConnection(isConnected);

  expect(network.isOnline()).toBe(isOnline);
});

test('listeners hear only of changes', () => {
  const listener = jest.fn();
  network.onOnlineChange(listener);

  [true, false, false, true].forEach(reportConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('no other host is contacted to test the connection', () => {
  reportConnection(true);

  expect(fetch).not.toHaveBeenCalled();
});
