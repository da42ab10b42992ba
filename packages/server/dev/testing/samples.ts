import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { PlaceItem } from '@tapeko/data/api/admin/places';

function read(path: string): Buffer {
  return readFileSync(new URL(path, import.meta.url));
}

export const PILLS = read('blood-pressure-pills.m4a');
export const SOUP = read('lentil-soup.m4a');
/** An m4a file whose codec is Apple Lossless. */
export const LOSSLESS = read('lossless.m4a');
export const MUSEUM_CSV = read('../venues/harbour-museum.csv').toString();

/** A playable recording, padded with random data to exactly `size` bytes. */
export function recordingOfSize(size: number): Buffer {
  const padding = randomBytes(size - SOUP.length);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return Buffer.concat([SOUP, padding]);
}

/** Has an id and a venue of its own, so that tests can share a database. */
export function placeItem(changes: Partial<PlaceItem> = {}): PlaceItem {
  return {
    id: randomUUID(),
    venueId: randomUUID(),
    venueName: 'Harbour Museum',
    title: { en: 'The bell', de: 'Die Glocke', 'pt-BR': 'O sino' },
    text: { en: 'It rang.', de: 'Sie läutete.', 'pt-BR': 'Ele tocava.' },
    defaultLang: 'en',
    active: true,
    ...changes,
  };
}

export function sha256(audio: Buffer): string {
  return createHash('sha256').update(audio).digest('hex');
}
