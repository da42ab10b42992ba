import { screen } from '@testing-library/react-native';

import { blankTag, textTag } from '@dev/standIns/tags';
import {
  act,
  button,
  hold,
  launch,
  newPhone,
  press,
  wait,
} from '@dev/testing/driveApp';
import { goHome, heard, scan } from '@dev/testing/journeys';
import {
  BELL,
  enterMuseum,
  hearToEnd,
  MENU,
  placeTag,
  scanAndHear,
  serverWith,
} from '@dev/testing/places';
import { createScreenReaderUser } from '@dev/testing/screenReaderUser';
import { requestsTo } from '@dev/testing/sharing';

const IN_ENGLISH = 'Spoke [en]: The fog bell';
const IN_GERMAN = 'Spoke [de]: Die Nebelglocke';

test('a place tag shows its venue, title and text', async () => {
  const { phone } = await enterMuseum();

  await scan(phone, placeTag(BELL));

  expect(screen.getByText('Harbour Museum')).toBeOnTheScreen();
  expect(screen.getByText('The fog bell')).toBeOnTheScreen();
  expect(screen.getByText('It rang in fog.')).toBeOnTheScreen();
});

test('the title is spoken, then the text', async () => {
  const { phone } = await enterMuseum();

  await scanAndHear(phone, BELL);

  expect(heard(phone)).toEqual([IN_ENGLISH, 'Spoke [en]: It rang in fog.']);
});

test('a place speaks without a plan', async () => {
  const { phone } = await enterMuseum({ entitlement: 'expired' });

  await scan(phone, placeTag(BELL));

  expect(heard(phone)).toEqual([IN_ENGLISH]);
});

test('reading a place and its venue sends no token', async () => {
  const { phone } = await enterMuseum();

  await scan(phone, placeTag(BELL));

  expect(requestsTo(phone, 'GET').map(read => read.headers)).toEqual([
    { Accept: 'application/json' },
    { Accept: 'application/json' },
  ]);
});

describe('a place tag that launches the app for the first time', () => {
  test('speaks at once, in the phone’s language', async () => {
    const phone = newPhone({ server: serverWith([BELL]) });
    phone.setLanguages(['de-AT']);
    phone.hold(placeTag(BELL));

    await launch(phone);

    expect(heard(phone)).toEqual([IN_GERMAN]);
  });

  test('leaves the introduction for afterwards', async () => {
    const phone = newPhone({ server: serverWith([BELL]) });
    phone.hold(placeTag(BELL));
    await launch(phone);

    await press('Back');

    expect(button('Next')).toBeOnTheScreen();
  });
});

describe('languages', () => {
  test('an item without the app’s language speaks its default one', async () => {
    const { phone, server } = await enterMuseum();
    server.putPlace({ ...BELL, text: { de: BELL.text.de }, defaultLang: 'de' });

    await scan(phone, placeTag(BELL));

    expect(heard(phone)).toEqual([IN_GERMAN]);
  });

  test.each([
    ['sv-SE', 'sv'],
    ['zh-TW', 'zh-Hant'],
    ['nb-NO', 'no'],
  ])('a phone in %s gets the venue’s %s', async (phoneLang, lang) => {
    const { phone, server } = await enterMuseum();
    phone.setLanguages([phoneLang]);
    server.putPlace({
      ...BELL,
      text: { ...BELL.text, 'zh-Hans': 'Simplified', [lang]: 'The right text' },
    });

    await scan(phone, placeTag(BELL));

    expect(screen.getByText('The right text')).toBeOnTheScreen();
  });

  test('another voice reads a language that has none', async () => {
    const { phone } = await enterMuseum({ noVoice: true });

    await scan(phone, placeTag(BELL));

    expect(heard(phone)).toEqual(['Spoke [default]: The fog bell']);
    expect(await screen.findByText(/has no voice/)).toBeOnTheScreen();
  });
});

describe('controls', () => {
  test('Stop ends the speech', async () => {
    const { phone } = await enterMuseum();
    await scan(phone, placeTag(MENU));

    await press('Stop');

    expect(phone.isSpeaking()).toBe(false);
  });

  test('Replay speaks the text again', async () => {
    const { phone } = await enterMuseum();
    await scan(phone, placeTag(BELL));
    await press('Stop');

    await press('Replay');

    expect(heard(phone)).toEqual([IN_ENGLISH, IN_ENGLISH]);
  });

  test('a menu is skipped through by paragraph', async () => {
    const { phone } = await enterMuseum();
    await scan(phone, placeTag(MENU));

    await press('Next paragraph');
    await press('Next paragraph');
    await press('Previous paragraph');

    expect(heard(phone)).toEqual([
      'Spoke [en]: Café menu',
      'Spoke [en]: Soups',
      'Spoke [en]: Fish soup',
      'Spoke [en]: Soups',
    ]);
  });

  test.each([
    ['one paragraph', BELL],
    ['several paragraphs', MENU],
  ])('Scan next reads another tag from a text of %s', async (_name, item) => {
    const { phone } = await enterMuseum();
    await scan(phone, placeTag(item));

    await press('Scan next');
    await hold(phone, textTag('Spare keys'));

    expect(heard(phone).at(-1)).toBe('Spoke [en]: Spare keys');
  });
});

