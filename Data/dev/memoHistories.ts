import fc from 'fast-check';

import {
  asDeleted,
  asErased,
  asUndeleted,
  withDetails,
  withNextTag,
  withoutTag,
  withShareEnded,
  withVersion,
} from '../lib/memos/changes';
import { type Memo, NO_CONTENT } from '../lib/memos/memo';
import { withShareCreated } from '../lib/memos/shareJobs';
import { numberedId, sampleMemo } from './sampleMemo';

/** `id` is a UUID that no other step has. */
type Step = (memo: Memo, id: string, now: Date) => Memo;

const STEPS = {
  relabel: (memo, id, now) => withDetails(memo, { label: id }, now),
  setDate: (memo, _id, now) =>
    withDetails(memo, { useBy: now.toISOString().slice(0, 10) }, now),
  undo: (memo, _id, now) =>
    memo.previous ? withVersion(memo, memo.previous, now) : memo,
  deleteAndUndo: (memo, _id, now) => asUndeleted(asDeleted(memo, now), now),
  rename: (memo, id, now) => withDetails(memo, { title: id }, now),
  record: (memo, id, now) =>
    withVersion(memo, { ...memo, ...NO_CONTENT, audioPath: `${id}.m4a` }, now),
  type: (memo, id, now) =>
    withVersion(memo, { ...memo, ...NO_CONTENT, text: id }, now),
  beginMove: (memo, id) => ({
    ...memo,
    nextTag: { tagToken: id, tagUid: id, reason: 'move' },
  }),
  loseTag: withoutTag,
  finishWrite: (memo, _id, now) => withNextTag(memo, now),
  lock: memo => ({ ...memo, locked: true }),
  beginUpload: (memo, id) =>
    memo.audioPath && !memo.shareKey
      ? { ...memo, shareKey: id, shareState: 'uploading' }
      : memo,
  // The server gives one share for one key.
  finishUpload: memo =>
    memo.shareKey && !memo.shareId
      ? withShareCreated(memo, memo, {
          shareId: memo.shareKey,
          url: memo.shareKey,
        })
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

/** In any order, as a phone's clock can be wrong, and few enough for ties. */
const times = fc
  .integer({ min: 1, max: 12 })
  .map(day => new Date(Date.UTC(2027, 0, day)));

function eventOf(steps: Record<string, Step>): fc.Arbitrary<Event> {
  const names = Object.keys(steps) as Event['step'][];
  return fc.record({ step: fc.constantFrom(...names), at: times });
}

function applyEvents(events: Event[], start: Memo, idGroup: number): Memo {
  const steps: Record<Event['step'], Step> = { ...STEPS, ...ENDINGS };
  return events.reduce(
    (memo, { step, at }, index) =>
      steps[step](memo, numberedId(idGroup, index), at),
    start,
  );
}

const commonPast = fc.array(eventOf(STEPS), { maxLength: 15, size: 'max' });
const ownPast = fc
  .tuple(commonPast, eventOf(ENDINGS))
  .map(([events, ending]) => [...events, ending]);

/** One memo as three phones hold it, after each has changed it in its own way. */
export const threeCopiesOfAMemo = fc
  .tuple(commonPast, ownPast, ownPast, ownPast)
  .map(([common, ...pasts]) => {
    const original = applyEvents(common, sampleMemo(), 10);
    return pasts.map((past, index) => applyEvents(past, original, 11 + index));
  });
