import { screen } from '@testing-library/react-native';

import { blankTag } from '@dev/standIns/tags';
import { press, type } from '@dev/testing/driveApp';
import { openApp, scan } from '@dev/testing/journeys';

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
