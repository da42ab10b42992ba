import { addDays, format, subDays } from 'date-fns';

import { numberedId } from '@tapeko/data/dev/sampleMemo';
import { linkUrl } from '@tapeko/data/links';
import { type Memo, memoSchema, NO_CONTENT } from '@tapeko/data/memos/memo';

import { linkTag } from '@dev/standIns/tags';
import { audioFile, audioFolder } from '@app/features/memos/audioFiles';
import { readMemos, writeMemos } from '@app/features/memos/memoStorage';

import { measureMs } from './browser/m4a';
import { HOUSEHOLD } from './household';
import { closeApp, disk, openApp, phone } from './phone';
import { type PanelTag, savedTags } from './savedTags';
import { PHONE_ID, print, SERVER_URL } from './state';

const RECORDING_URLS = import.meta.glob<string>('../samples/*.m4a', {
  eager: true,
  import: 'default',
});

async function copyRecording(
  name: string,
): Promise<Pick<Memo, 'audioPath' | 'durationMs'>> {
  const url = RECORDING_URLS[`../samples/${name}.m4a`];
  if (!url) throw new Error(`There is no sample recording named ${name}`);

  const response = await fetch(url);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const audioPath = `${name}-${PHONE_ID}.m4a`;
  await disk.write(audioFile(phone.services.files, audioPath), bytes);
  return { audioPath, durationMs: await measureMs(bytes) };
}

/** Stores the samples that this phone lacks, makes their tags, and restarts the app. */
export default async function addSampleMemos(): Promise<void> {
  closeApp();
  try {
    const { files, storage } = phone.services;
    const { records: stored } = await readMemos(storage);
    const now = new Date();
    const memos: Memo[] = [];
    const tags: PanelTag[] = [];
    await files.makeFolder(audioFolder(files));

    for (const [index, sample] of HOUSEHOLD.entries()) {
      const { recording, useInDays, ...fields } = sample;
      const id = numberedId(Number(PHONE_ID), index + 1);
      if (stored.some(memo => memo.id === id)) continue;

      const tagToken = crypto.randomUUID();
      const tag = linkTag(linkUrl({ kind: 'memo', id: tagToken }, SERVER_URL));
      const madeAt = subDays(now, 2 * index + 1).toISOString();
      const memo = memoSchema.parse({
        ...(recording ? await copyRecording(recording) : NO_CONTENT),
        ...fields,
        id,
        tagToken,
        tagUid: tag.uid,
        useBy:
          useInDays === undefined
            ? null
            : format(addDays(now, useInDays), 'yyyy-MM-dd'),
        createdAt: madeAt,
        updatedAt: madeAt,
      });
      memos.push(memo);
      tags.push({
        ...tag,
        locked: memo.locked,
        name: memo.title || `${memo.label}, untitled`,
      });
    }

    await writeMemos(storage, memos);
    savedTags.set({ tags: [...savedTags.get().tags, ...tags] });
    print(`Sample memos added: ${memos.length}`);
  } finally {
    openApp();
  }
}
