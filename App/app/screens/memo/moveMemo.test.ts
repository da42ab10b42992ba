import { blankTag } from '@dev/standIns/tags';
import { hold, press } from '@dev/testing/driveApp';
import { openMemo, PILLS } from '@dev/testing/memos';

const SENT_PILLS = { ...PILLS, nearby: 'sent' };

async function move(memo) {
  const phone = await openMemo(memo);
  await press('Move to a new tag');
  await hold(phone, blankTag());
  return phone;
}

test('Move warns that the old tag may still play on phones that were sent the memo', async () => {
  const phone = await move(SENT_PILLS);

  expect(phone.alerts[0].message).toContain('may still play their copy');
});

test('after a move, a memo that was sent nearby can be sent again', async () => {
  const phone = await move(SENT_PILLS);

  expect(phone.sentFiles).toMatchObject([{ name: 'Tapeko-memos.zip' }]);
});

test('a memo that was never sent moves with one question', async () => {
  const phone = await move(PILLS);

  expect(phone.alerts).toHaveLength(1);
});

test('a move that is declined offers nothing more', async () => {
  const phone = await openMemo(SENT_PILLS);
  phone.answerAlerts(false);

  await press('Move to a new tag');

  expect(phone.alerts).toHaveLength(1);
});
