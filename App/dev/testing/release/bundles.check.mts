// Jest runs the source. These checks start the release bundles that Metro built.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import settings from '../../../build-settings.json';
import launchBundle from './launchBundle.mts';

const memo = sampleMemo(1, { title: 'Blood pressure pills' });
const launchByMemoTag = {
  launchUrl: `https://${settings.appDomain}/m/${memo.tagToken}`,
  stored: {
    [`memo/${memo.id}`]: JSON.stringify(memo),
  },
};

/** Polls `find` until it returns something truthy, and resolves that. */
async function eventually(find) {
  for (let tries = 0; tries < 400 && !find(); tries++) await setTimeout(50);
  return find();
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} release bundle`, () => {
    test('opens on the introduction', async () => {
      const { texts } = launchBundle(platform);

      assert.ok(await eventually(() => texts().includes('Restore a backup')));
    });

    test('plays the memo of the tag that launched it', async () => {
      const { played } = launchBundle(platform, launchByMemoTag);

      assert.equal(
        await eventually(() => played.find(file => file.endsWith('.m4a'))),
        `/documents/audio/${memo.audioPath}`,
      );
    });

    test('shows the memo of the tag that launched it', async () => {
      const { texts } = launchBundle(platform, launchByMemoTag);

      assert.ok(await eventually(() => texts().includes(memo.title)));
    });

    test('brings no font, because the native projects ship them', () => {
      const folder = new URL(`../../../build/${platform}`, import.meta.url);

      const files = readdirSync(folder, { recursive: true });

      assert.deepEqual(
        files.filter(file => file.endsWith('.ttf')),
        [],
      );
    });

    test('reports a crash', { skip: !settings.sentryDsn }, async () => {
      const { texts, requests, crash } = launchBundle(platform);
      await eventually(() => texts().includes('Restore a backup'));

      crash(new RangeError('A crash on purpose'));

      assert.ok(await eventually(() => requests.join().includes('RangeError')));
    });
  });
}
