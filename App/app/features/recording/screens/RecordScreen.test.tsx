import { screen } from '@testing-library/react-native';

import { linkTag, textTag } from '@dev/standIns/tags';
import { act, button, hold, press, type } from '@dev/testing/driveApp';
import { goHome, heard, recordTake, saveTo } from '@dev/testing/journeys';
import { openRecord, openRecordWithTake, rescan } from '@dev/testing/recording';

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

  test('a tag touched while Record is open is ignored', async () => {
    const { phone } = await openRecord({ reading: 'always' });

    await hold(phone, textTag('Spare keys'));

    expect(heard(phone)).toEqual([]);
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
    phone.set({ microphoneDenied: false });

    await act(() => phone.setAppState('active'));

    expect(button('Record')).toBeOnTheScreen();
  });
});

test('a tag touched before Save gets a reminder to press Save', async () => {
  const { phone, tag } = await openRecordWithTake('Aspirin', {
    reading: 'always',
  });

  await hold(phone, tag);

  expect(phone.output.at(-1)).toMatch(/^Announced: Press Save first/);
});
