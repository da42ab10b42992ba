import * as z from 'zod';

import type { VenueChanges } from '@tapeko/data/api/places';

const MAX_COPIES = 3;
const MAX_ITEMS = 2000;
const MAX_CHARACTERS = 4_000_000;

/** A venue's items as the server gives them for one list of wanted languages. */
const venueCopySchema = z.object({
  /** The languages that were asked for, such as `sv-FI,en`. */
  lang: z.string(),
  /** The revision of the last page that was stored. */
  revision: z.string().nullable(),
  /** Whether the server may have pages that the phone lacks. */
  isBehind: z.boolean(),
  /** Other revisions that scans have named since the copy was last up to date. */
  scannedRevisions: z.array(z.string()).default([]),
});
type VenueCopy = z.infer<typeof venueCopySchema>;

export const savedVenueSchema = z.object({
  venueId: z.string(),
  /**
   * The first is the main copy. It is updated first, and an item that changes in
   * it is removed from the others, so that no language keeps an outdated text.
   */
  copies: z.array(venueCopySchema),
  items: z.array(z.object({ id: z.string(), characters: z.number() })),
  /** Whether the main copy's last page has arrived. */
  isComplete: z.boolean(),
  /** While the main copy starts over: the old items that no page has listed yet. */
  unconfirmedIds: z.array(z.string()),
});
export type SavedVenue = z.infer<typeof savedVenueSchema>;

export function newVenue(venueId: string): SavedVenue {
  return {
    venueId,
    copies: [],
    items: [],
    isComplete: false,
    unconfirmedIds: [],
  };
}

export function newCopy(lang: string): VenueCopy {
  return { lang, revision: null, isBehind: true, scannedRevisions: [] };
}

/** Gives the venue a copy for each of `langs`, in place of the least recently wanted one. */
export function withCopiesFor(venue: SavedVenue, langs: string[]): SavedVenue {
  const saved = venue.copies.map(copy => copy.lang);
  const mainFirst = new Set([...saved.slice(0, 1), ...langs, ...saved]);
  const copies = [...mainFirst]
    .slice(0, MAX_COPIES)
    .map(
      lang => venue.copies.find(copy => copy.lang === lang) ?? newCopy(lang),
    );
  return { ...venue, copies };
}

/** Marks the copies that are not at `revision`. If that is unknown, any may be behind. */
export function withServerRevision(
  venue: SavedVenue,
  revision: string | undefined,
): SavedVenue {
  const copies = venue.copies.map(copy => {
    if (revision === copy.revision) return copy;
    const scanned = new Set(copy.scannedRevisions);
    if (revision) scanned.add(revision);
    return { ...copy, isBehind: true, scannedRevisions: [...scanned] };
  });
  return { ...venue, copies };
}

/** Moves the cursor of the copy in `lang` past the page. */
export function withCursorAfter(
  venue: SavedVenue,
  lang: string,
  { revision, hasMore }: VenueChanges,
): SavedVenue {
  const copies = venue.copies.map(copy => {
    if (copy.lang !== lang) return copy;
    if (hasMore) return { ...copy, revision, isBehind: true };

    // The last page has the newest revision, so a scan that named another may have
    // stored a stale answer. Fetching the changes since then corrects that visit.
    const [older, ...rest] = copy.scannedRevisions.filter(
      scanned => scanned !== revision,
    );
    return {
      lang,
      revision: older ?? revision,
      isBehind: older !== undefined,
      scannedRevisions: rest,
    };
  });
  return { ...venue, copies };
}

/** Applies a page of the main copy to the venue's list of items, and says which are gone. */
export function applyMainPage(
  venue: SavedVenue,
  page: VenueChanges,
): { venue: SavedVenue; goneIds: string[] } {
  // A copy that starts over is not told of every removal, so what it never lists is gone.
  const startsOver = page.isReset || venue.copies[0]?.revision === null;
  const oldIds = startsOver
    ? venue.items.map(item => item.id)
    : venue.unconfirmedIds;
  const listedIds = new Set(page.items.map(place => place.id));
  const unlistedIds = oldIds.filter(id => !listedIds.has(id));
  const unconfirmedIds = page.hasMore ? unlistedIds : [];
  const goneIds = page.hasMore
    ? page.hiddenIds
    : [...page.hiddenIds, ...unlistedIds];

  const sizes = new Map(venue.items.map(item => [item.id, item.characters]));
  for (const id of goneIds) sizes.delete(id);
  let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  for (const { id, text } of page.items) {
    const hasRoom =
      sizes.size < MAX_ITEMS && total + text.length <= MAX_CHARACTERS;
    // An item that is saved already must be updated, room or not.
    if (!hasRoom && !sizes.has(id)) continue;
    total += text.length - (sizes.get(id) ?? 0);
    sizes.set(id, text.length);
  }

  const items = [...sizes].map(([id, characters]) => ({ id, characters }));
  // Starting over empties the other copies, so they start over too.
  const copies = startsOver
    ? venue.copies.map(copy => newCopy(copy.lang))
    : venue.copies;
  return {
    venue: {
      ...venue,
      copies,
      items,
      isComplete: !page.hasMore,
      unconfirmedIds,
    },
    goneIds,
  };
}
