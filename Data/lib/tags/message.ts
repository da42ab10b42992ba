import { linkUrl } from '../links';
import type { Tag, TagMessage } from './tag';

const SHORT_RECORD_HEADER = 4;
const LONG_RECORD_HEADER = 7;
const ANY_TOKEN = '00000000-0000-0000-0000-000000000000';

/** URI and text payloads are one leading byte, then UTF-8. */
function recordSize(text: string): number {
  const payload = 1 + new TextEncoder().encode(text).length;
  return payload + (payload < 256 ? SHORT_RECORD_HEADER : LONG_RECORD_HEADER);
}

export function messageSize({ url, title }: TagMessage): number {
  const abbreviated = url.replace(/^https?:\/\/(www\.)?/, '');
  const titleSize = title ? recordSize(title.lang + title.text) : 0;
  return recordSize(abbreviated) + titleSize;
}

export function fitsMemoLink({ capacity }: Tag, origin: string): boolean {
  const url = linkUrl({ kind: 'memo', id: ANY_TOKEN }, origin);
  return capacity === null || messageSize({ url }) <= capacity;
}

/** Trims the title by whole characters. A tag of unknown size gets none. */
export function fitMessage(
  message: TagMessage,
  capacity: number | null,
): TagMessage {
  const { url, title } = message;
  if (!title || capacity === null) return { url };

  const characters = [...title.text];
  while (characters.length > 0) {
    const fitted = { url, title: { ...title, text: characters.join('') } };
    if (messageSize(fitted) <= capacity) return fitted;
    characters.pop();
  }
  return { url };
}
