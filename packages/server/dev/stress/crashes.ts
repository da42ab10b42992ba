import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { runSql, type ScratchDatabase } from '../postgres';
import { type Client } from '../testing/client';
import { PILLS, sha256 } from '../testing/samples';
import { spawnServer } from '../testing/serverProcess';
import { stallUpload } from '../testing/stallUpload';
import { type ConfirmedShare, SimulatedPhone } from './simulatedPhone';

const PHONES = 8;
const ROUNDS = 4;
const CUTS_PER_ROUND = 10;

async function interruptDatabase(database: ScratchDatabase): Promise<void> {
  for (let cut = 0; cut < CUTS_PER_ROUND; cut += 1) {
    await sleep(randomInt(300));
    await database.cutConnections();
  }
  await database.allowConnections(false);
  await database.cutConnections();
  await sleep(1000);
  await database.allowConnections(true);
}

async function assertSharesMatch(
  api: Client,
  confirmedShares: ConfirmedShare[],
): Promise<void> {
  for (const { link, audio } of confirmedShares) {
    if (audio) assert.equal(sha256(await api.listen(link)), audio);
    else assert.equal(await api.status(link.url), 410);
  }
}

/** Two instances under load. One is killed again and again, the other never. */
export async function stressWithCrashes(
  database: ScratchDatabase,
): Promise<void> {
  const start = (): ReturnType<typeof spawnServer> => spawnServer(database.url);
  const [survivor, firstVictim] = await Promise.all([start(), start()]);
  let victim = firstVictim;
  const anyInstance = (): Client => (randomInt(2) ? survivor : victim).api;

  const phones = await Promise.all(
    Array.from(
      { length: PHONES },
      async () =>
        new SimulatedPhone(await survivor.api.asNewDevice(), anyInstance),
    ),
  );
  let isRunning = true;
  const load = phones.map(async phone => {
    while (isRunning) await phone.runShareLifecycle();
  });

  for (let round = 0; round < ROUNDS; round += 1) {
    await interruptDatabase(database);
    await sleep(1000);
    const device = await victim.api.asNewDevice();
    await stallUpload(device, { audio: PILLS });
    await victim.stop('SIGKILL');
    victim = await start();
  }
  isRunning = false;
  await Promise.all(load);

  const confirmedShares = phones.flatMap(phone => phone.confirmedShares);
  await Promise.all([
    assertSharesMatch(survivor.api, confirmedShares),
    assertSharesMatch(victim.api, confirmedShares),
  ]);
  const stored = await runSql('select id from shares', database.url);
  assert.equal(
    stored.length,
    confirmedShares.length,
    'A retry made a second share',
  );

  console.table({
    'instances killed': ROUNDS,
    'times connections were cut': ROUNDS * (CUTS_PER_ROUND + 1),
    'requests retried': phones.reduce((sum, phone) => sum + phone.retries, 0),
    'shares that play byte for byte': confirmedShares.filter(each => each.audio)
      .length,
    'revokes that hold': confirmedShares.filter(each => !each.audio).length,
  });
  await Promise.all([survivor.stop(), victim.stop()]);
}
