import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bytesOf } from '../../dev/testing/client';
import { MUSEUM_CSV, recordingOfSize, SOUP } from '../../dev/testing/samples';
import { startInstance } from '../../dev/testing/testServer';

const { api } = await startInstance();
const owner = await api.asNewDevice();
const audio = recordingOfSize(600_000);
const { mediaUrl } = await api.open(await owner.share({ audio }));

test('HEAD describes the recording', async () => {
  const { headers } = await api.send('HEAD', mediaUrl);

  assert.equal(headers.get('Content-Type'), 'audio/mp4');
  assert.equal(headers.get('Content-Length'), '600000');
  assert.equal(headers.get('Accept-Ranges'), 'bytes');
});

test('no cache may keep a recording', async () => {
  const { headers } = await api.send('HEAD', mediaUrl);

  assert.equal(headers.get('Cache-Control'), 'no-store');
});

for (const [range, first, last] of [
  ['0-1', 0, 1],
  ['0-', 0, 599_999],
  ['262143-262144', 262_143, 262_144],
  ['262144-', 262_144, 599_999],
  ['300000-999999', 300_000, 599_999],
  ['-100', 599_900, 599_999],
]) {
  test(`the range ${range} gives exactly its bytes`, async () => {
    const response = await api.with({ Range: `bytes=${range}` }).get(mediaUrl);

    assert.equal(response.status, 206);
    assert.equal(
      response.headers.get('Content-Range'),
      `bytes ${first}-${last}/600000`,
    );
    assert.ok(audio.subarray(first, last + 1).equals(await bytesOf(response)));
  });
}

test('a range beyond the end is a 416', async () => {
  assert.equal(
    await api.with({ Range: 'bytes=600000-' }).status(mediaUrl),
    416,
  );
});

test('several ranges give the whole recording', async () => {
  const response = await api.with({ Range: 'bytes=0-1,10-11' }).get(mediaUrl);

  assert.ok(audio.equals(await bytesOf(response)));
});

test('the address of a replaced recording is gone', async () => {
  const link = await owner.share();
  const before = await api.open(link);

  await owner.update(link, { audio: SOUP });

  assert.equal(await api.status(before.mediaUrl), 410);
});

test('a revoke holds on another instance at once', async () => {
  const { api: other } = await startInstance();
  const link = await owner.share();
  const memo = await other.open(link);
  await other.listen(link);

  await owner.revoke(link);

  assert.equal(await other.status(memo.mediaUrl), 410);
});

test('an unknown share is a 404', async () => {
  assert.equal(await api.status('/s/unknown'), 404);
});

test('a cached recording is gone once it is replaced', async () => {
  const link = await owner.share();
  const before = await api.open(link);
  await api.listen(link);

  await owner.update(link, { audio: SOUP });

  assert.equal(await api.status(before.mediaUrl), 410);
});

test("a revoked recording cannot be read from the cache under another share's id", async () => {
  const revoked = await owner.share();
  const live = await owner.share();
  const memo = await api.open(revoked);
  await api.listen(revoked);
  await owner.revoke(revoked);

  const status = await api.status(
    memo.mediaUrl.replace(revoked.shareId, live.shareId),
  );

  assert.equal(status, 410);
});

test('downloads survive an import that empties the cache', async () => {
  const long = recordingOfSize(5_000_000);
  const link = await owner.share({ audio: long });

  const [heard] = await Promise.all([
    api.listen(link),
    ...[1, 2, 3, 4].map(() => api.asAdmin().importVenue('museum', MUSEUM_CSV)),
  ]);

  assert.ok(long.equals(heard));
});
