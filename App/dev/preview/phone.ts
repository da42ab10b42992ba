import { millisecondsInDay } from 'date-fns/constants';

import consoleLogger from '@dev/consoleLogger';
import { createDisk, type DiskEntry } from '@dev/standIns/disk';
import { createFakeEntitlements } from '@dev/standIns/entitlements';
import { createSimulatedPhone } from '@dev/standIns/simulatedPhone';
import type { SimulatedTag } from '@dev/standIns/tags';
import sendRequest from '@app/modules/sendRequest';

import { version } from '../../package.json';
import { cueSounds } from './browser/cueSounds';
import { createIndexedTable } from './browser/indexedTable';
import { createPlayer } from './browser/player';
import { soundInput } from './browser/soundInput';
import { synthesizer } from './browser/synthesizer';
import { alerts, locale, screenReader, systemSheet } from './browser/system';
import { systemDialogs } from './browser/systemDialogs';
import {
  display,
  PHONE_ID,
  previewSwitches,
  print,
  SERVER_URL,
  switches,
} from './state';

const tables = {
  storage: createIndexedTable<string>(`phone-${PHONE_ID}/storage`),
  cache: createIndexedTable<string>(`phone-${PHONE_ID}/cache`),
  secrets: createIndexedTable<string>(`phone-${PHONE_ID}/secrets`),
  disk: createIndexedTable<DiskEntry>(`phone-${PHONE_ID}/disk`),
};

export const disk = createDisk(tables.disk, switches);

export const phone = createSimulatedPhone({
  switches,
  print,
  tables,
  alerts,
  build: { linkOrigin: SERVER_URL, serverUrl: SERVER_URL, version },
  crashReports: { setEnabled() {}, report: console.error },
  cueSounds,
  systemDialogs,
  entitlements: createFakeEntitlements(switches, print),
  haptics: { trigger() {} },
  keepAwake: { set() {} },
  locale,
  logger: consoleLogger,
  player: createPlayer(disk),
  screenReader,
  server(request) {
    const { noTimeouts } = previewSwitches.get();
    return sendRequest(
      noTimeouts ? { ...request, timeoutMs: millisecondsInDay } : request,
    );
  },
  soundInput,
  synthesizer,
  systemSheet,
});

document.addEventListener('visibilitychange', () =>
  phone.setAppState(document.hidden ? 'background' : 'active'),
);

export function openApp(): void {
  const { isAppOpen, launchCount } = display.get();
  if (!isAppOpen)
    display.set({ isAppOpen: true, launchCount: launchCount + 1 });
}

export function closeApp(): void {
  phone.close();
  display.set({ isAppOpen: false, alerts: [] });
}

export async function reinstallApp(): Promise<void> {
  closeApp();
  await phone.reinstall();
  openApp();
}

export function holdTag(tag: SimulatedTag): void {
  if (phone.hold(tag)) openApp();
  else if (switches.get().nfc !== 'on')
    print(`Tag ignored: NFC is ${switches.get().nfc}`);
  else print('Tag ignored: outside a scan, an iPhone notices only links');
}

export function openLink(url: string): void {
  phone.openLink(url);
  openApp();
}
