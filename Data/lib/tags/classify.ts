import { type AppLink, linkPath } from '../links';
import type { Draft } from '../memos/draft';
import type { Memo } from '../memos/memo';
import {
  appLinkIn,
  kindsIn,
  type TagContent,
  type TagText,
  textToSpeak,
} from './content';

export type ScanOutcome =
  | { kind: 'memo'; memo: Memo }
  /** The tag was written, but the app stopped or failed before storing that. */
  | { kind: 'unfinishedSave'; draft: Draft }
  | { kind: 'unfinishedMove'; memo: Memo }
  | { kind: 'deletedMemo'; memo: Memo }
  /** Its memo has moved to another tag. */
  | { kind: 'formerTag' }
  /** Its memo is on this phone, but cannot be read. */
  | { kind: 'damaged' }
  | { kind: 'otherPhone' }
  | { kind: 'share'; shareId: string }
  | { kind: 'place'; placeId: string }
  | ({ kind: 'text' } & TagText)
  /** It is empty, or holds a token that this phone wrote and never used. */
  | { kind: 'blank' }
  /** It holds something that is not spoken, such as a web link. */
  | { kind: 'otherContent' };

type ScanContext = {
  origin: string;
  appLanguage: string;
  drafts: Draft[];
  findMemo(path: string): Memo | undefined;
  isDamagedLink(id: string): boolean;
  /** Whether this phone has ever tried to write the token. */
  isOwnToken(token: string): boolean;
};

function classifyMemoLink(link: AppLink, memo: Memo): ScanOutcome {
  if (memo.retiredLinks.includes(linkPath(link))) return { kind: 'formerTag' };
  const isNextTag = link.id === memo.nextTag?.tagToken;
  if (memo.deletedAt) {
    return isNextTag ? { kind: 'formerTag' } : { kind: 'deletedMemo', memo };
  }
  return { kind: isNextTag ? 'unfinishedMove' : 'memo', memo };
}

function classifyLink(link: AppLink, context: ScanContext): ScanOutcome {
  if (link.kind === 'place') return { kind: 'place', placeId: link.id };

  const memo = context.findMemo(linkPath(link));
  // On a locked tag, the damaged record may be a later memo that took the tag over.
  if ((!memo || memo.locked) && context.isDamagedLink(link.id))
    return { kind: 'damaged' };
  if (memo) return classifyMemoLink(link, memo);
  if (link.kind === 'share') return { kind: 'share', shareId: link.id };

  const draft = context.drafts.find(
    ({ nextTag }) => nextTag?.tagToken === link.id,
  );
  if (draft) return { kind: 'unfinishedSave', draft };
  return { kind: context.isOwnToken(link.id) ? 'blank' : 'otherPhone' };
}

/** Decides what a scanned tag, or a link that opened the app, stands for. */
export function classify(
  content: TagContent,
  context: ScanContext,
): ScanOutcome {
  const link = appLinkIn(content, context.origin);
  if (link) return classifyLink(link, context);

  const text = textToSpeak(content.texts, context.appLanguage);
  if (text) return { kind: 'text', ...text };
  const isEmpty = kindsIn(content, context.origin).length === 0;
  return { kind: isEmpty ? 'blank' : 'otherContent' };
}

/** A free tag holds nothing that is in use, so it can be written without asking. */
export function isFree({ kind }: ScanOutcome): boolean {
  return kind === 'blank' || kind === 'formerTag' || kind === 'deletedMemo';
}
