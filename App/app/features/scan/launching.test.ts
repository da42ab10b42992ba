import { screen } from '@testing-library/react-native';

import { textTag } from '@dev/standIns/tags';
import {
  act,
  button,
  heading,
  hold,
  kill,
  launch,
  newPhone,
  press,
} from '@dev/testing/driveApp';
import { heard } from '@dev/testing/journeys';
import { linkOf, openAppWith, PILLS, SOUP, tagOf } from '@dev/testing/memos';

async function closedPhoneWith(memos, options) {
  const phone = await openAppWith(memos, options);
  kill(phone);
  return phone;
}

/** Holds the next such call's answer back. Returns a function that lets it go on. */
function stall(storage, method, ...args) {
  const answer = storage[method](...args);
  let release;
  const released = new Promise(resolve => (release = resolve));
  jest.spyOn(storage, method).mockReturnValueOnce(released.then(() => answer));
  return release;
}

function stallLibrary(phone) {
  return stall(phone.services.storage, 'keys');
}

function stallSettings(phone) {
  return stall(phone.services.storage, 'get', 'persist:settings');
}

test.each(['always', 'systemSheet'])(
  'a tag launches the app and plays once (reading: %s)',
  async reading => {
    const phone = await closedPhoneWith([PILLS, SOUP], { reading });
    phone.hold(tagOf(PILLS));

    await launch(phone);

    expect(heard(phone)).toEqual(['Played: Pills']);
    expect(heading('Pills')).toBeOnTheScreen();
    expect(button('Pause')).toBeOnTheScreen();
  },
);

test('a text tag launches the app and is spoken', async () => {
  const phone = await closedPhoneWith([], { reading: 'always' });
  phone.hold(textTag('Spare keys'));

  await launch(phone);

  expect(heard(phone)).toEqual(['Spoke [en]: Spare keys']);
});

test('the launching tag plays once the library has loaded', async () => {
  const phone = await closedPhoneWith([PILLS]);
  const release = stallLibrary(phone);
  phone.hold(tagOf(PILLS));
  await launch(phone);

  await act(release);

  expect(heard(phone)).toEqual(['Played: Pills']);
});

test('the late answer for an earlier tag does not displace a later one', async () => {
  const phone = await closedPhoneWith([PILLS]);
  const release = stallLibrary(phone);
  await launch(phone);
  await hold(phone, tagOf(SOUP));
  await hold(phone, tagOf(PILLS));

  await act(release);

  expect(heading('Pills')).toBeOnTheScreen();
});

describe('while the settings are loading', () => {
  test('a link waits for them, then plays', async () => {
    const phone = await closedPhoneWith([PILLS]);
    const release = stallSettings(phone);
    await launch(phone);

    await act(() => phone.openLink(linkOf(PILLS)));
    expect(heard(phone)).toEqual([]);
    await act(release);

    expect(heard(phone)).toEqual(['Played: Pills']);
  });

  test('a link takes the place of the tag that launched the app', async () => {
    const phone = await closedPhoneWith([PILLS, SOUP]);
    const release = stallSettings(phone);
    phone.hold(tagOf(PILLS));
    await launch(phone);

    await act(() => phone.openLink(linkOf(SOUP)));
    await act(release);

    expect(heard(phone)).toEqual(['Played: Soup']);
  });

  test('the launching tag, touched again, still plays once', async () => {
    const phone = await closedPhoneWith([PILLS]);
    const release = stallSettings(phone);
    phone.hold(tagOf(PILLS));
    await launch(phone);

    await hold(phone, tagOf(PILLS));
    await act(release);

    expect(heard(phone)).toEqual(['Played: Pills']);
  });
});

test('a link plays in the open app, even on a phone without NFC', async () => {
  const phone = await openAppWith([PILLS], { nfc: 'absent' });

  await act(() => phone.openLink(linkOf(PILLS)));

  expect(heard(phone)).toEqual(['Played: Pills']);
});

test('onboarding waits behind a link on the first launch', async () => {
  const phone = newPhone();
  phone.openLink(linkOf(PILLS));
  await launch(phone);

  await press('Back');

  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
});
