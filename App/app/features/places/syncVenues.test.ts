import stored from '@dev/fixtures/phone-v1.json';
import startHeadless from '@dev/headless/startHeadless';
import { createTestPhone } from '@dev/standIns/createTestPhone';
import { wait } from '@dev/testing/driveApp';
import { BELL, MENU, serverWith } from '@dev/testing/places';

import fetchPlace from './fetchPlace';
import { rememberVisit } from './rememberPlace';
import { readSavedCopies, readVenuePlaces } from './savedPlaces';
import { languageChosen, selectRecentPlaces } from './slice';

const ANCHOR = { ...BELL, id: 'anchor', text: { en: 'It held fast.' } };
const PEANUTS = { en: 'Contains peanuts.', de: 'Enthält Erdnüsse.' };

async function setUp(items, cache = {}) {
  const internet = { server: serverWith(items) };
  const phone = createTestPhone({
    server: request => internet.server(request),
  });
  await phone.services.cache.set(cache);
  const { store } = startHeadless(phone.services);
  await wait();

  return {
    internet,
    phone,
    store,
    async visit(placeId) {
      const fetched = await store.dispatch(fetchPlace(placeId));
      await store.dispatch(rememberVisit(fetched));
    },
    choose: lang => store.dispatch(languageChosen({ venueId: 'museum', lang })),
    async savedTexts(placeId) {
      const copies = await store.dispatch(readSavedCopies(placeId));
      return [...new Set(copies.map(copy => copy.text))].sort();
    },
    savedPlaces: async () =>
      (await store.dispatch(readVenuePlaces('museum'))).places,
    pageCount: () =>
      phone.requests.filter(({ url }) => url.includes('/venues/')).length,
  };
}

function refuseNextRemoval({ phone }) {
  jest
    .spyOn(phone.services.cache, 'remove')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
}

function exhibits(count, text = 'An exhibit.') {
  return Array.from({ length: count }, (_, index) => ({
    ...BELL,
    id: `item-${index}`,
    text: { en: text },
  }));
}

test.each([
  ['a venue of several pages is saved whole', exhibits(250), 250],
  ['at most 2,000 items are saved', exhibits(2001), 2000],
  [
    'at most four million characters are saved',
    exhibits(201, 'a'.repeat(20_000)),
    200,
  ],
])('%s', async (_name, items, count) => {
  const app = await setUp(items);

  await app.visit('item-0');

  expect(await app.savedPlaces()).toHaveLength(count);
});

test('two scans at once fetch the venue once', async () => {
  const app = await setUp([BELL, MENU]);

  await Promise.all([app.visit('bell'), app.visit('menu')]);

  expect(app.pageCount()).toBe(1);
});

test('an unchanged venue is not fetched again, however much later', async () => {
  const app = await setUp([BELL, MENU]);
  await app.visit('bell');
  jest.setSystemTime(new Date(2028, 0, 1));

  await app.visit('bell');

  expect(app.pageCount()).toBe(1);
});

test('one edit at a venue of three pages costs one more page', async () => {
  const app = await setUp([BELL, ...exhibits(250)]);
  await app.visit('item-0');
  app.internet.server.putPlace({ ...BELL, text: PEANUTS });

  await app.visit('item-0');

  expect(app.pageCount()).toBe(4);
});

