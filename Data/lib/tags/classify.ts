import { type AppLink, linkPath } from '../links';
import type { Draft } from '../memos/draft';
import type { Memo } from '../memos/memo';
import {
  appLinkIn,
  type TagContent,
  type TagText,
  textToSpeak,
} from './content';

export type ScanOutcome =
  | { kind: 'memo'; memo: Memo }
  /** The tag was written, but the app stopped or failed before storing that. */
  | { kind: 'unfinishedSave'; draft: Draft }
  | { kind: 'unfinishedTagChange'; memo: Memo }
  | { kind: 'deletedMemo'; memo: Memo }
  | { kind: 'formerTag' }
  | { kind: 'otherPhone'; tagToken: string }
  | { kind: 'share'; shareId: string }
  | { kind: 'place'; placeId: string }
  | ({ kind: 'text' } & TagText)
  /** The tag is blank, or holds something that is not spoken, such as a web link. */
  | { kind: 'nothingToPlay' };

type ScanContext = {
  origin: string;
  appLanguage: string;
  findMemo(path: string): Memo | undefined;
  drafts: Draft[];
};

function classifyOwnLink(link: AppLink, memo: Memo): ScanOutcome {
  if (memo.retiredLinks.includes(linkPath(link))) return { kind: 'formerTag' };
  const isNextTag = link.id === memo.nextTag?.tagToken;
  if (memo.deletedAt) {
    return isNextTag ? { kind: 'formerTag' } : { kind: 'deletedMemo', memo };
  }
  return { kind: isNextTag ? 'unfinishedTagChange' : 'memo', memo };
}

function classifyLink(link: AppLink, context: ScanContext): ScanOutcome {
  if (link.kind === 'place') return { kind: 'place', placeId: link.id };

  const memo = context.findMemo(linkPath(link));
  if (memo) return classifyOwnLink(link, memo);
  if (link.kind === 'share') return { kind: 'share', shareId: link.id };

  const draft = context.drafts.find(
    ({ nextTag }) => nextTag?.tagToken === link.id,
  );
  return draft
    ? { kind: 'unfinishedSave', draft }
    : { kind: 'otherPhone', tagToken: link.id };
}

/** Decides what a scanned tag, or a link that opened the app, stands for. */
export function classify(
  content: TagContent,
  context: ScanContext,
): ScanOutcome {
  const link = appLinkIn(content, context.origin);
  if (link) return classifyLink(link, context);

  const text = textToSpeak(content.texts, context.appLanguage);
  return text ? { kind: 'text', ...text } : { kind: 'nothingToPlay' };
}
