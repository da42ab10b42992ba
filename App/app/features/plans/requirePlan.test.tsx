import { screen } from '@testing-library/react-native';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import { blankTag } from '@dev/standIns/tags';
import { act, heading, hold, press } from '@dev/testing/driveApp';
import { heard, openApp, scan } from '@dev/testing/journeys';
import { openAppWith, tagOf } from '@dev/testing/memos';

const memo = sampleMemo(1, { title: 'Eye drops' });

function openAppAfterTheTrial() {
  return openAppWith([memo], { entitlement: 'expired' });
}

async function chooseOnMemo(action: string) {
  const phone = await openAppAfterTheTrial();
  await press(/^Eye drops/);
  await press(new RegExp(`^${action}`));
  return phone;
}

test.each(['none', 'expired'])(
  'a blank tag opens the Paywall when the entitlement is %s',
  async entitlement => {
    const phone = await openApp({ entitlement });

    await scan(phone, blankTag());

    expect(heading('Keep recording')).toBeOnTheScreen();
  },
);

test('a memo plays without a plan', async () => {
  const phone = await openAppAfterTheTrial();

  await scan(phone, tagOf(memo));

  expect(heard(phone)).toEqual(['Played: Eye drops']);
});

test('a tag held over the Paywall plays in its place', async () => {
  const phone = await openAppAfterTheTrial();
  await scan(phone, blankTag());

  await hold(phone, tagOf(memo));

  expect(heading('Eye drops')).toBeOnTheScreen();
  expect(phone.playback()?.words).toBe('Eye drops');
});

describe('Not now', () => {
  test('returns to Home without a memo', async () => {
    const phone = await openApp({ entitlement: 'expired' });
    await scan(phone, blankTag());

    await press('Not now');

    expect(screen.getByText(/^No tags yet/)).toBeOnTheScreen();
  });

  test.each(['Replace recording', 'Lock tag', 'Move to a new tag'])(
    'drops %s',
    async action => {
      const phone = await chooseOnMemo(action);

      await press('Not now');

      expect(heading('Eye drops')).toBeOnTheScreen();
      expect(phone.isWaitingForTag()).toBe(false);
    },
  );
});

describe('a purchase goes on', () => {
  test('to Record for the tag that was scanned', async () => {
    const phone = await openApp({ entitlement: 'expired' });
    await scan(phone, blankTag());

    await press('Continue');

    expect(heading('New memo')).toBeOnTheScreen();
  });

  test('to Label several', async () => {
    await openApp({ entitlement: 'expired' });
    await press('Label several');

    await press('Continue');

    expect(heading('Label several')).toBeOnTheScreen();
  });

  test('to replace the recording', async () => {
    await chooseOnMemo('Replace recording');

    await press('Continue');

    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });

  test('to lock the tag', async () => {
    const phone = await chooseOnMemo('Lock tag');
    const tag = tagOf(memo);

    await press('Continue');
    await hold(phone, tag);

    expect(tag.locked).toBe(true);
  });

  test('to move the memo', async () => {
    const phone = await chooseOnMemo('Move to a new tag');

    await press('Continue');
    await hold(phone, blankTag());

    expect(phone.output).toContain(
      'Announced: The memo has moved to this tag.',
    );
  });
});

test('a memo touched while the plan is being checked is not covered by Record', async () => {
  const phone = await openAppWith([memo], { reading: 'always' });

  await act(() => {
    phone.hold(blankTag());
    phone.hold(tagOf(memo));
  });

  expect(heading('Eye drops')).toBeOnTheScreen();
});
