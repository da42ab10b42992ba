import { screen } from '@testing-library/react-native';

import { blankTag, textTag } from '@dev/standIns/tags';
import {
  act,
  choose,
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
  MENU,
  placeTag,
  serverWith,
} from '@dev/testing/places';
import { requestsTo } from '@dev/testing/sharing';

const IN_ENGLISH = 'Spoke [en]: It rang in fog.';
const IN_GERMAN = 'Spoke [de]: Sie läutete bei Nebel.';

test('a place tag shows its venue, title and text', async () => {
  const { phone } = await enterMuseum();

  await scan(phone, placeTag(BELL));

  expect(screen.getByText('Harbour Museum')).toBeOnTheScreen();
  expect(screen.getByText('The fog bell')).toBeOnTheScreen();
  expect(screen.getByText('It rang in fog.')).toBeOnTheScreen();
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

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });
});

describe('languages', () => {
  test('an item without the app’s language speaks its default one', async () => {
    const { phone, server } = await enterMuseum();
    server.putPlace({ ...BELL, text: { de: BELL.text.de }, defaultLang: 'de' });

    await scan(phone, placeTag(BELL));

    expect(heard(phone)).toEqual([IN_GERMAN]);
  });

  test('the language picked is spoken', async () => {
    const { phone } = await enterMuseum();
    await scan(phone, placeTag(BELL));

    await press(/^Language/);
    await choose('Deutsch');

    expect(heard(phone)).toEqual([IN_ENGLISH, IN_GERMAN]);
    expect(phone.isSpeaking()).toBe(true);
  });

  test('another voice reads a language that has none', async () => {
    const { phone } = await enterMuseum({ noVoice: true });

    await scan(phone, placeTag(BELL));

    expect(heard(phone)).toEqual(['Spoke [default]: It rang in fog.']);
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
      'Spoke [en]: Fish soup',
      'Spoke [en]: Apple cake',
      'Spoke [en]: Coffee',
      'Spoke [en]: Apple cake',
    ]);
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
