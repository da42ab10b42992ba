import { textTag } from '@dev/standIns/tags';

import { hold, openTab, press } from './driveApp';
import { heard, openApp } from './journeys';
import { createScreenReaderUser } from './screenReaderUser';

test('hearing a tag from My tags takes a swipe from the title and a double tap', async () => {
  const phone = await openApp();
  const user = createScreenReaderUser(phone);

  await user.activate('Scan tag');
  await hold(phone, textTag('Spare keys'));

  expect(heard(phone)).toEqual(['Spoke [en]: Spare keys']);
  expect(user.gestures()).toBe(2);
});

test('going back takes a swipe up from the title and a double tap', async () => {
  const phone = await openApp();
  await openTab('Settings');
  await press('Features');
  const user = createScreenReaderUser(phone);

  await user.activate('Back to Settings');

  expect(user.gestures()).toBe(2);
});

test('a control that the app has focused takes only a double tap', async () => {
  const phone = await openApp();
  await openTab('Settings');
  await press('Features');
  await press('Back to Settings');
  const user = createScreenReaderUser(phone);

  await user.activate('Features');

  expect(user.gestures()).toBe(1);
});
