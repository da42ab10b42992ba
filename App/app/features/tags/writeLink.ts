import { v4 as uuid } from 'uuid';

import { type AppLink, linkUrl } from '@tapeko/data/links';
import type { TagClaim } from '@tapeko/data/memos/memo';
import { readContent } from '@tapeko/data/tags/content';
import { isClaimedTag } from '@tapeko/data/tags/intendedTag';
import { fitMessage, messageSize } from '@tapeko/data/tags/message';
import type { Tag } from '@tapeko/data/tags/tag';
import { type TagTarget, targetOf } from '@tapeko/data/tags/target';

import type { AppThunk } from '@app/redux/store';
import { selectSettings } from '@app/features/settings/slice';
import { AppError } from '@app/errors';
import type { ScanPurpose } from '@app/routes';
import type { HeldTag } from '@app/services/nfc';

import { holdTag, type TagWork } from './holdTag';

/** The write formatted a tag, which can be read back only on another hold. */
class UnconfirmedWrite extends AppError {
  readonly tag: Tag;

  constructor(tag: Tag) {
    super('touchAgain');
    this.tag = tag;
  }
}

/** Describes a tag that is about to be written, or says why it cannot be. */
export function checkWritable(tag: Tag, origin: string): TagTarget {
  const target = targetOf(tag, origin);
  if (target.obstacle) throw new AppError(target.obstacle);
  return target;
}

/**
 * A write that was reported as failed may still have landed. So a token is
 * tried again only on its own tag, and two boxes never share one.
 */
export function claimFor(
  target: TagTarget,
  earlier: TagClaim | null,
): TagClaim {
  const tagToken =
    earlier && isClaimedTag(target, earlier) ? earlier.tagToken : uuid();
  return { tagToken, tagUid: target.uid };
}

/** Writes the link, and checks that the tag reads it back. */
export function writeLink(
  held: HeldTag,
  link: AppLink,
  title: string,
): AppThunk {
  return async (_dispatch, getState, { build, i18n }) => {
    const { capacity } = held;
    const url = linkUrl(link, build.linkOrigin);
    const message = selectSettings(getState()).titlesOnTags
      ? fitMessage(
          { url, title: { text: title, lang: i18n.language } },
          capacity,
        )
      : { url };
    if (capacity !== null && messageSize(message) > capacity)
      throw new AppError('tooSmall');

    const readBack = await held.write(message);
    if (readBack === null) throw new UnconfirmedWrite(held);
    if (readContent(readBack).uris[0] !== url)
      throw new AppError('writeFailed');
  };
}

/** If `firstHold` only formats its tag, asks for that same tag and does `work` on it. */
export function withSecondHold(
  firstHold: AppThunk,
  work: TagWork<void>,
): AppThunk {
  return async dispatch => {
    try {
      await dispatch(firstHold);
    } catch (error) {
      if (!(error instanceof UnconfirmedWrite)) throw error;
      const { uid } = error.tag;
      await dispatch(
        holdTag('confirm', async held => {
          if (held.uid !== uid) throw new AppError('differentTag');
          await work(held);
        }),
      );
    }
  };
}

/** Like `holdTag`, with a second hold for a tag that the first one formatted. */
export function holdTagToWrite(
  purpose: ScanPurpose,
  work: TagWork<void>,
): AppThunk {
  return withSecondHold(holdTag(purpose, work), work);
}
