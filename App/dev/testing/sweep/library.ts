import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import {
  AUDIO_FOLDER,
  INDEX_FILE,
  SCHEMA_VERSION,
} from '@tapeko/data/backup/backupFile';
import { type Memo, NO_CONTENT } from '@tapeko/data/memos/memo';
import { tokenLink } from '@tapeko/data/memos/memoLinks';

import { zipFile } from '@dev/standIns/fileDialogs';

export const RECORDING = path.join(__dirname, '../../samples/lentil-soup.m4a');

const LONG_LABEL = 'Badezimmerspiegelschrank, oberstes Fach';

const guid = (number: number) => `00000000-0000-4000-8000-00000000000${number}`;

/** The token on a tag that `MEMOS.plain` has moved away from. */
export const FORMER_TOKEN = guid(8);

/** One memo of each kind, with titles as long and as hard to wrap as they get. */
export const MEMOS = {
  plain: {
    title: 'Blood pressure pills',
    label: 'Bathroom',
    retiredLinks: [tokenLink(FORMER_TOKEN)],
  },
  locked: {
    title: 'Hydrochlorothiazidfilmtabletten, morgens eine halbe Tablette',
    label: LONG_LABEL,
    locked: true,
    useBy: '2020-09-30',
  },
  typed: {
    ...NO_CONTENT,
    title: '冷凍のレンズ豆スープ、二人分',
    label: 'Freezer',
    text: 'Lentil soup, two portions.\nThaw overnight and heat gently.',
  },
  greek: { title: 'Ασφαλιστήριο συμβόλαιο κατοικίας' },
} satisfies Record<string, Partial<Memo>>;

/** The token on the tag of `MEMOS.plain`. */
export const PLAIN_TOKEN = guid(0);
export const STRANGERS_TOKEN = guid(9);

/** Where the phone keeps what it has restored. */
export const PLAIN_KEY = `memo/${guid(0)}`;
export const LOCKED_KEY = `memo/${guid(1)}`;
export const PLAIN_AUDIO = `${guid(0)}.m4a`;

/** Enough for Home to ask for a backup. */
export const MANY_MEMOS = Array.from({ length: 10 }, (_, index) => ({
  title: `Jam jar ${index + 1}`,
}));

export function backupOfMemos(chosen: Partial<Memo>[] = Object.values(MEMOS)) {
  const memos = chosen.map((fields, index) => ({
    id: guid(index),
    tagToken: guid(index),
    tagUid: null,
    audioPath: `${guid(index)}.m4a`,
    durationMs: 10_000,
    createdAt: '2020-09-01T10:00:00.000Z',
    updatedAt: `2020-09-${29 - index}T10:00:00.000Z`,
    ...fields,
  }));
  const recordings = memos
    .filter(memo => memo.audioPath)
    .map(memo => [memo.audioPath, new Uint8Array(readFileSync(RECORDING))]);
  const index = JSON.stringify({ schemaVersion: SCHEMA_VERSION, memos });

  return zipFile(
    zipSync({
      [INDEX_FILE]: new Uint8Array(strToU8(index)),
      [AUDIO_FOLDER]: Object.fromEntries(recordings),
    }),
  );
}
