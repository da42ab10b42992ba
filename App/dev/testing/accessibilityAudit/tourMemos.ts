import path from 'node:path';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';
import { type Memo, NO_CONTENT } from '@tapeko/data/memos/memo';

/** The audio of every recording in a tour. */
export const RECORDING_PATH = path.join(
  __dirname,
  '../../samples/lentil-soup.m4a',
);

/** One memo of each kind, with titles as long and as hard to wrap as they get. */
export const MEMOS = {
  plain: sampleMemo(1, { title: 'Blood pressure pills', label: 'Bathroom' }),
  locked: sampleMemo(2, {
    title: 'Hydrochlorothiazidfilmtabletten, morgens eine halbe Tablette',
    label: 'Badezimmerspiegelschrank, oberstes Fach',
    locked: true,
    useBy: '2020-09-30',
  }),
  typed: sampleMemo(3, {
    ...NO_CONTENT,
    title: '冷凍のレンズ豆スープ、二人分',
    label: 'Freezer',
    text: 'Lentil soup, two portions.\nThaw overnight and heat gently.',
  }),
  greek: sampleMemo(4, { title: 'Ασφαλιστήριο συμβόλαιο κατοικίας' }),
};

/** What a phone has stored once it has these memos and is past the introduction. */
export function storageWith(memos: Memo[]): Record<string, string> {
  return {
    'persist:settings': JSON.stringify({ onboardingDone: 'true' }),
    ...Object.fromEntries(
      memos.map(memo => [`memo/${memo.id}`, JSON.stringify(memo)]),
    ),
  };
}
