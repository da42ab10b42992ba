import { screen } from '@testing-library/react-native';

import { hold, press } from '@dev/testing/driveApp';
import { heard } from '@dev/testing/journeys';
import { openShareScreen, replaceRecording } from '@dev/testing/sharing';

describe('after Replace on a locked memo that was sent nearby', () => {
  async function replaceLockedSentMemo() {
    const { phone, tag } = await openShareScreen();
    await press(/^Send to a nearby phone/);
    await press('Send 1 memo');
    await press('Back');
    await press('Back');
    await press('Lock tag');
    await hold(phone, tag);
    await replaceRecording(phone, 'Two pills');
    return phone;
  }

  test('the new recording is saved', async () => {
    const phone = await replaceLockedSentMemo();

    await press('Play');

    expect(heard(phone)).toEqual(['Played: Two pills']);
  });

  test('no tag is asked for', async () => {
    const phone = await replaceLockedSentMemo();

    expect(phone.isWaitingForTag()).toBe(false);
  });

  test('the memo says that other phones still hold the old version', async () => {
    await replaceLockedSentMemo();

    expect(screen.getByText(/still hold the old version/)).toBeOnTheScreen();
  });
});
