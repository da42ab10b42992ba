import fc from 'fast-check';

import {
  asDeleted,
  asErased,
  withContent,
  withDetails,
  withNextTag,
  withShareEnded,
} from '../lib/memos/changes';
import { type Memo, NO_CONTENT } from '../lib/memos/memo';
import { numberedId, sampleMemo } from './sampleMemo';

/** `id` is a UUID that no other step has. */
type Step = (memo: Memo, id: string, now: Date) => Memo;

const STEPS = {
  rename: (memo, id, now) => withDetails(memo, { title: id }, now),
  record: (memo, id, now) =>
    withContent(memo, { ...NO_CONTENT, audioPath: `${id}.m4a` }, now),
  type: (memo, id, now) => withContent(memo, { ...NO_CONTENT, text: id }, now),
  beginMove: (memo, id) => ({
    ...memo,
    nextTag: { tagToken: id, tagUid: id, reason: 'move' },
  }),
  beginRenewal: (memo, id) => ({
    ...memo,
    nextTag: { tagToken: id, tagUid: memo.tagUid, reason: 'renew' },
  }),
  finishWrite: (memo, _id, now) => withNextTag(memo, now),
  lock: memo => ({ ...memo, locked: true }),
  beginUpload: (memo, id) =>
    memo.audioPath && !memo.shareKey
      ? { ...memo, shareKey: id, shareState: 'uploading' }
      : memo,
  // The server gives one share for one key.
  finishUpload: memo =>
    memo.shareKey
      ? { ...memo, shareId: memo.shareKey, shareState: 'shared' }
      : memo,
  writeShareLink: memo =>
    memo.shareId ? { ...memo, tagShareId: memo.shareId } : memo,
  stopSharing: withShareEnded,
  finishRevoking: memo => ({ ...memo, keysToRevoke: [] }),
} satisfies Record<string, Step>;

const ENDINGS = {
  keep: memo => memo,
  delete: (memo, _id, now) => asDeleted(memo, now),
  erase: (memo, _id, now) => asErased(asDeleted(memo, now)),
} satisfies Record<string, Step>;

type Event = { step: keyof typeof STEPS | keyof typeof ENDINGS; at: Date };

/** In any order, as a phone's clock can be wrong. */
const times = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2027-03-01'),
  noInvalidDate: true,
});

function eventOf(steps: Record<string, Step>): fc.Arbitrary<Event> {
  const names = Object.keys(steps) as Event['step'][];
  return fc.record({ step: fc.constantFrom(...names), at: times });
}

function after(events: Event[], start: Memo, idGroup: number): Memo {
  const steps: Record<Event['step'], Step> = { ...STEPS, ...ENDINGS };
  return events.reduce(
    (memo, { step, at }, index) =>
      steps[step](memo, numberedId(idGroup, index), at),
    start,
  );
}

const commonPast = fc.array(eventOf(STEPS), { maxLength: 25, size: 'max' });
const ownPast = fc
  .tuple(commonPast, eventOf(ENDINGS))
  .map(([events, ending]) => [...events, ending]);

/** One memo as two phones hold it, after each has changed it in its own way. */
export const twoCopiesOfAMemo = fc
  .tuple(commonPast, ownPast, ownPast)
  .map(([common, one, other]): [Memo, Memo] => {
    const original = after(common, sampleMemo(), 10);
    return [after(one, original, 11), after(other, original, 12)];
  });
