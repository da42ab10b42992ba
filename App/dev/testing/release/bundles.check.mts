// Jest runs the source. These run what ships, from which unused code was removed.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import settings from '../../../build-settings.json';
import launchBundle from './launchBundle.mts';

const memo = sampleMemo(1, { title: 'Blood pressure pills' });
const byMemoTag = {
  launchUrl: `https://${settings.appDomain}/m/${memo.tagToken}`,
  stored: {
    [`memo/${memo.id}`]: JSON.stringify(memo),
    [`link/m/${memo.tagToken}`]: memo.id,
  },
};

/** Resolves what `find` returns, once that is something. */
async function eventually(find) {
  for (let tries = 0; tries < 400 && !find(); tries++) await setTimeout(50);
  return find();
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} release bundle`, () => {
    test('opens on the introduction', async () => {
      const { texts } = launchBundle(platform);

      assert.ok(await eventually(() => texts().includes('Step 1 of 3')));
    });

    test('plays the memo of the tag that launched it', async () => {
      const { played } = launchBundle(platform, byMemoTag);

      assert.equal(
        await eventually(() => played.find(file => file.endsWith('.m4a'))),
        `/documents/audio/${memo.audioPath}`,
      );
    });

    test('shows the memo of the tag that launched it', async () => {
      const { texts } = launchBundle(platform, byMemoTag);

      assert.ok(await eventually(() => texts().includes(memo.title)));
    });

    test('reports a crash', { skip: !settings.sentryDsn }, async () => {
      const { texts, requests, crash } = launchBundle(platform);
      await eventually(() => texts().includes('Step 1 of 3'));

      crash(new RangeError('A crash on purpose'));

      assert.ok(await eventually(() => requests.join().includes('RangeError')));
    });
  });
}
