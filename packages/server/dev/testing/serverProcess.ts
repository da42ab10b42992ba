import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { scripts } from '../../package.json';
import { TEST_SETTINGS } from '../settings';
import { Client } from './client';

const PRODUCTION_ENTRY = new URL('../../lib/main.ts', import.meta.url);

/** The Node flags of `npm start`. */
const NODE_FLAGS = scripts.start.split(' ').slice(1, -1);

export type ServerProcess = {
  api: Client;
  pid: number;
  /** Peak resident memory so far, or NaN on a system other than Linux. */
  peakMemoryMb: () => number;
  closeLog: () => void;
  /** Returns the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

function peakMemoryMb(pid: number): number {
  if (process.platform !== 'linux') return NaN;
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  return Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
}

/** Runs an entry point as `npm start` does. It must log its port. */
export async function spawnServer(
  databaseUrl: string,
  entry: URL = PRODUCTION_ENTRY,
  variables: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...NODE_FLAGS, fileURLToPath(entry)], {
    env: {
      ...TEST_SETTINGS,
      DATABASE_URL: databaseUrl,
      TMPDIR: process.env.TMPDIR,
      ...variables,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  child.once('exit', () => process.off('exit', kill));

  const port = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findPort(output) {
      const [, logged] = /"port":(\d+)/.exec(output) ?? [];
      if (!logged) return;
      child.stdout.off('data', findPort);
      resolve(logged);
    });
    child.once('exit', () => reject(new Error('The server did not start')));
  });
  const pid = Number(child.pid);

  return {
    api: new Client(`http://127.0.0.1:${port}`),
    pid,
    peakMemoryMb: () => peakMemoryMb(pid),
    closeLog: () => child.stdout.destroy(),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exit;
      return code;
    },
  };
}
