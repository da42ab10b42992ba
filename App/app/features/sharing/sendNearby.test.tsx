import { screen } from '@testing-library/react-native';

import { indexIn, leaveSettings, restore } from '@dev/testing/backup';
import { happen, hold, press, restart } from '@dev/testing/driveApp';
import { heard, labelTag, scan } from '@dev/testing/journeys';
import { openAppWith, PILLS, SOUP } from '@dev/testing/memos';
import {
  openOnePill,
  openOtherPhone,
  openShareScreen,
  replaceRecording,
  requestsTo,
  shareMemo,
} from '@dev/testing/sharing';
import { removeAudio } from '@app/features/memos/audioFiles';

const STILL_OLD = /still hold the old version/;

/** From the Share screen to Memo Detail. */
async function sendMemo() {
  await press(/^Send to a nearby phone/);
  await press('Send 1 memo');
  await press('Back');
  await press('Back');
}

/** Another phone, offline and with no plan, opens each file that was sent. */
async function receiveFrom(sender) {
  const receiver = await openOtherPhone(sender, {
    offline: true,
    entitlement: 'expired',
  });
  for (const file of sender.sentFiles) {
    await restore(receiver, file);
    await leaveSettings();
  }
  return receiver;
}

test('a sent memo’s tag plays on the other phone, offline and free', async () => {
  const { phone, tag } = await openShareScreen();
  await sendMemo();
  const receiver = await receiveFrom(phone);

  await scan(receiver, tag);

  expect(heard(receiver)).toEqual(['Played: One pill']);
});

describe('the file', () => {
  test('holds no share key and no share id', async () => {
    const { server, phone } = await shareMemo();
    const [upload] = requestsTo(phone, 'POST /shares');

    await sendMemo();

    const index = JSON.stringify(indexIn(phone.sentFiles[0]));
    expect(index).not.toContain(upload.headers['Share-Key']);
    expect(index).not.toContain(server.liveShares()[0].shareId);
  });

  test('holds the chosen memos and no other', async () => {
    const { phone } = await openShareScreen();
    await restart(phone);
    await labelTag(phone, 'Eye drops');
    await labelTag(phone, 'Diary');
    await openOnePill();
    await press('Share');
    await press(/^Send to a nearby phone/);

    await press('Eye drops', 'checkbox');
    await press('Send 2 memos');

    const { memos } = indexIn(phone.sentFiles[0]);
    expect(memos.map(memo => memo.title)).toEqual(['One pill', 'Eye drops']);
  });
});

describe('a memo whose recording is gone', () => {
  const LEFT_OUT = 'Left out because the recording is missing: Soup.';

  async function sendPillsAndMissingSoup() {
    const phone = await openAppWith([PILLS, SOUP]);
    await removeAudio(phone.services.files, [SOUP.audioPath]);
    await press(/^Pills/);
    await press('Share');
    await press(/^Send to a nearby phone/);
    await press(/^Soup/, 'checkbox');
    await press('Send 2 memos');
    return phone;
  }

  test('is announced as left out', async () => {
    const phone = await sendPillsAndMissingSoup();

    expect(phone.output).toContain(`Announced: ${LEFT_OUT}`);
  });

  test('is shown as left out', async () => {
    await sendPillsAndMissingSoup();

    expect(screen.getByText(LEFT_OUT)).toBeOnTheScreen();
  });

  test('is no longer named once the others are sent without it', async () => {
    await sendPillsAndMissingSoup();
    await press(/^Soup/, 'checkbox');

    await press('Send 1 memo');

    expect(screen.queryByText(LEFT_OUT)).toBeNull();
  });
});

test('sending with nothing chosen asks for a memo', async () => {
  await openShareScreen();
  await press(/^Send to a nearby phone/);
  await press('One pill', 'checkbox');

  await press('Send 0 memos');

  expect(screen.getByText('Choose at least one memo.')).toBeOnTheScreen();
});

test('a memo whose tag holds a share link says where its copy will play', async () => {
  await shareMemo();

  await press(/^Send to a nearby phone/);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(
    /only from its list/,
  );
});

describe('after Replace', () => {
  async function replaceSentMemo() {
    const { phone, tag } = await openShareScreen();
    await sendMemo();
    await replaceRecording(phone, 'Two pills');
    return { phone, tag };
  }

  test('a fresh token silences the old copy', async () => {
    const { phone, tag } = await replaceSentMemo();
    phone.answerAlerts(false);
    await hold(phone, tag);
    const receiver = await receiveFrom(phone);

    await scan(receiver, tag);

    expect(heard(receiver)).toEqual([]);
    expect(screen.getByText(/belongs to another phone/)).toBeOnTheScreen();
  });

  test('sending again makes the tag play the new recording there', async () => {
    const { phone, tag } = await replaceSentMemo();
    await hold(phone, tag);
    const receiver = await receiveFrom(phone);

    await scan(receiver, tag);

    expect(heard(receiver)).toEqual(['Played: Two pills']);
  });

  test('without the tag, the new recording is saved all the same', async () => {
    const { phone } = await replaceSentMemo();
    await happen(() => phone.failScan('cancelled'));

    await press('Play');

    expect(heard(phone)).toEqual(['Played: Two pills']);
  });

  test('without the tag, the memo says that others hold the old version', async () => {
    const { phone } = await replaceSentMemo();

    await happen(() => phone.failScan('cancelled'));

    expect(screen.getByText(STILL_OLD)).toBeOnTheScreen();
  });

  test('the tag can be given its fresh token later', async () => {
    const { phone, tag } = await replaceSentMemo();
    const oldBytes = [...tag.bytes];
    await happen(() => phone.failScan('cancelled'));

    await press('Update other phones');
    await hold(phone, tag);

    expect(tag.bytes).not.toEqual(oldBytes);
    expect(screen.queryByText(STILL_OLD)).toBeNull();
  });

  test('a tag that holds a share link is not asked for', async () => {
    const { phone } = await shareMemo();
    await sendMemo();

    await replaceRecording(phone, 'Two pills');

    expect(phone.isWaitingForTag()).toBe(false);
  });
});
