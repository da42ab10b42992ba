import { type AppLink, linkUrl } from '@tapeko/data/links';
import { readContent } from '@tapeko/data/tags/content';
import { unwritableReason } from '@tapeko/data/tags/inspectTag';
import { fitMessage, messageSize } from '@tapeko/data/tags/message';
import type { Tag } from '@tapeko/data/tags/tag';

import type { AppThunk } from '@app/redux/store';
import { selectSettings } from '@app/features/settings/slice';
import { AppError } from '@app/errors';
import type { HeldTag } from '@app/services/nfc';

export function assertWritable(tag: Tag, origin: string): void {
  const reason = unwritableReason(tag, origin);
  if (reason) throw new AppError(reason);
}

/** Writes the link, and checks that the tag reads it back. */
export function writeLink(
  tag: HeldTag,
  link: AppLink,
  title: string,
): AppThunk {
  return async (_dispatch, getState, { build, i18n }) => {
    const url = linkUrl(link, build.linkOrigin);
    const message = selectSettings(getState()).titlesOnTags
      ? fitMessage(
          { url, title: { text: title, lang: i18n.language } },
          tag.capacity,
        )
      : { url };
    if (tag.capacity !== null && messageSize(message) > tag.capacity)
      throw new AppError('tooSmall');

    const records = await tag.write(message);
    // A tag that was just formatted gives no records. `withTag` asks for it again.
    if (records && readContent(records).uris[0] !== url)
      throw new AppError('writeFailed');
  };
}
