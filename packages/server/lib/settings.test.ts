import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/tapeko',
  PUBLIC_URL: 'https://tapeko.example',
};

test('each missing setting is named', () => {
  assert.throws(() => readSettings({}), /DATABASE_URL: .*\nPUBLIC_URL: /);
});

test('there is no default admin token', () => {
  assert.equal(readSettings(REQUIRED).ADMIN_TOKEN, undefined);
});

test('an empty variable counts as unset', () => {
  assert.equal(readSettings({ ...REQUIRED, PORT: '' }).PORT, 3000);
});

test('the public address loses its trailing slash', () => {
  const settings = readSettings({
    ...REQUIRED,
    PUBLIC_URL: 'https://tapeko.example/',
  });

  assert.equal(settings.PUBLIC_URL, 'https://tapeko.example');
});

test('a price needs payment instructions', () => {
  assert.throws(
    () => readSettings({ ...REQUIRED, PRICE_YEARLY: '19.99' }),
    /PAYMENT_INSTRUCTIONS/,
  );
});

for (const [name, value] of [
  ['ADMIN_TOKEN', 'x'.repeat(31)],
  ['PUBLIC_URL', 'tapeko.example'],
  ['PUBLIC_URL', 'https://example.org/tapeko'],
  ['PRICE_YEARLY', '19,99'],
  ['ANDROID_CERT_SHA256', 'AA:BB'],
]) {
  test(`${name}=${value} is refused by name`, () => {
    assert.throws(
      () => readSettings({ ...REQUIRED, [name]: value }),
      new RegExp(`${name}: `),
    );
  });
}

test('uploads and stored audio are limited by default', () => {
  const { UPLOAD_MB_PER_DAY, STORAGE_QUOTA_MB } = readSettings(REQUIRED);

  assert.deepEqual([UPLOAD_MB_PER_DAY, STORAGE_QUOTA_MB], [2048, 51_200]);
});
