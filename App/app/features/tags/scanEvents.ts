import { readContent } from '@tapeko/data/tags/content';
import type { Tag } from '@tapeko/data/tags/tag';

import type { ScanEvent } from '@app/services/scans';

export function tagScanEvent(tag: Tag): ScanEvent {
  return { content: readContent(tag.records), tag };
}

export function linkScanEvent(url: string): ScanEvent {
  return { content: { uris: [url], texts: [], others: [] }, tag: null };
}
