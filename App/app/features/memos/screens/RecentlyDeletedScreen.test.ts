import { millisecondsInDay } from 'date-fns/constants';

import { button, openTab, press, wait } from '@dev/testing/driveApp';
import { openMemo, PILLS } from '@dev/testing/memos';

test('"Deleted today" changes at midnight', async () => {
  await openMemo(PILLS);
  await press(/^Delete/);
  await openTab('Settings');
  await press('Recently deleted');

  await wait(millisecondsInDay);

  expect(button(/^Pills.+Deleted yesterday/)).toBeOnTheScreen();
});
