import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found = NAMES.flatMap(name =>
    folders.map(folder => path.join(folder, name)),
  ).find(existsSync);
  if (!found) throw new Error(`Put one of these on PATH: ${NAMES.join(', ')}`);
  return found;
}

export const chromiumOptions: LaunchOptions = {
  executablePath: findOnPath(),
  args: [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${path.join(__dirname, 'speech.wav')}`,
    '--autoplay-policy=no-user-gesture-required',
    '--disable-background-networking',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
  ],
};
