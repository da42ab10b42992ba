import { decryptText, encryptText, randomToken } from './encryption';

const key = randomToken();

test('text comes back as it was encrypted', () => {
  const data = encryptText(key, 'memo/1', '½ tablet, 毎朝 💊');

  expect(decryptText(key, 'memo/1', data)).toBe('½ tablet, 毎朝 💊');
});

test('the same text never encrypts the same way twice', () => {
  expect(encryptText(key, 'memo/1', 'Pills')).not.toBe(
    encryptText(key, 'memo/1', 'Pills'),
  );
});

test('another key cannot decrypt', () => {
  const data = encryptText(key, 'memo/1', 'Pills');

  expect(() => decryptText(randomToken(), 'memo/1', data)).toThrow(
    'invalid tag',
  );
});

test('one memo’s data cannot pass for another’s', () => {
  const data = encryptText(key, 'memo/1', 'Pills');

  expect(() => decryptText(key, 'memo/2', data)).toThrow('invalid tag');
});
