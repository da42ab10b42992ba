import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import pino from 'pino';

import { type RunningServer, startServer } from '../../lib/server';
import { readSettings } from '../../lib/settings';
import { createScratchDatabase } from '../postgres';
import { TEST_SETTINGS } from '../settings';
import { Client } from './client';

type Instance = { api: Client; logLines: string[] };

/** Each test file is a process, and so has a database of its own. */
export const testDatabase = await createScratchDatabase();

const running: RunningServer[] = [];

after(async () => {
  await Promise.all(running.map(server => server.stop()));
  await testDatabase.drop();
});

/** Starts an instance on the file's database. It stops after the last test. */
export async function startInstance(
  variables: NodeJS.ProcessEnv = {},
): Promise<Instance> {
  const settings = readSettings({
    ...TEST_SETTINGS,
    DATABASE_URL: testDatabase.url,
    ...variables,
  });
  const logLines: string[] = [];
  const log = pino({ base: null }, { write: line => logLines.push(line) });
  const server = await startServer(settings, log);
  running.push(server);
  return { api: new Client(`http://127.0.0.1:${server.port}`), logLines };
}

/** Repeats an assertion until it holds. */
export async function eventually(assertion: () => unknown): Promise<void> {
  for (let triesLeft = 400; ; triesLeft -= 1) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (triesLeft === 0) throw error;
      await sleep(50);
    }
  }
}
