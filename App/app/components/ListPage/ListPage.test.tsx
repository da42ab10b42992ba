import { labelTag } from '@dev/testing/journeys';
import { memoRows, openAppWith, PILLS, SOUP } from '@dev/testing/memos';

test('a row that is added at the top is also read first', async () => {
  const phone = await openAppWith([PILLS, SOUP]);

  await labelTag(phone, 'Eye drops');

  const names = memoRows().map(
    row => row.props.accessibilityLabel.split(',')[0],
  );
  expect(names).toEqual(['Eye drops', 'Soup', 'Pills']);
});
