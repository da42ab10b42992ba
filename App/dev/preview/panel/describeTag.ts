import { parseLink } from '@tapeko/data/links';
import { readContent } from '@tapeko/data/tags/content';

import {
  NTAG213_CAPACITY,
  readTag,
  type SimulatedTag,
} from '@dev/standIns/tags';

import { OTHER_PHONES_TOKEN } from '../savedTags';
import { SERVER_URL } from '../state';

const LINK_KINDS = { memo: 'Memo', share: 'Shared memo', place: 'Place' };

function kindOfLink(url: string): string {
  const link = parseLink(url, SERVER_URL);
  if (!link) return 'Other link';
  return link.id === OTHER_PHONES_TOKEN
    ? "Another phone's"
    : LINK_KINDS[link.kind];
}

export default function describeTag(tag: SimulatedTag): {
  kind: string;
  content: string;
} {
  if (tag.format === 'unsupported')
    return { kind: 'Unsupported', content: 'A bank card' };
  if (tag.format === 'unformatted')
    return { kind: 'Unformatted', content: 'Android can format it' };
  if (tag.bytes.length === 0) {
    const kind = tag.capacity < NTAG213_CAPACITY ? 'Too small' : 'Blank';
    return { kind, content: `Room for ${tag.capacity} bytes` };
  }

  const { uris, texts } = readContent(readTag(tag).records);
  const content = [
    ...uris,
    ...texts.map(({ lang, text }) => `“${text}” [${lang}]`),
  ].join(' ');
  if (uris[0]) return { kind: kindOfLink(uris[0]), content };
  if (content) return { kind: 'Text', content };
  return { kind: 'Other data', content: `${tag.bytes.length} bytes` };
}
