import type { DeviceServices } from '@app/services';
import { createEmitter, type Emitter } from '@app/services/subscription';
import type { AppStateStatus } from '@app/services/system';

import { type AppProcess, createAppProcess } from './appProcess';
import { createDisk, type DiskEntry } from './disk';
import { createFileDialogs, type SystemDialogs } from './fileDialogs';
import { createFiles } from './files';
import { createLinks, type Links } from './links';
import { createMicrophone } from './microphone';
import { createNetwork, type Server } from './network';
import { createNfcReader, type NfcReader, type SystemSheet } from './nfc';
import type { Print } from './output';
import { createRecorder, type Recorder, type SoundInput } from './recorder';
import { createSpeech, type Synthesizer } from './speech';
import { createSecrets, createStorage } from './storage';
import type { Switches } from './switches';
import type { Table } from './table';
import { createZip } from './zip';

/** The parts in which a test's phone and the preview's differ. */
export type Hardware = {
  switches: Switches;
  print: Print;
  tables: {
    storage: Table<string>;
    cache: Table<string>;
    secrets: Table<string>;
    disk: Table<DiskEntry>;
  };
  systemDialogs: SystemDialogs;
  server: Server;
  soundInput: SoundInput;
  synthesizer: Synthesizer;
  systemSheet: SystemSheet;
} & Pick<
  DeviceServices,
  | 'alerts'
  | 'build'
  | 'crashReports'
  | 'cueSounds'
  | 'entitlements'
  | 'haptics'
  | 'keepAwake'
  | 'locale'
  | 'logger'
  | 'player'
  | 'screenReader'
>;

export type Launch = {
  services: DeviceServices;
  appProcess: AppProcess;
  reader: NfcReader;
  links: Links;
  recorder: Recorder;
  appState: Emitter<AppStateStatus>;
  kill(): void;
};

/** Builds the services for one run of the app. */
export function prepareLaunch(hardware: Hardware): Launch {
  const { switches, print, tables } = hardware;
  const appProcess = createAppProcess();
  const { untilKilled } = appProcess;

  const appState = createEmitter<AppStateStatus>();
  // An iPhone's app is inactive under the system's scan sheet.
  const sheet: SystemSheet = {
    show(prompt) {
      hardware.systemSheet.show(prompt);
      appState.emit('inactive');
    },
    hide(error) {
      hardware.systemSheet.hide(error);
      appState.emit('active');
    },
  };

  // The table is wrapped too, so that a kill stops a file operation halfway.
  const disk = createDisk(untilKilled(tables.disk), switches);
  const dialogs = createFileDialogs(disk, hardware.systemDialogs, print);
  const reader = createNfcReader(switches, sheet, print);
  const links = createLinks(print);
  const recorder = createRecorder(hardware.soundInput, disk, switches);
  const speech = createSpeech(hardware.synthesizer, switches, print);

  const services: DeviceServices = {
    build: hardware.build,
    alerts: untilKilled(hardware.alerts),
    cache: untilKilled(createStorage(tables.cache, switches)),
    crashReports: untilKilled(hardware.crashReports),
    cueSounds: untilKilled(hardware.cueSounds),
    documents: untilKilled(dialogs.documents),
    entitlements: untilKilled(hardware.entitlements),
    files: untilKilled(createFiles(disk, switches)),
    haptics: untilKilled(hardware.haptics),
    keepAwake: untilKilled(hardware.keepAwake),
    lifecycle: untilKilled({ onChange: appState.subscribe }),
    links: untilKilled(links.service),
    locale: hardware.locale,
    logger: hardware.logger,
    microphone: untilKilled(createMicrophone(switches, print)),
    network: untilKilled(createNetwork(hardware.server, switches)),
    nfc: untilKilled(reader.service),
    player: untilKilled(hardware.player),
    recorder: untilKilled(recorder.service),
    screenReader: untilKilled(hardware.screenReader),
    secrets: untilKilled(createSecrets(tables.secrets)),
    shareSheet: untilKilled(dialogs.shareSheet),
    speech: untilKilled(speech),
    storage: untilKilled(createStorage(tables.storage, switches)),
    zip: untilKilled(createZip(disk, switches)),
  };

  function kill(): void {
    appProcess.kill();
    reader.fail('cancelled');
    recorder.interrupt();
    speech.stop();
    hardware.player.stop();
    hardware.keepAwake.set(false);
    hardware.crashReports.setEnabled(false);
  }

  return { services, appProcess, reader, links, recorder, appState, kill };
}
