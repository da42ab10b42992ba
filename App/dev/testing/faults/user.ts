import type { MemoContent } from '@tapeko/data/memos/memo';

import startHeadless from '@dev/headless/startHeadless';
import {
  createTestPhone,
  type TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import type { SimulatedTag } from '@dev/standIns/tags';
import type { AppThunk } from '@app/redux/store';
import { audioFile, audioFolder } from '@app/features/memos/audioFiles';
import { selectLibraryStatus } from '@app/features/memos/slice';
import { scanTag } from '@app/features/scan/scanTag';

import { createFaultInjector, type Fault } from './injectFault';

export type User = Awaited<ReturnType<typeof createUser>>;

export const MISSING_FILE = 'a missing file';

const SOUND = /^(Played|Spoke \[.+?\]): /;

/** The stand-ins use no timers, so one turn of the event loop finishes all work. */
function settle() {
  return jest.advanceTimersByTimeAsync(1);
}

/** Someone with a phone, who opens the app again whenever it has been killed. */
export async function createUser(options: TestPhoneOptions) {
  const phone = createTestPhone(options);
  const injector = createFaultInjector(kill);
  let app;
  let shown;
  let isKilled = false;

  function kill() {
    app.stop();
    phone.close();
    isKilled = true;
  }

  async function open() {
    isKilled = false;
    app = startHeadless(
      injector.wrap(phone.services),
      (_name, params) => (shown = params),
    );
    await settle();
    // A fault can strike the launch too.
    if (!isKilled && selectLibraryStatus(app.store.getState()) === 'failed')
      kill();
    if (isKilled) await open();
  }

  /** Resolves whether the app reported success. Holds the tag whenever asked. */
  async function attempt(
    thunk: AppThunk<Promise<unknown>>,
    tag?: SimulatedTag,
  ) {
    let succeeded = false;
    let failure;
    app.store.dispatch(thunk).then(
      result => (succeeded = result !== false),
      error => (failure = error),
    );
    await settle();
    while (tag && phone.isWaitingForTag()) {
      phone.hold(tag);
      await settle();
    }
    if (failure instanceof TypeError) throw failure;
    if (isKilled) await open();
    return succeeded;
  }

  function wordsIn(audioPath: string) {
    return phone.services.files.readText(
      audioFile(phone.services.files, audioPath),
    );
  }

  await open();
  return {
    phone,
    attempt,
    state: () => app.store.getState(),
    dispatch: action => app.store.dispatch(action),
    wordsOf: async ({ audioPath, text }: MemoContent) =>
      audioPath ? wordsIn(audioPath).catch(() => MISSING_FILE) : text,
    async hasFileWith(words: string) {
      const names = await phone.services.files.list(
        audioFolder(phone.services.files),
      );
      return (await Promise.all(names.map(wordsIn))).includes(words);
    },
    /** Resolves how many fallible calls the action made. */
    async injectFault(fault: Fault | null, action: () => Promise<void>) {
      injector.arm(fault);
      await action();
      const steps = injector.stepsTaken();
      injector.arm(null);
      return steps;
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
    /** Resolves what the tag played, and what its screen was opened with. */
    async scan(tag: SimulatedTag) {
      phone.output.length = 0;
      shown = null;
      await attempt(scanTag(), tag);
      const played = phone.output.find(line => SOUND.test(line));
      return { ...shown, played: played?.replace(SOUND, '') };
    },
  };
}