describe('an item that was heard in two languages', () => {
  async function hearBellTwice() {
    const app = await setUp([BELL, MENU]);
    await app.visit('bell');
    app.choose('de');
    await app.visit('bell');
    return app;
  }

  test('has only its new texts after an edit', async () => {
    const app = await hearBellTwice();
    app.internet.server.putPlace({ ...BELL, text: PEANUTS });

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([PEANUTS.en, PEANUTS.de]);
  });

  test('loses its old translation even if the new one does not arrive', async () => {
    const app = await hearBellTwice();
    const { server } = app.internet;
    server.putPlace({ ...BELL, text: PEANUTS });
    app.internet.server = request =>
      request.url.includes('changes?lang=de')
        ? Promise.reject(new Error('No signal'))
        : server(request);

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([PEANUTS.en]);
  });

  test('is listed by its new title, in the language it was last heard in', async () => {
    const app = await hearBellTwice();
    app.internet.server.putPlace({
      ...BELL,
      title: { en: 'Old Thunder', de: 'Alter Donner' },
    });

    await app.visit('menu');

    expect(selectRecentPlaces(app.store.getState())).toMatchObject([
      { itemTitle: 'Café menu' },
      { itemTitle: 'Alter Donner' },
    ]);
  });

  test('has no copy left once it is hidden', async () => {
    const app = await hearBellTwice();
    app.internet.server.putPlace({ ...BELL, active: false });

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([]);
  });

  test('has no copy left if a restored database lacks it', async () => {
    const app = await hearBellTwice();
    app.internet.server = serverWith([MENU]);

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([]);
  });
});

describe('a signal that is lost before the last of three pages', () => {
  async function loseSignal() {
    const app = await setUp(exhibits(250));
    const { server } = app.internet;
    app.internet.server = request => {
      app.phone.set({ offline: app.pageCount() === 3 });
      return server(request);
    };
    await app.visit('item-0');
    app.internet.server = server;
    return app;
  }

  test('leaves what had arrived', async () => {
    const app = await loseSignal();

    expect(await app.savedPlaces()).toHaveLength(200);
  });

  test('is followed by that page alone when the network returns', async () => {
    const app = await loseSignal();

    app.phone.set({ offline: false });
    await wait();

    expect(await app.savedPlaces()).toHaveLength(250);
    expect(app.pageCount()).toBe(4);
  });
});

describe('an update that cannot be written', () => {
  async function failToWrite() {
    const app = await setUp([ANCHOR, BELL, MENU]);
    const { server } = app.internet;
    await app.visit('menu');
    server.putPlace({ ...BELL, text: PEANUTS });
    const sendUpdate = server.hangNext('GET /venues');
    const visiting = app.visit('menu');
    await wait();
    app.phone.set({ diskFull: true });
    sendUpdate();
    await visiting;
    return app;
  }

  test('leaves the items that did not change', async () => {
    const app = await failToWrite();

    expect(await app.savedTexts('anchor')).toEqual([ANCHOR.text.en]);
  });

  test('removes the old text of the item that changed', async () => {
    const app = await failToWrite();

    expect(await app.savedTexts('bell')).toEqual([]);
  });

  test('comes again at the next scan', async () => {
    const app = await failToWrite();
    app.phone.set({ diskFull: false });

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([PEANUTS.en]);
  });
});

describe('with storage full', () => {
  async function fillStorage() {
    const app = await setUp([BELL, MENU]);
    await app.visit('menu');
    app.phone.set({ diskFull: true });
    return app;
  }

  test.each([
    ['changed', { text: PEANUTS }],
    ['hidden', { active: false }],
  ])('a scan still removes another item that was %s', async (_name, edit) => {
    const app = await fillStorage();
    app.internet.server.putPlace({ ...BELL, ...edit });

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([]);
  });

  test('an outdated text that cannot be removed is not used', async () => {
    const app = await fillStorage();
    app.internet.server.putPlace({ ...BELL, text: PEANUTS });
    refuseNextRemoval(app);

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([]);
    expect(await app.savedPlaces()).toMatchObject([{ placeTagId: 'menu' }]);
  });

  test('the new text is saved once there is room again', async () => {
    const app = await fillStorage();
    app.internet.server.putPlace({ ...BELL, text: PEANUTS });
    refuseNextRemoval(app);
    await app.visit('menu');
    app.phone.set({ diskFull: false });

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([PEANUTS.en]);
  });
});

