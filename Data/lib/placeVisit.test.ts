import {
  bestCopy,
  latestVisits,
  withChanges,
  withTranslations,
  withVisit,
} from './placeVisit';

const EARLIER = '2027-01-01T09:00:00.000Z';

function visit(changes = {}) {
  return {
    placeTagId: 'bell',
    venueName: 'Harbour Museum',
    itemTitle: 'The fog bell',
    lang: 'en',
    text: 'It rang in fog.',
    fetchedAt: '2027-01-07T09:00:00.000Z',
    defaultLang: 'en',
    languages: ['en', 'de', 'pt-BR'],
    ...changes,
  };
}

function visitsTo(count, text) {
  return Array.from({ length: count }, (_, index) =>
    visit({ placeTagId: `item-${index}`, text }),
  );
}

describe('withVisit', () => {
  test('keeps the last 50 visits, the latest first', () => {
    const visits = visitsTo(51, 'a'.repeat(10_000));

    const kept = visits.reduce(withVisit, []);

    expect(kept).toEqual(visits.slice(1).reverse());
  });

  test('counts items, not languages', () => {
    const german = visit({ placeTagId: 'item-49', lang: 'de' });

    const kept = [...visitsTo(50, 'Text'), german].reduce(withVisit, []);

    expect(latestVisits(kept)).toHaveLength(50);
  });

  test('drops the other languages of an item whose text has changed', () => {
    const edited = visit({ text: 'Contains peanuts.' });

    expect(withVisit([visit({ lang: 'de' }), visit()], edited)).toEqual([
      edited,
    ]);
  });

  test('replaces the copy in the same language alone', () => {
    const german = visit({ lang: 'de' });

    const kept = withVisit([german, visit({ fetchedAt: EARLIER })], visit());

    expect(kept).toEqual([visit(), german]);
  });

  test.each(['鐘', '"', '\n'])(
    'keeps the longest texts of %j within a row that Android can read',
    character => {
      const visits = visitsTo(50, character.repeat(20_000));

      const kept = visits.reduce(withVisit, []);

      // The app's persistence encodes each field, and then the whole.
      const row = JSON.stringify({ visits: JSON.stringify(kept) });
      expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
      expect(kept[0]).toBe(visits.at(-1));
    },
  );
});

describe('bestCopy', () => {
  test('takes the newest copy in the wanted language', () => {
    const copies = [visit({ fetchedAt: EARLIER }), visit()];

    expect(bestCopy(copies, ['en'])).toEqual(visit());
  });

  test('prefers the wanted language to a newer copy in another', () => {
    const german = visit({ lang: 'de', fetchedAt: EARLIER });

    expect(bestCopy([visit(), german], ['de'])).toBe(german);
  });

  test('passes over a translation that a newer copy no longer lists', () => {
    const german = visit({ lang: 'de', fetchedAt: EARLIER });
    const english = visit({ languages: ['en'] });

    expect(bestCopy([german, english], ['de'])).toBe(english);
  });

  test('passes over a translation from before an edit', () => {
    const german = visit({ lang: 'de', fetchedAt: EARLIER });
    const edited = visit({ text: 'Contains peanuts.' });
    const copies = [german, visit({ fetchedAt: EARLIER }), edited];

    expect(bestCopy(copies, ['de'])).toBe(edited);
  });

  test('passes over a translation from before a change of title', () => {
    const german = visit({ lang: 'de', fetchedAt: EARLIER });
    const renamed = visit({ itemTitle: 'Peanut cake' });
    const copies = [german, visit({ fetchedAt: EARLIER }), renamed];

    expect(bestCopy(copies, ['de'])).toBe(renamed);
  });

  test('falls back to another region of the language', () => {
    const brazilian = visit({ lang: 'pt-BR' });

    expect(bestCopy([visit(), brazilian], ['pt-PT'])).toBe(brazilian);
  });

  test('falls back to the item’s default language', () => {
    const english = visit({ fetchedAt: EARLIER });

    expect(bestCopy([visit({ lang: 'de' }), english], ['ja'])).toBe(english);
  });

  test('takes any language rather than none', () => {
    const german = visit({ lang: 'de' });

    expect(bestCopy([german], ['ja'])).toBe(german);
  });
});

describe('a venue update', () => {
  test('leaves one new copy where the item was in the list', () => {
    const menu = visit({ placeTagId: 'menu' });
    const edited = visit({ text: 'Contains peanuts.' });

    const kept = withChanges([menu, visit({ lang: 'de' }), visit()], [edited]);

    expect(kept).toMatchObject([menu, edited]);
  });

  test('returns to the language that was heard once that arrives', () => {
    const updated = withChanges([visit({ lang: 'de' })], [visit()]);
    const german = visit({ lang: 'de', text: 'Enthält Erdnüsse.' });

    expect(withTranslations(updated, [german])).toEqual([german]);
  });

  test('does not translate a visit that was heard in another language', () => {
    expect(withTranslations([visit()], [visit({ lang: 'de' })])).toEqual([
      visit(),
    ]);
  });
});
