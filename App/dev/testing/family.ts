import { v4 as uuid } from 'uuid';

import { parseInvitationUrl } from '@tapeko/data/family/invitationLink';
import { withVersion } from '@tapeko/data/memos/changes';
import type { Memo } from '@tapeko/data/memos/memo';

import startHeadless from '@dev/headless/startHeadless';
import { createTestPhone, TEST_ORIGIN } from '@dev/standIns/createTestPhone';
import {
  createTestServer,
  type TestServer,
} from '@dev/standIns/server/createTestServer';
import type { SimulatedTag } from '@dev/standIns/tags';
import { makeBackup } from '@app/features/backup/makeBackup';
import restoreBackup from '@app/features/backup/restoreBackup';
import {
  createInvitationUrl,
  createPhoneIdentity,
  enterFamily,
} from '@app/features/family/membership';
import { audioFile, audioFolder } from '@app/features/memos/audioFiles';
import { updateMemo } from '@app/features/memos/library';
import { writeMemos } from '@app/features/memos/memoStorage';
import { selectMemo } from '@app/features/memos/slice';
import { scanTag } from '@app/features/scan/scanTag';

import { wait } from './driveApp';
import { PILLS, SOUP } from './memos';

export const NEXT_CHECK_MS = 30_000;
export const CHANGED = 'Changed today by Dad.';

export type Relative = Awaited<ReturnType<typeof createRelative>>;

/** Another phone, whose app runs without screens. Each recording says its memo's title. */
export async function createRelative(
  name: string,
  server: TestServer,
  memos: Memo[] = [],
) {
  const phone = createTestPhone({ server });
  const { files, storage } = phone.services;
  await files.makeFolder(audioFolder(files));
  for (const { audioPath, title } of memos) {
    if (audioPath) await files.writeText(audioFile(files, audioPath), title);
  }
  await writeMemos(storage, memos);
  let app = startHeadless(phone.services);
  await wait();

  /** Dispatches a thunk, and lets the sync that follows finish. */
  async function run(thunk) {
    await app.store.dispatch(thunk);
    await wait();
  }

  return {
    phone,
    run,
    store: () => app.store,
    state: () => app.store.getState(),
    memo: (id: string) => selectMemo(app.store.getState(), id),
    startFamily: () => run(enterFamily(createPhoneIdentity(), name)),
    invite: () => createInvitationUrl(app.services),
    join: (url: string) =>
      run(
        enterFamily(
          createPhoneIdentity(),
          name,
          parseInvitationUrl(url, TEST_ORIGIN),
        ),
      ),
    async replace(memoId: string, words: string) {
      const audioPath = `${uuid()}.m4a`;
      await phone.services.files.writeText(audioFile(files, audioPath), words);
      await run(
        updateMemo(memoId, (memo, now) =>
          withVersion(memo, { ...memo, audioPath }, now),
        ),
      );
    },
    /** Resolves the words that the scan spoke and played. */
    async scan(tag: SimulatedTag) {
      const start = phone.output.length;
      void app.store.dispatch(scanTag());
      phone.hold(tag);
      await wait();
      while (phone.isSpeaking()) {
        phone.finishSpeaking();
        await wait();
      }
      phone.finishPlaying();
      return phone.output
        .slice(start)
        .filter(line => /^(Played|Spoke)/.test(line))
        .map(line => line.replace(/^.+?: /, ''));
    },
    async restart() {
      app.stop();
      phone.close();
      app = startHeadless(phone.services);
      await wait();
    },
  };
}

/** Mum has the pills and Dad the soup, and both phones are up to date. */
export async function createCouple() {
  const server = createTestServer();
  const mum = await createRelative('Mum', server, [PILLS]);
  const dad = await createRelative('Dad', server, [SOUP]);
  await mum.startFamily();
  await dad.join(await mum.invite());
  await wait(NEXT_CHECK_MS);
  return { server, mum, dad };
}

/** Moves the clock without running timers, as while the app is in the background. */
export function sleep(ms: number) {
  jest.setSystemTime(Date.now() + ms);
}

export async function setOffline(relative: Relative, offline: boolean) {
  relative.phone.set({ offline });
  await wait();
}

export async function restoreBackupOf(from: Relative, to: Relative) {
  await from.run(makeBackup(() => {}));
  to.phone.pickNext(from.phone.savedFiles.at(-1));
  await to.run(restoreBackup(() => {}));
}
