import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';

import { LOSSLESS, PILLS, recordingOfSize } from '../../dev/testing/samples';
import { stallUpload } from '../../dev/testing/stallUpload';
import { eventually, startInstance } from '../../dev/testing/testServer';

const temporaryFolder = mkdtempSync(join(tmpdir(), 'tapeko-test-'));
process.env.TMPDIR = temporaryFolder;
after(() => rmSync(temporaryFolder, { recursive: true }));

const { api } = await startInstance();
const owner = await api.asNewDevice();

test("a share's link is on the public address", async () => {
  const { shareId, url } = await owner.share();

  assert.equal(url, `https://tapeko.example/s/${shareId}`);
});

test('a recording of exactly 5 MB plays back byte for byte', async () => {
  const audio = recordingOfSize(MAX_UPLOAD_BYTES);

  const link = await owner.share({ audio });

  assert.ok(audio.equals(await api.listen(link)));
});

test('a title keeps its script', async () => {
  const link = await owner.share({ title: 'Χάπια 血圧 💊' });

  assert.equal((await api.open(link)).title, 'Χάπια 血圧 💊');
});

test('a share needs no title', async () => {
  const link = await owner.share({ title: undefined });

  assert.equal((await api.open(link)).title, '');
});

for (const [kind, form, status] of [
  ['one byte over 5 MB', { audio: recordingOfSize(MAX_UPLOAD_BYTES + 1) }, 413],
  ['far over 5 MB', { audio: recordingOfSize(2 * MAX_UPLOAD_BYTES) }, 413],
  ['that is not audio', { audio: Buffer.from('<html>Hello</html>') }, 415],
  ['that is empty', { audio: Buffer.alloc(0) }, 415],
  ['of Apple Lossless', { audio: LOSSLESS }, 415],
  ['that was cut short', { audio: PILLS.subarray(0, -1000) }, 415],
  ['that lacks its last byte', { audio: PILLS.subarray(0, -1) }, 415],
  [
    'with a kilobyte after its last box',
    { audio: Buffer.concat([PILLS, Buffer.alloc(1024, 'x')]) },
    415,
  ],
  ['with a use-by date that does not exist', { useBy: '2027-02-30' }, 400],
  ['with a use-by date in another format', { useBy: '30/09/2027' }, 400],
  ['without audio', { audio: undefined }, 400],
  ['with a title of 61 characters', { title: 'x'.repeat(61) }, 400],
  ['with a null character in its title', { title: 'a\0b' }, 400],
]) {
  test(`an upload ${kind} is a ${status}`, async () => {
    assert.equal((await owner.upload(form)).status, status);
  });
}

for (const [kind, type, status] of [
  ['a form that breaks off', 'multipart/form-data; boundary=b', 400],
  ['a form without a boundary', 'multipart/form-data', 400],
  ['a body that is no form', 'application/json', 415],
]) {
  test(`${kind} is a ${status}`, async () => {
    const body =
      '--b\r\nContent-Disposition: form-data; name="audio"; filename="a"\r\n\r\nabc';

    const response = await owner
      .with({ 'Content-Type': type })
      .send('POST', '/shares', body);

    assert.equal(response.status, status);
  });
}

test('a key that could be guessed is a 400', async () => {
  assert.equal((await owner.withKey('1').upload()).status, 400);
});

for (const count of [1, 7, 8, 20]) {
  test(`a recording with ${count} stray bytes at its end plays back unchanged`, async () => {
    const audio = Buffer.concat([PILLS, Buffer.alloc(count, 'x')]);

    const link = await owner.share({ audio });

    assert.deepEqual(await api.listen(link), audio);
  });
}

function countTemporaryFiles() {
  const entries = readdirSync(temporaryFolder, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).length;
}

for (const [kind, form] of [
  ['a stored', {}],
  ['a refused', { title: 'x'.repeat(61) }],
]) {
  test(`${kind} upload leaves no temporary file`, async () => {
    await owner.upload(form);

    assert.equal(countTemporaryFiles(), 0);
  });
}

test('an abandoned upload leaves no temporary file', async () => {
  const upload = await stallUpload(owner, { audio: PILLS });
  await eventually(() => assert.equal(countTemporaryFiles(), 1));

  upload.abandon();

  await eventually(() => assert.equal(countTemporaryFiles(), 0));
});
