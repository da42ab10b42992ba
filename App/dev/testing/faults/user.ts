import type { FamilyRecord } from '@tapeko/data/api/family';
import type { MemoContent } from '@tapeko/data/memos/memo';

import startHeadless from '@dev/headless/startHeadless';
import {
  createTestPhone,
  type TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import type { SimulatedTag } from '@dev/standIns/tags';
import { audioFile } from '@app/features/memos/audioFiles';
import { selectLibraryStatus, selectMemo } from '@app/features/memos/slice';
import { scanTag } from '@app/features/scan/scanTag';

import { clockOffset } from './clocks';
import { createFaultInjector } from './injectFault';

export type User = Awaited<ReturnType<typeof createUser>>;

type Options = TestPhoneOptions & { clockOffsetMs?: number };

export const MISSING_FILE = 'a missing file';

/** Matches a memo's words in the phone's output, and no warning. */
const TAKE_HEARD = /^(?:Played|Spoke \[.+?\]): (.+, take \d+)$/;

/** What ends a memo when the family's check, which runs behind it, finds it gone. */
const STOPPED = /This memo has been (deleted|moved)/;

/** The stand-ins use no timers, so one turn of the event loop finishes all work. */
export function wait(ms = 1) {
  return jest.advanceTimersByTimeAsync(ms);
}

/** Someone with a phone, who opens the app again whenever it has been killed. */
export async function createUser(
  name: string,
  { clockOffsetMs = 0, ...phoneOptions }: Options,
) {
  const phone = createTestPhone(phoneOptions);
  const { wrap, injectFault } = createFaultInjector(kill);
  const recordsReceived: FamilyRecord[] = [];
  let app;
  let screenParams;
  let isKilled = false;

  function kill() {
    app.stop();
    phone.close();
    recordsReceived.length = 0;
    isKilled = true;
  }

  async function open() {
    const services = wrap(phone.services);
    const { send } = services.network;
    services.network.send = async request => {
      const response = await send(request);
      if (request.url.includes('/family/changes') && response.status === 200)
        recordsReceived.push(...JSON.parse(response.body).records);
      return response;
    };

    isKilled = false;
    app = clockOffset.run(clockOffsetMs, () =>
      startHeadless(services, (_screen, params) => (screenParams = params)),
    );
    await wait();
    // A fault can strike the launch too.
    if (!isKilled && selectLibraryStatus(app.store.getState()) === 'failed')
      kill();
    if (isKilled) await open();
  }

  function dispatch(action) {
    return clockOffset.run(clockOffsetMs, () => app.store.dispatch(action));
  }

  /** Resolves whether the app reported success. Holds the tag whenever asked, twice at most. */
  async function run(thunk, tag?: SimulatedTag) {
    let succeeded = false;
    dispatch(thunk).then(
      result => (succeeded = result !== false && result !== null),
      error => phone.services.logger('user').error('An action failed', error),
    );
    await wait();
    for (let holds = 0; holds < 2 && tag && phone.isWaitingForTag(); holds++) {
      phone.hold(tag);
      await wait();
    }
    if (phone.isWaitingForTag()) {
      phone.failScan('readFailed');
      await wait();
    }
    if (isKilled) await open();
    return succeeded;
  }

  await open();
  return {
    name,
    phone,
    /** The family's records that have reached the app since it was opened. */
    recordsReceived,
    dispatch,
    injectFault,
    run,
    state: () => app.store.getState(),

    async wordsOf({ audioPath, text }: MemoContent) {
      if (!audioPath) return text;
      const { files } = phone.services;
      const path = audioFile(files, audioPath);
      return (await files.exists(path)) ? files.readText(path) : MISSING_FILE;
    },

    /** Lets the app's background work run, which a fault can strike too. */
    async idle(ms = 1) {
      await wait(ms);
      if (isKilled) await open();
    },

    async restart() {
      kill();
      await open();
    },

    async reinstall() {
      kill();
      await phone.reinstall();
      await open();
    },

    /** Resolves the parameters of the screen that opened, and the version that played. */
    async scan(tag: SimulatedTag) {
      phone.output.length = 0;
      screenParams = {};
      await run(scanTag(), tag);
      while (phone.isSpeaking()) {
        phone.finishSpeaking();
        await wait();
      }
      phone.finishPlaying();

      const words = phone.output
        .flatMap(line => TAKE_HEARD.exec(line)?.[1] ?? [])
        .join(' and then ');
      const memo = selectMemo(app.store.getState(), screenParams.memoId);
      const version = { words, title: memo?.title, useBy: memo?.useBy };
      return {
        ...screenParams,
        played: words ? version : null,
        wasStopped: STOPPED.test(phone.output.at(-1)),
      };
    },
  };
}
