import { invitationUrl } from '@tapeko/data/family/invitationLink';

import { TEST_ORIGIN } from '@dev/standIns/createTestPhone';
import { linkTag } from '@dev/standIns/tags';
import { act, heading } from '@dev/testing/driveApp';
import { openApp, scan } from '@dev/testing/journeys';

const INVITATION = invitationUrl(
  { id: 'a'.repeat(22), key: 'A'.repeat(43) },
  TEST_ORIGIN,
);

test('an invitation’s link opens the screen for joining a family', async () => {
  const phone = await openApp();

  await act(() => phone.openLink(INVITATION));

  expect(heading('Family invitation')).toBeOnTheScreen();
});

test('an invitation on a tag is a web link like any other', async () => {
  const phone = await openApp();

  await scan(phone, linkTag(INVITATION));

  expect(heading('New memo')).toBeOnTheScreen();
});
