import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startInstance } from '../../dev/testing/testServer';

const FINGERPRINT = Array(32).fill('AB').join(':');

const { api } = await startInstance({
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_SHA256: FINGERPRINT,
});

test('iOS is told to open memo, share, place and invitation links in the app', async () => {
  const file = await api.json('/.well-known/apple-app-site-association');

  assert.deepEqual(file.applinks.details, [
    {
      appIDs: ['TEAM123456.app.tapeko', 'TEAM123456.app.tapeko.dev'],
      components: [
        { '/': '/m/*' },
        { '/': '/s/*' },
        { '/': '/p/*' },
        { '/': '/f/*' },
      ],
    },
  ]);
});

test('Android is told which signed apps may open the links', async () => {
  const file = await api.json('/.well-known/assetlinks.json');

  assert.deepEqual(
    file,
    ['app.tapeko', 'app.tapeko.dev'].map(id => ({
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: id,
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    })),
  );
});

test('no Android app is trusted until a certificate is set', async () => {
  const instance = await startInstance();

  assert.deepEqual(await instance.api.json('/.well-known/assetlinks.json'), []);
});

test("an invitation's page says to open the link again", async () => {
  assert.match(
    await api.asBrowser().text('/f/invitation'),
    /open this link again/,
  );
});

test("an invitation's page has no script that could read the family's key", async () => {
  assert.doesNotMatch(await api.asBrowser().text('/f/invitation'), /<script/);
});
