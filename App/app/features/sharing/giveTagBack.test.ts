import { screen } from '@testing-library/react-native';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import { blankTag, lockedTag } from '@dev/standIns/tags';
import { button, hold, press, restart } from '@dev/testing/driveApp';
import { createRelative } from '@dev/testing/family';
import { join, openInvitation } from '@dev/testing/familyJourneys';
import { heard, scan } from '@dev/testing/journeys';
import { openAppWith, PILLS, SOUP, tagOf } from '@dev/testing/memos';
import { putShare } from '@dev/testing/sharing';

const GIVE_BACK = /^Give this tag back.*Pills/;

/** The phone has "Pills" as a backup made before the share left it. */
async function restoreFromBeforeShare() {
  const server = createTestServer();
  const { tag, revoke } = await putShare(server);
  const phone = await openAppWith([PILLS], { server });
  return { phone, tag, revoke };
}

test('a tag is given back by writing its memo’s own link', async () => {
  const { phone, tag } = await restoreFromBeforeShare();
  await scan(phone, tag);

  await press(GIVE_BACK);
  await hold(phone, tag);

  expect(tag.bytes).toEqual(tagOf(PILLS).bytes);
});

test('a locked tag that is given back plays its memo', async () => {
  const { phone, tag } = await restoreFromBeforeShare();
  await scan(phone, lockedTag(tag));
  await press(GIVE_BACK);
  await restart(phone);

  await scan(phone, lockedTag(tag));

  expect(heard(phone).at(-1)).toBe('Played: Pills');
});

test('the offer also stands once the share is revoked', async () => {
  const { phone, tag, revoke } = await restoreFromBeforeShare();
  await revoke();

  await scan(phone, tag);

  expect(button(GIVE_BACK)).toBeOnTheScreen();
});

test('a memo is never played because of its UID alone', async () => {
  const { phone, tag } = await restoreFromBeforeShare();

  await scan(phone, tag);

  expect(heard(phone)).not.toContain('Played: Pills');
});

test('nothing is written to a different tag', async () => {
  const { phone, tag } = await restoreFromBeforeShare();
  const other = blankTag();
  await scan(phone, tag);
  await press(GIVE_BACK);

  await hold(phone, other);

  expect(other.bytes).toEqual([]);
});

test('someone else’s shared tag gets no offer', async () => {
  const { phone, tag } = await restoreFromBeforeShare();

  await scan(phone, { ...tag, uid: SOUP.tagUid });

  expect(button(/^Give this tag back/)).toBeNull();
});

test('the offer does not appear once the share turns out to be the family’s', async () => {
  const server = createTestServer();
  const { memo, tag } = await putShare(server);
  const dad = await createRelative('Dad', server, [memo]);
  await dad.startFamily();
  const phone = await openAppWith([], { server });
  await scan(phone, tag);

  await openInvitation(phone, await dad.invite());
  await join();

  expect(
    screen.queryByText('Give this tag back', { includeHiddenElements: true }),
  ).toBeNull();
});
