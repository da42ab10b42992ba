import { readContent } from '@tapeko/data/tags/content';

import type { DeviceServices } from '@app/services';
import type { NfcErrorCode } from '@app/services/nfc';
import type { AppStateStatus } from '@app/services/system';

import { createHeldTag } from './heldTag';
import { type Hardware, prepareLaunch } from './launch';
import { watchSwitch } from './switches';
import { readTag, type SimulatedTag } from './tags';

/** A tag that is held before the app calls `nfc.start()` is the one that launched it. */
export type SimulatedPhone = {
  /** For the current run of the app. `close` replaces them. */
  readonly services: DeviceServices;
  /** Returns whether the tag, or its link, reached the app. */
  hold(tag: SimulatedTag): boolean;
  /** As when the user taps a link in another app. */
  openLink(url: string): void;
  isWaitingForTag(): boolean;
  /** Ends the wait for a tag, as lost contact or the iPhone's Cancel does. */
  failScan(failure: NfcErrorCode): void;
  interruptRecording(): void;
  setAppState(appState: AppStateStatus): void;
  /** Kills the app. Its storage and files stay. */
  close(): void;
  /** Kills the app and erases all that it stored. */
  reinstall(): Promise<void>;
};

/** What the tests' phone and the preview's have in common. */
export function createSimulatedPhone(hardware: Hardware): SimulatedPhone {
  const { switches, tables } = hardware;
  let launch = prepareLaunch(hardware);

  const onNfcChange = watchSwitch(switches, 'nfc');
  onNfcChange(nfc => {
    if (nfc !== 'on') launch.reader.fail(nfc);
  });

  function close(): void {
    launch.kill();
    launch = prepareLaunch(hardware);
  }

  return {
    get services() {
      return launch.services;
    },
    hold(tag) {
      const { appProcess, reader, links } = launch;
      if (switches.get().nfc !== 'on') return false;

      const held = createHeldTag(tag, switches);
      if (reader.isWaiting()) {
        reader.answer(appProcess.untilKilled(held));
        return true;
      }

      const [url] = readContent(held.records).uris;
      if (switches.get().reading === 'systemSheet') {
        if (url) links.deliver(url);
        return Boolean(url);
      }
      // Android reports a link that launches the app both as a link and as a tag.
      if (url && !reader.isStarted()) links.deliver(url);
      reader.discover(readTag(tag));
      return true;
    },
    openLink: url => launch.links.deliver(url),
    isWaitingForTag: () => launch.reader.isWaiting(),
    failScan: failure => launch.reader.fail(failure),
    interruptRecording: () => launch.recorder.interrupt(),
    setAppState: appState => launch.appState.emit(appState),
    close,
    async reinstall() {
      close();
      await Promise.all(Object.values(tables).map(table => table.clear()));
    },
  };
}
