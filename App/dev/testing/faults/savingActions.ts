import { isReplacement } from '@tapeko/data/memos/draft';

import { unformattedTag } from '@dev/standIns/tags';
import { createDraft } from '@app/features/memos/drafts';
import { draftEdited, selectDraft } from '@app/features/memos/draftsSlice';
import labelOnTouch, {
  labelOnSave,
} from '@app/features/recording/labelOnTouch';
import { createDraftFor } from '@app/features/recording/openRecord';
import { discardDraft, saveDraft } from '@app/features/recording/saveDraft';
import saveOnTouch from '@app/features/recording/saveOnTouch';

import { nextWords, record, typeWords, writeTag } from './gestures';
import type { User } from './user';
import {
  type Action,
  addBox,
  addTag,
  type Box,
  draftOf,
  expectChange,
  giveUpTakes,
  isInUse,
  memoOf,
  newDetails,
  type Tag,
  tagOf,
  type World,
} from './world';

/** Long enough for the next touch to be no wobble. */
const PAUSE_MS = 1500;
const NEVER_ABORTED = new AbortController().signal;

/** Only Android formats tags, and reads them unasked. */
function isAndroid(user: User) {
  return user.phone.services.nfc.reading === 'always';
}

function isUnlabelled(user: User, box: Box) {
  return box.owner === user && !memoOf(user, box) && !draftOf(user, box);
}

function canRecordOver(user: User, box: Box) {
  return isInUse(user, box) && !draftOf(user, box);
}

function hasFreedItsTag(user: User, box: Box, world: World) {
  return memoOf(user, box)?.deletedAt && tagOf(user, box, world).box === box;
}

/** Scans a free tag, which opens Record, and records with a title and a date. */
async function scanAndRecord(user: User, box: Box, world: World, tag: Tag) {
  const { draftId } = await user.scan(tag);
  // An empty draft does not outlive the app.
  if (!selectDraft(user.state(), draftId)) return;
  box.memoId = draftId;
  const details = newDetails(world);
  user.dispatch(draftEdited({ id: draftId, changes: { details } }));
  await record(user, box, draftId);
}

/** Saves the box's draft, if it has one, with the thunk that `save` makes of its id. */
async function saveWith(user: User, box: Box, world: World, save, tag?: Tag) {
  const draft = draftOf(user, box);
  if (!draft) return;
  const words = await user.wordsOf(draft);
  const { title, useBy = null } = draft.details;

  if (isReplacement(draft)) {
    const redoesCurrent =
      draft.isRedo && draft.memoVersionAt === memoOf(user, box).versionAt;
    const saved = await user.run(save(draft.id), tagOf(user, box, world));
    return expectChange(user, box, saved, ({ version, previous }) => {
      const keptTitle = draft.kind === 'replace' ? version?.title : '';
      return {
        version: { words, title: title ?? keptTitle ?? '', useBy },
        previous: (redoesCurrent && previous) || version,
        isDeleted: false,
      };
    });
  }

  const uid = draft.scannedTag?.uid ?? draft.nextTag?.tagUid;
  tag ??= world.tags.find(each => each.uid === uid) ?? addTag(world, box);
  const saved = await writeTag(user, box, tag, save(draft.id));
  // A locked tag changes hands without a write.
  if (draft.kind === 'reuseLockedTag' && memoOf(user, box)) tag.box = box;
  expectChange(user, box, saved, () => ({
    version: { words, title: title ?? '', useBy },
    isDeleted: false,
  }));
}

const saveToAnotherTag = id => saveDraft(id, { toAnotherTag: true });

