import { fireEvent, screen } from '@testing-library/react-native';

import { blankTag, linkTag, textTag } from '@dev/standIns/tags';
import {
  act,
  button,
  choose,
  heading,
  hold,
  press,
  type,
  wait,
} from '@dev/testing/driveApp';
import {
  goHome,
  heard,
  recordTake,
  saveTo,
  say,
  scan,
} from '@dev/testing/journeys';
import { openAppWith, PILLS, SOUP } from '@dev/testing/memos';
import {
  openRecord,
  openRecordWithTake,
  rescan,
  storedMemos,
} from '@dev/testing/recording';
import { createScreenReaderUser } from '@dev/testing/screenReaderUser';

describe('a spoken memo', () => {
  test('saving opens the memo and announces it', async () => {
    const { phone, tag } = await openRecordWithTake('One a day');
    await type('Title (optional)', 'Aspirin');

    await saveTo(phone, tag);

    expect(screen.getByRole('heading', { name: 'Aspirin' })).toBeOnTheScreen();
    expect(phone.output).toContain('Announced: Saved: Aspirin');
  });

  test('the tag label is saved with it', async () => {
    const { phone, tag } = await openRecordWithTake('Lentil soup');
    await type('Tag label', 'Freezer');

    await saveTo(phone, tag);
    await goHome();

    expect(button(/Freezer/)).toBeOnTheScreen();
  });

  test('a use-by date can be set before saving', async () => {
    const { phone, tag } = await openRecordWithTake('Lentil soup');
    await press(/^Use-by date/);
    await choose(/^In 3 months/);

    await saveTo(phone, tag);

    expect(await storedMemos(phone)).toMatchObject([{ useBy: '2027-04-07' }]);
  });

  test('the fields are hidden while recording', async () => {
    const { phone } = await openRecord();

    await say(phone, 'Aspirin');

    expect(screen.queryByLabelText('Tag label')).toBeNull();
  });

  test('the take can be heard before saving', async () => {
    const { phone } = await openRecordWithTake('Aspirin');

    await press('Listen');

    expect(heard(phone)).toEqual(['Played: Aspirin']);
  });

  test('a trial that ends while recording does not stop the save', async () => {
    const { phone, tag } = await openRecordWithTake('Aspirin');
    await act(() => phone.set({ entitlement: 'expired' }));

    await saveTo(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
  });

  test('Record says what saving will erase', async () => {
    const warning = 'Saving will erase what this tag holds: a web link.';

    const { phone } = await openRecord({ tag: linkTag('https://example.org') });

    expect(screen.getByText(warning)).toBeOnTheScreen();
    expect(phone.output).toContain(`Announced: ${warning}`);
  });
});

describe('a typed memo', () => {
  test('its tag speaks the text', async () => {
    const { phone, tag } = await openRecord();
    await press('Type instead');
    await type('Memo text', 'Two at night');

    await saveTo(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Spoke [en]: Two at night']);
  });

  test('keeps the language that it was typed in', async () => {
    const { phone, tag } = await openRecord();
    await press('Type instead');
    await type('Memo text', 'Two at night');

    await saveTo(phone, tag);

    expect(await storedMemos(phone)).toMatchObject([{ textLang: 'en' }]);
  });

  test('spaces alone are refused before a tag is asked for', async () => {
    const { phone } = await openRecord();
    await press('Type instead');
    await type('Memo text', '  ');

    await press('Save');

    expect(phone.output).toContain('Announced: Type the memo’s text first.');
    expect(phone.isWaitingForTag()).toBe(false);
  });

  test('the user can go back to speaking', async () => {
    const { phone, tag } = await openRecord();
    await press('Type instead');

    await press('Speak instead');
    await recordTake(phone, 'Aspirin');
    await saveTo(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
  });
});

describe('with the microphone denied', () => {
  test('Record shows and announces why it cannot record', async () => {
    const { phone } = await openRecord({ microphoneDenied: true });

    expect(
      screen.getByText(/not allowed to use the microphone/),
    ).toBeOnTheScreen();
    expect(phone.output).toContainEqual(
      expect.stringMatching(/^Announced: Tapeko is not allowed/),
    );
  });

  test('the big button opens the settings', async () => {
    const { phone } = await openRecord({ microphoneDenied: true });

    await press('Open settings');

    expect(phone.output).toContain('Opened: microphone settings');
  });

  test('Record is ready once the user comes back having allowed it', async () => {
    const { phone } = await openRecord({ microphoneDenied: true });
    await act(() => phone.setAppState('background'));
    phone.set({ microphoneDenied: false });

    await act(() => phone.setAppState('active'));

    expect(button('Record')).toBeOnTheScreen();
  });
});

test('a scan sheet that closes behind the microphone’s dialog is no refusal', async () => {
  const phone = await openAppWith([], { microphoneDenied: true });
  phone.services.microphone.request = () => new Promise(() => {});
  await scan(phone, blankTag());

  await act(() => phone.setAppState('active'));

  expect(button('Open settings')).toBeNull();
});

describe('tag label suggestions', () => {
  async function editLabel(text) {
    const phone = await openAppWith([PILLS, SOUP]);
    await scan(phone, blankTag());
    await act(() => fireEvent(screen.getByLabelText('Tag label'), 'focus'));
    await type('Tag label', text);
  }

  test('match what is typed', async () => {
    await editLabel('fre');

    expect(button('Freezer')).toBeOnTheScreen();
    expect(button('Bathroom')).toBeNull();
  });

  test('fill the field in one press', async () => {
    await editLabel('fre');

    await press('Freezer');

    expect(screen.getByLabelText('Tag label')).toHaveDisplayValue('Freezer');
  });

  test('go when the user leaves the field', async () => {
    await editLabel('fre');

    await act(() => fireEvent(screen.getByLabelText('Tag label'), 'blur'));
    await wait(1000);

    expect(button('Freezer')).toBeNull();
  });
});

describe('another tag', () => {
  test('is an ordinary scan while Record is empty', async () => {
    const { phone } = await openRecord({ reading: 'always' });

    await hold(phone, textTag('Spare keys'));

    expect(heard(phone)).toEqual(['Spoke [en]: Spare keys']);
  });

  test('takes the place of an empty Record, so screens do not pile up', async () => {
    const { phone } = await openRecord({ reading: 'always' });
    await hold(phone, blankTag());

    await press('Cancel');

    expect(heading('My tags')).toBeOnTheScreen();
  });

  test('is not played while there is a take to lose', async () => {
    const { phone } = await openRecord({ reading: 'always' });
    await say(phone, 'Aspirin');

    await hold(phone, textTag('Spare keys'));

    expect(heard(phone)).toEqual([]);
    expect(phone.isRecording()).toBe(true);
  });
});

test.each([
  ['Android', 2, 'always', ['Stop']],
  ['an iPhone', 3, 'systemSheet', ['Stop', 'Save']],
])(
  'making a memo on %s takes %i gestures',
  async (_name, gestures, reading, lastButtons) => {
    const { phone, tag } = await openRecord({ reading });
    const user = createScreenReaderUser(phone);

    await user.activate('Record');
    await act(() => phone.speakIntoMicrophone('Aspirin'));
    for (const name of lastButtons) await user.activate(name);
    await hold(phone, tag);

    expect(await storedMemos(phone)).toHaveLength(1);
    expect(user.gestures()).toBe(gestures);
  },
);
