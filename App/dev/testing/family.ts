import { v4 as uuid } from 'uuid';

import { parseInvitationUrl } from '@tapeko/data/family/invitationLink';
import { withVersion } from '@tapeko/data/memos/changes';
import type { Memo } from '@tapeko/data/memos/memo';

import startHeadless from '@dev/headless/startHeadless';
import { createTestPhone, TEST_ORIGIN } from '@dev/standIns/createTestPhone';
import type { TestServer } from '@dev/standIns/server/createTestServer';
import type { SimulatedTag } from '@dev/standIns/tags';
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