/** Each way to give a box its words. */
export const SAVING_ACTIONS = {
  scanAndRecord: {
    isOffered: isUnlabelled,
    run: (user, box, world) =>
      scanAndRecord(user, box, world, addTag(world, box)),
  },

  label: {
    isOffered: isUnlabelled,
    async run(user, box, world) {
      await scanAndRecord(user, box, world, addTag(world, box));
      await saveWith(user, box, world, saveDraft);
    },
  },

  labelUnformatted: {
    isOffered: (user, box) => isAndroid(user) && isUnlabelled(user, box),
    async run(user, box, world) {
      const tag = addTag(world, box, unformattedTag());
      await scanAndRecord(user, box, world, tag);
      await saveWith(user, box, world, saveDraft);
    },
  },

  labelByTyping: {
    isOffered: isUnlabelled,
    async run(user, box, world) {
      box.memoId = user.dispatch(createDraft({ details: newDetails(world) }));
      await typeWords(user, box, box.memoId);
      await saveWith(user, box, world, saveDraft);
    },
  },

  labelSeveralBySave: {
    isOffered: isUnlabelled,
    async run(user, box, world) {
      const { useBy } = newDetails(world);
      box.memoId = user.dispatch(createDraft({ details: { useBy } }));
      await record(user, box, box.memoId);
      await saveWith(user, box, world, labelOnSave);
    },
  },

  labelSeveralByTouch: {
    isOffered: (user, box) => isAndroid(user) && isUnlabelled(user, box),
    async run(user, box, world) {
      const { useBy } = newDetails(world);
      const tag = addTag(world, box, unformattedTag());
      box.memoId = user.dispatch(createDraft({ details: { useBy } }));
      await record(user, box, box.memoId, async (session, words) => {
        const touch = labelOnTouch(box.memoId, session, NEVER_ABORTED);
        const saved = await writeTag(user, box, tag, touch);
        expectChange(user, box, saved, () => ({
          version: { words, title: '', useBy },
          isDeleted: false,
        }));
      });
    },
  },

  /** In Label several, the first touch of a memo's tag offers it and the second replaces it. */
  refill: {
    isOffered: (user, box, world) =>
      canRecordOver(user, box) &&
      tagOf(user, box, world) === box.confirmedTag &&
      box.confirmedTag.box === box,
    async run(user, box, world) {
      const { useBy } = newDetails(world);
      const draftId = user.dispatch(createDraft({ details: { useBy } }));
      await record(user, box, draftId, async (session, words) => {
        const touch = isAndroid(user)
          ? labelOnTouch(draftId, session, NEVER_ABORTED)
          : labelOnSave(draftId);
        if (!isAndroid(user)) await user.run(session.stop);

        await user.run(touch, box.confirmedTag);
        await user.idle(PAUSE_MS);
        const saved = await user.run(touch, box.confirmedTag);
        expectChange(user, box, saved, ({ version }) => ({
          version: { words, title: '', useBy },
          previous: version,
        }));
      });
    },
  },

  redoLastOne: {
    isOffered: canRecordOver,
    async run(user, box) {
      const words = nextWords(box);
      const draftId = user.dispatch(
        createDraftFor(box.memoId, 'replace', { isRedo: true }),
      );
      await record(user, box, draftId);
      if (!draftOf(user, box)) return;
      const saved = await user.run(labelOnSave(draftId));
      expectChange(user, box, saved, ({ version, previous }) => ({
        version: { ...version, words },
        previous: previous ?? version,
      }));
    },
  },

  recordReplacement: {
    isOffered: canRecordOver,
    run: (user, box) =>
      record(user, box, user.dispatch(createDraftFor(box.memoId, 'replace'))),
  },

  replace: {
    isOffered: canRecordOver,
    async run(user, box, world) {
      const draftId = user.dispatch(createDraftFor(box.memoId, 'replace'));
      await record(user, box, draftId);
      await saveWith(user, box, world, saveDraft);
    },
  },

  replaceByTyping: {
    isOffered: canRecordOver,
    async run(user, box, world) {
      const draftId = user.dispatch(createDraftFor(box.memoId, 'replace'));
      await typeWords(user, box, draftId);
      await saveWith(user, box, world, saveDraft);
    },
  },

  newContents: {
    isOffered: canRecordOver,
    async run(user, box, world) {
      const draftId = user.dispatch(createDraftFor(box.memoId, 'newContents'));
      await record(user, box, draftId);
      await saveWith(user, box, world, saveDraft);
    },
  },

  /** A deleted memo's tag goes to a new box. */
  reuseTag: {
    isOffered: (user, box, world) =>
      hasFreedItsTag(user, box, world) && !tagOf(user, box, world).locked,
    async run(user, oldBox, world) {
      const box = addBox(world, user);
      const { tag: scannedTag } = await user.scan(tagOf(user, oldBox, world));
      if (!scannedTag) return;
      const details = newDetails(world);
      box.memoId = user.dispatch(createDraft({ scannedTag, details }));
      await record(user, box, box.memoId);
      await saveWith(user, box, world, saveDraft);
    },
  },

  reuseLockedTag: {
    isOffered: (user, box, world) =>
      hasFreedItsTag(user, box, world) && memoOf(user, box).locked,
    async run(user, oldBox, world) {
      const box = addBox(world, user);
      box.memoId = user.dispatch(
        createDraftFor(oldBox.memoId, 'reuseLockedTag'),
      );
      await record(user, box, box.memoId);
      await saveWith(user, box, world, saveDraft);
    },
  },

  recordAgain: {
    isOffered: (user, box) => draftOf(user, box)?.kind === 'new',
    async run(user, box) {
      const words = nextWords(box);
      const { id, details, nextTag } = draftOf(user, box);
      await record(user, box, id);
      // If an earlier try wrote the tag, a scan now saves the new take.
      if (!nextTag) return;
      expectChange(user, box, false, () => ({
        version: { words, title: '', ...details },
        isDeleted: false,
      }));
    },
  },

  save: {
    isOffered: draftOf,
    run: (user, box, world) => saveWith(user, box, world, saveDraft),
  },

  touchToSave: {
    isOffered: (user, box) => isAndroid(user) && draftOf(user, box),
    async run(user, box, world) {
      await user.idle(PAUSE_MS);
      await saveWith(user, box, world, id => saveOnTouch(id, NEVER_ABORTED));
    },
  },

  useAnotherTag: {
    isOffered: (user, box) => draftOf(user, box)?.kind === 'new',
    run: (user, box, world) =>
      saveWith(user, box, world, saveToAnotherTag, addTag(world, box)),
  },

  /** Offers the first box's tag to Save, and then to Use another tag. Both must refuse it. */
  holdWrongTag: {
    isOffered: (user, box, { boxes: [first] }) =>
      draftOf(user, box)?.kind === 'new' &&
      isInUse(user, first) &&
      first.confirmedTag?.box === first &&
      first.confirmedTag.uid === memoOf(user, first).tagUid,
    async run(user, box, { boxes: [first] }) {
      await user.run(saveDraft(box.memoId), first.confirmedTag);
      await user.run(saveToAnotherTag(box.memoId), first.confirmedTag);
    },
  },

  discard: {
    isOffered: draftOf,
    async run(user, box) {
      giveUpTakes(user, box);
      await user.run(discardDraft(draftOf(user, box).id));
    },
  },
} satisfies Record<string, Action>;
