import type { DeviceServices } from '@app/services';
import { createEmitter, type Emitter } from '@app/services/subscription';
import type { AppStateStatus } from '@app/services/system';

import { type AppProcess, createAppProcess } from './appProcess';
import { createDisk, type DiskEntry } from './disk';
import { createFileDialogs, type DialogUser } from './fileDialogs';
import { createFiles } from './files';
import { createLinks, type Links } from './links';
import { createMicrophone } from './microphone';
import { createNetwork, type Server } from './network';
import { createNfcReader, type NfcReader, type SystemSheet } from './nfc';
import type { Print } from './output';
import { createRecorder, type Recorder, type SoundInput } from './recorder';
import { createSpeech, type Synthesizer } from './speech';
import { createSecrets, createStorage } from './storage';
import type { Switchboard } from './switches';
import type { Table } from './table';
import { createZip } from './zip';

/** The parts in which a test's phone and the preview's differ. */
export type Hardware = {
  switches: Switchboard;
  print: Print;
  tables: {
    storage: Table<string>;
    cache: Table<string>;
    secrets: Table<string>;
    disk: Table<DiskEntry>;
  };
  dialogUser: DialogUser;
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
  const { own } = appProcess;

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

  // Owning the table stops a file operation halfway when the app is killed.
  const disk = createDisk(own(tables.disk), switches);
  const dialogs = createFileDialogs(disk, hardware.dialogUser, print);
  const reader = createNfcReader(switches, sheet, print);
  const links = createLinks(print);
  const recorder = createRecorder(hardware.soundInput, disk, switches);
  const speech = createSpeech(hardware.synthesizer, switches, print);

  const services: DeviceServices = {
    build: hardware.build,
    alerts: own(hardware.alerts),
    cache: own(createStorage(tables.cache, switches)),
    crashReports: own(hardware.crashReports),
    cueSounds: own(hardware.cueSounds),
    documents: own(dialogs.documents),
    entitlements: own(hardware.entitlements),
    files: own(createFiles(disk, switches)),
    haptics: own(hardware.haptics),
    keepAwake: own(hardware.keepAwake),
    lifecycle: own({ onChange: appState.subscribe }),
    links: own(links.service),
    locale: hardware.locale,
    logger: hardware.logger,
    microphone: own(createMicrophone(switches, print)),
    network: own(createNetwork(hardware.server, switches)),
    nfc: own(reader.service),
    player: own(hardware.player),
    recorder: own(recorder.service),
    screenReader: own(hardware.screenReader),
    secrets: own(createSecrets(tables.secrets)),
    shareSheet: own(dialogs.shareSheet),
    speech: own(speech),
    storage: own(createStorage(tables.storage, switches)),
    zip: own(createZip(disk, switches)),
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