describe('sections', () => {
  async function openSections() {
    const { phone } = await enterMuseum();
    await scan(phone, placeTag(MENU));
    await press('Sections, 2');
    phone.output.length = 0;
    return phone;
  }

  test('the text is read on from the chosen section', async () => {
    const phone = await openSections();

    await press('Desserts');
    await act(phone.finishSpeaking);

    expect(heard(phone)).toEqual([
      'Spoke [en]: Desserts',
      'Spoke [en]: Apple cake',
    ]);
    expect(button('Stop')).toBeOnTheScreen();
  });

  test('the speech stops, so that a screen reader can read the list', async () => {
    const phone = await openSections();

    expect(phone.isSpeaking()).toBe(false);
  });

  test('going back without a choice does not start the text again', async () => {
    const phone = await openSections();

    await press('Back');

    expect(heard(phone)).toEqual([]);
  });

  test('a text without headings offers none', async () => {
    const { phone } = await enterMuseum();

    await scan(phone, placeTag(BELL));

    expect(button(/^Sections/)).toBeNull();
  });

  test('a screen-reader user reaches the desserts of a long menu in a few gestures', async () => {
    const { phone, server } = await enterMuseum();
    const soups = 'Fish soup\n'.repeat(28);
    server.putPlace({
      ...MENU,
      text: { en: `# Soups\n${soups}# Desserts\nApple cake` },
    });
    const user = createScreenReaderUser(phone);
    await scanAndHear(phone, MENU);

    await user.activate('Jump to a section');
    await user.activate('Desserts');

    expect(user.gestures()).toBeLessThanOrEqual(9);
  });
});

test.each(['Language', 'Sections', 'More at this venue'])(
  'a later scan closes %s along with its place',
  async row => {
    const { phone } = await enterMuseum({ reading: 'always' });
    await hold(phone, placeTag(MENU));
    await press(new RegExp(`^${row}`));
    await hold(phone, placeTag(BELL));

    await press(/^Back/);

    expect(button('Scan tag')).toBeOnTheScreen();
  },
);

describe('a place that was left open in the background', () => {
  async function leaveBellOpen() {
    const { phone, server } = await enterMuseum();
    await scanAndHear(phone, BELL);
    await act(() => phone.setAppState('background'));
    phone.output.length = 0;
    return { phone, server };
  }

  test('does not speak by itself on return', async () => {
    const { phone } = await leaveBellOpen();

    await act(() => phone.setAppState('active'));

    expect(heard(phone)).toEqual([]);
  });

  test('replays the text as it has been edited since', async () => {
    const { phone, server } = await leaveBellOpen();
    server.putPlace({ ...BELL, text: { en: 'It is away for repair.' } });
    await act(() => phone.setAppState('active'));

    await press('Replay');
    await hearToEnd(phone);

    expect(heard(phone).at(-1)).toBe('Spoke [en]: It is away for repair.');
  });

  test('replays as a saved copy offline', async () => {
    const { phone } = await leaveBellOpen();
    await act(() => phone.set({ offline: true }));
    await act(() => phone.setAppState('active'));

    await press('Replay');

    expect(heard(phone).at(-1)).toMatch('Spoke [en]: Saved copy from');
  });

  test('says so if it has been hidden since', async () => {
    const { phone, server } = await leaveBellOpen();
    server.putPlace({ ...BELL, active: false });

    await act(() => phone.setAppState('active'));

    expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
  });
});

describe('a slow server', () => {
  async function awaitPlace() {
    const { phone, server } = await enterMuseum({ reading: 'always' });
    const answer = server.hangNext('GET /places');
    await hold(phone, placeTag(BELL));
    return { phone, answer };
  }

  test('a noticeable wait is announced', async () => {
    const { phone } = await awaitPlace();

    await wait(2000);

    expect(phone.output).toContain('Announced: Loading…');
  });

  test('a late answer does not speak once the app is in the background', async () => {
    const { phone, answer } = await awaitPlace();
    await act(() => phone.setAppState('background'));

    await act(answer);

    expect(heard(phone)).toEqual([]);
  });

  test('a late answer does not speak over a newer scan', async () => {
    const { phone, answer } = await awaitPlace();
    await hold(phone, textTag('Spare keys'));

    await act(answer);

    expect(heard(phone)).toEqual(['Spoke [en]: Spare keys']);
  });

  test('a late answer stays silent after Back', async () => {
    const { phone, answer } = await awaitPlace();
    await goHome();

    await act(answer);

    expect(heard(phone)).toEqual([]);
  });

  test('a late failure stays silent after a newer scan', async () => {
    const { phone } = await awaitPlace();
    await hold(phone, blankTag());

    await wait(8000);

    expect(phone.output.join('\n')).not.toMatch(/Loading|Connect/);
    expect(phone.cues).not.toContain('failed');
  });
});
