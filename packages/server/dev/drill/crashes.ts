import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { runSql, type ScratchDatabase } from '../postgres';
import { type Client, shareForm } from '../testing/client';
import { fingerprint, PILLS } from '../testing/samples';
import { spawnServer } from '../testing/serverProcess';
import { stallUpload } from '../testing/slowRequests';
import { Owner, type Receipt } from './owner';

const OWNERS = 8;
const ROUNDS = 4;
const CUTS_PER_ROUND = 10;

async function disturb(database: ScratchDatabase): Promise<void> {
  for (let cut = 0; cut < CUTS_PER_ROUND; cut += 1) {
    await sleep(randomInt(300));
    await database.cutConnections();
  }
  await database.allowConnections(false);
  await database.cutConnections();
  await sleep(1000);
  await database.allowConnections(true);
}

async function check(api: Client, receipts: Receipt[]): Promise<void> {
  for (const { link, audio } of receipts) {
    if (audio) assert.equal(fingerprint(await api.listen(link)), audio);
    else assert.equal(await api.status(link.url), 410);
  }
}

/** Two instances under load. One is killed again and again, the other never. */
export async function drillCrashes(database: ScratchDatabase): Promise<void> {
  const start = (): ReturnType<typeof spawnServer> => spawnServer(database.url);
  const [survivor, firstVictim] = await Promise.all([start(), start()]);
  let victim = firstVictim;
  const anyInstance = (): Client => (randomInt(2) ? survivor : victim).api;

  const owners = await Promise.all(
    Array.from(
      { length: OWNERS },
      async () => new Owner(await survivor.api.asNewDevice(), anyInstance),
    ),
  );
  let isRunning = true;
  const load = owners.map(async owner => {
    while (isRunning) await owner.useOneShare();
  });

  for (let round = 0; round < ROUNDS; round += 1) {
    await disturb(database);
    await sleep(1000);
    const device = await victim.api.asNewDevice();
    await stallUpload(device, 'POST', '/shares', shareForm({ audio: PILLS }));
    await victim.stop('SIGKILL');
    victim = await start();
  }
  isRunning = false;
  await Promise.all(load);

  const receipts = owners.flatMap(owner => owner.receipts);
  await Promise.all([
    check(survivor.api, receipts),
    check(victim.api, receipts),
  ]);
  const stored = await runSql('select id from shares', database.url);
  assert.equal(stored.length, receipts.length, 'A retry made a second share');

  console.table({
    'instances killed': ROUNDS,
    'times connections were cut': ROUNDS * (CUTS_PER_ROUND + 1),
    'requests retried': owners.reduce((sum, owner) => sum + owner.retries, 0),
    'shares that play byte for byte': receipts.filter(each => each.audio)
      .length,
    'revokes that hold': receipts.filter(each => !each.audio).length,
  });
  await Promise.all([survivor.stop(), victim.stop()]);
}