describe('an edit on the second page of changes removes the old text', () => {
  async function editAfterOnePage() {
    const app = await setUp([BELL, MENU]);
    await app.visit('menu');
    exhibits(100).forEach(app.internet.server.putPlace);
    app.internet.server.putPlace({ ...BELL, text: PEANUTS });
    return app;
  }

  test('with storage full', async () => {
    const app = await editAfterOnePage();
    app.phone.set({ diskFull: true });

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([]);
  });

  test('when the first page cannot be stored', async () => {
    const app = await editAfterOnePage();
    const sendUpdate = app.internet.server.hangNext('GET /venues');
    const visiting = app.visit('menu');
    await wait();
    app.phone.set({ diskFull: true });

    sendUpdate();
    await visiting;

    expect(await app.savedTexts('bell')).toEqual([]);
  });

  test('when the first page’s old texts cannot be removed', async () => {
    const app = await editAfterOnePage();
    app.phone.set({ diskFull: true });
    refuseNextRemoval(app);

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([]);
  });
});

describe('a stale answer that is stored after a newer update of its venue', () => {
  async function updateDuringAnswer(edit) {
    const app = await setUp([BELL, MENU]);
    const staleAnswer = await app.store.dispatch(fetchPlace('bell'));
    app.internet.server.putPlace({ ...BELL, ...edit });
    await app.visit('menu');
    return { app, staleAnswer };
  }

  test('gives way to the new text', async () => {
    const { app, staleAnswer } = await updateDuringAnswer({ text: PEANUTS });

    await app.store.dispatch(rememberVisit(staleAnswer));

    expect(await app.savedTexts('bell')).toEqual([PEANUTS.en]);
  });

  test('does not bring a hidden item back', async () => {
    const { app, staleAnswer } = await updateDuringAnswer({ active: false });

    await app.store.dispatch(rememberVisit(staleAnswer));

    expect(await app.savedTexts('bell')).toEqual([]);
  });

  test('is corrected when a lost signal returns', async () => {
    const { app, staleAnswer } = await updateDuringAnswer({ text: PEANUTS });
    app.phone.set({ offline: true });
    await app.store.dispatch(rememberVisit(staleAnswer));

    app.phone.set({ offline: false });
    await wait();

    expect(await app.savedTexts('bell')).toEqual([PEANUTS.en]);
  });
});

test('a sixth venue frees the storage of the least recently used one', async () => {
  const app = await setUp(
    exhibits(6).map(item => ({ ...item, venueId: item.id })),
  );

  for (const number of [0, 1, 2, 3, 4, 0, 5]) await app.visit(`item-${number}`);

  const keys = (await app.phone.services.cache.keys()).join();
  expect(keys).toContain('item-0');
  expect(keys).not.toContain('item-1');
});

test('trying five languages on one item keeps the venue in the app’s language', async () => {
  const text = { en: 'en', de: 'de', fr: 'fr', it: 'it', nl: 'nl', pl: 'pl' };
  const app = await setUp([
    { ...BELL, text },
    { ...MENU, text },
  ]);
  await app.visit('bell');

  for (const lang of ['de', 'fr', 'it', 'nl', 'pl']) {
    app.choose(lang);
    await app.visit('bell');
  }

  expect(await app.savedTexts('menu')).toEqual(['en', 'nl', 'pl']);
});

describe('what version 1 stored', () => {
  test('lists its visits', async () => {
    const app = await setUp([], stored.cache);

    expect(selectRecentPlaces(app.store.getState())).toMatchObject([
      { itemTitle: 'The fog bell' },
    ]);
  });

  test('lists its venue’s items', async () => {
    const app = await setUp([], stored.cache);

    expect(await app.savedPlaces()).toMatchObject([
      { itemTitle: 'Café menu' },
      { itemTitle: 'The fog bell' },
    ]);
  });

  test('is updated in every language by the first scan', async () => {
    const app = await setUp([{ ...BELL, text: PEANUTS }, MENU], stored.cache);

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([PEANUTS.en, PEANUTS.de]);
  });

  test('loses an item that the venue no longer has', async () => {
    const app = await setUp([MENU], stored.cache);

    await app.visit('menu');

    expect(await app.savedTexts('bell')).toEqual([]);
  });
});
