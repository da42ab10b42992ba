import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';

import secrets from './secrets';

jest.mock('react-native-sensitive-info', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItem: jest.fn(),
  isIntegrityViolationError: error =>
    error.message.includes('[E_INTEGRITY_VIOLATION]'),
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

test('a secret from another iPhone’s backup counts as missing', async () => {
  getItem.mockRejectedValue(new Error('[E_INTEGRITY_VIOLATION] Tampering'));

  expect(await secrets.get('deviceToken')).toBeNull();
});

test('a keychain that cannot be read is an error, not a missing secret', async () => {
  getItem.mockRejectedValue(new Error('The keychain is locked'));

  await expect(secrets.get('deviceToken')).rejects.toThrow('locked');
});

test('a secret is removed from the service that it was stored in', async () => {
  await secrets.remove('deviceToken');

  expect(deleteItem).toHaveBeenCalledWith(
    'deviceToken',
    expect.objectContaining({ service: 'tapeko' }),
  );
});
