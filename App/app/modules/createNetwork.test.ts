import reportConnection from '@dev/libraryDoubles/netInfo';

import createNetwork from './createNetwork';

let network;

beforeEach(() => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  network = createNetwork();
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
