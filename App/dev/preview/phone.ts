import consoleLogger from '@dev/consoleLogger';
import { createDisk, type DiskEntry } from '@dev/standIns/disk';
import { createFakeEntitlements } from '@dev/standIns/entitlements';
import { createSimulatedPhone } from '@dev/standIns/simulatedPhone';
import type { SimulatedTag } from '@dev/standIns/tags';
import sendRequest from '@app/modules/sendRequest';

import { version } from '../../package.json';
import { cueSounds } from './browser/cueSounds';
import { dialogUser } from './browser/dialogUser';
import { createIndexedTable } from './browser/indexedTable';
import { createPlayer } from './browser/player';
import { soundInput } from './browser/soundInput';
import { synthesizer } from './browser/synthesizer';
import { alerts, locale, screenReader, systemSheet } from './browser/system';
import { display, PHONE_ID, print, SERVER_URL, switches } from './state';

const tables = {
  storage: createIndexedTable<string>(`phone-${PHONE_ID}/storage`),
  cache: createIndexedTable<string>(`phone-${PHONE_ID}/cache`),
  secrets: createIndexedTable<string>(`phone-${PHONE_ID}/secrets`),
  disk: createIndexedTable<DiskEntry>(`phone-${PHONE_ID}/disk`),
};

export const phone = createSimulatedPhone({
  switches,
  print,
  tables,
  alerts,
  build: { linkOrigin: SERVER_URL, serverUrl: SERVER_URL, version },
  crashReports: { setEnabled() {}, report: console.error },
  cueSounds,
  dialogUser,
  entitlements: createFakeEntitlements(switches, print),
  haptics: { trigger() {} },
  keepAwake: { set() {} },
  locale,
  logger: consoleLogger,
  player: createPlayer(createDisk(tables.disk, switches)),
  screenReader,
  server: sendRequest,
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
