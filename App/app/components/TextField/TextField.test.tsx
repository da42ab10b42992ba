import { screen } from '@testing-library/react-native';

import { blankTag } from '@dev/standIns/tags';
import { press, type } from '@dev/testing/driveApp';
import { lastAnnouncement, openApp, scan } from '@dev/testing/journeys';

test('a line break pasted into a title becomes a space', async () => {
  await scan(await openApp(), blankTag());

  await type('Title (optional)', 'Lentil\r\nsoup');

  expect(screen.getByLabelText('Title (optional)')).toHaveProp(
    'value',
    'Lentil soup',
  );
});

test('a typed memo keeps its line breaks', async () => {
  await scan(await openApp(), blankTag());
  await press('Type instead');

  await type('Memo text', 'Lentil\nsoup');

  expect(screen.getByLabelText('Memo text')).toHaveProp(
    'value',
    'Lentil\nsoup',
  );
});

test('text beyond the limit is cut, but not through an emoji', async () => {
  await scan(await openApp(), blankTag());

  await type('Title (optional)', `${'a'.repeat(59)}💊`);

  expect(screen.getByLabelText('Title (optional)')).toHaveProp(
    'value',
    'a'.repeat(59),
  );
});

test('a typed memo says that a paste of over 5,000 characters was cut', async () => {
  const phone = await openApp();
  await scan(phone, blankTag());
  await press('Type instead');

  await type('Memo text', 'a'.repeat(5001));

  expect(lastAnnouncement(phone)).toMatch(/^The text was cut at 5,?000 /);
});

test('a field shows and announces that its text was cut', async () => {
  const phone = await openApp();
  await scan(phone, blankTag());

  await type('Title (optional)', 'a'.repeat(61));

  expect(
    screen.getByText('The text was cut at 60 characters.'),
  ).toBeOnTheScreen();
  expect(lastAnnouncement(phone)).toBe('The text was cut at 60 characters.');
});
