import { act, button, heading, hold } from '@dev/testing/driveApp';
import { heard, scan } from '@dev/testing/journeys';
import { openAppWith, PILLS, SOUP, tagOf } from '@dev/testing/memos';
import { createScreenReaderUser } from '@dev/testing/screenReaderUser';

/** On the soup's screen, having heard it to its end. */
async function hearSoup(options = {}) {
  const phone = await openAppWith(
    [{ ...SOUP, useBy: '2027-09-30' }, PILLS],
    options,
  );
  await scan(phone, tagOf(SOUP));
  await act(phone.finishPlaying);
  return { phone, user: createScreenReaderUser(phone) };
}

test('hearing a memo again takes one gesture', async () => {
  const { phone, user } = await hearSoup();

  await user.activate('Play');

  expect(heard(phone)).toEqual(['Played: Soup', 'Played: Soup']);
  expect(user.gestures()).toBe(1);
});

test('hearing the next box on an iPhone takes two gestures', async () => {
  const { phone, user } = await hearSoup({ reading: 'systemSheet' });

  await user.activate('Scan next');
  await hold(phone, tagOf(PILLS));

  expect(phone.playback().words).toBe('Pills');
  expect(user.gestures()).toBe(2);
});

test('giving a box new contents takes six gestures', async () => {
  const { phone, user } = await hearSoup();

  await user.activate('New contents');
  await user.activate('Record');
  await act(() => phone.speakIntoMicrophone('Fish pie'));
  await user.activate('Stop');
  await user.activate('Save');

  expect(heading('Freezer 1')).toBeOnTheScreen();
  expect(user.gestures()).toBe(6);
});

test('setting a date three months away takes at most fourteen gestures', async () => {
  const { user } = await hearSoup();

  await user.activate(/^Use-by date/);
  await user.activate(/^In 3 months/);

  expect(button('Use-by date, 7 April')).toBeOnTheScreen();
  expect(user.gestures()).toBeLessThanOrEqual(14);
});
