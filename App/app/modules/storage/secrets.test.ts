import { getItem, setItem } from 'react-native-sensitive-info';

import secrets from './secrets';

jest.mock('react-native-sensitive-info', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

test('a secret is stored without biometric protection', async () => {
  await secrets.set('deviceToken', 'abc');

  expect(setItem).toHaveBeenCalledWith(
    'deviceToken',
    'abc',
    expect.objectContaining({ accessControl: 'none' }),
  );
});

test('reading gives the value, not the item around it', async () => {
  getItem.mockResolvedValue({ key: 'deviceToken', value: 'abc', metadata: {} });

  expect(await secrets.get('deviceToken')).toBe('abc');
});

test('a missing secret gives null', async () => {
  getItem.mockResolvedValue(null);

  expect(await secrets.get('deviceToken')).toBeNull();
});
