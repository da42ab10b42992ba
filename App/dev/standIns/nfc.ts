import type { Tag } from '@tapeko/data/tags/tag';

import { AppError } from '@app/errors';
import {
  type HeldTag,
  type NfcErrorCode,
  type NfcService,
} from '@app/services/nfc';
import { createEmitter } from '@app/services/subscription';

import type { Print } from './output';
import { type Switches, watchSwitch } from './switches';

const WAIT_MS = 60_000;

/** The iPhone's own scan sheet. */
export type SystemSheet = {
  show(prompt: string): void;
  hide(error?: string): void;
};

export type NfcReader = {
  service: NfcService;
  /** False until the app has started the reader. */
  isStarted(): boolean;
  isWaiting(): boolean;
  /** Hands the tag to the waiting `runSession`. */
  answer(held: HeldTag): void;
  /** Rejects the waiting `runSession`, if there is one. */
  fail(failure: NfcErrorCode): void;
  /** Delivers a tag that nobody asked for, as Android does. */
  discover(tag: Tag): void;
};

type Request = { resolve(held: HeldTag): void; reject(error: AppError): void };

export function createNfcReader(
  switches: Switches,
  sheet: SystemSheet,
  print: Print,
): NfcReader {
  const discovered = createEmitter<Tag>();
  let started = false;
  let launchTag: Tag | null = null;
  let waiting: Request | null = null;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function takeRequest(): Request | null {
    const request = waiting;
    waiting = null;
    clearTimeout(deadline);
    return request;
  }

  function fail(failure: NfcErrorCode): void {
    takeRequest()?.reject(new AppError(failure));
  }

  function waitForTag(): Promise<HeldTag> {
    return new Promise((resolve, reject) => {
      waiting = { resolve, reject };
      deadline = setTimeout(() => fail('timeout'), WAIT_MS);
    });
  }

  function hideSheet(error?: string): void {
    // A newer request has taken the sheet over.
    if (!waiting) sheet.hide(error);
  }

  const service: NfcService = {
    get reading() {
      return switches.get().reading;
    },
    getAvailability: async () => switches.get().nfc,
    onAvailabilityChange: watchSwitch(switches, 'nfc'),
    openSettings: async () => print('Opened: NFC settings'),
    async start() {
      started = true;
    },
    async takeLaunchTag() {
      const tag = launchTag;
      launchTag = null;
      return tag;
    },
    onTag: discovered.subscribe,
    async runSession(texts, work) {
      fail('cancelled');
      const { nfc, reading } = switches.get();
      if (nfc !== 'on') throw new AppError(nfc);
      if (reading === 'always') return work(await waitForTag());

      sheet.show(texts.prompt);
      const held = await waitForTag().catch(error => {
        hideSheet();
        throw error;
      });
      try {
        const result = await work(held);
        hideSheet();
        return result;
      } catch (error) {
        hideSheet(texts.describeError(error));
        throw error;
      }
    },
    cancel: () => fail('cancelled'),
  };

  return {
    service,
    isStarted: () => started,
    isWaiting: () => waiting !== null,
    answer: held => takeRequest()?.resolve(held),
    fail,
    discover(tag) {
      if (started) discovered.emit(tag);
      else launchTag = tag;
    },
  };
}
