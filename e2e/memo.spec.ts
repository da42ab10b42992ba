import { expect, test } from './support/fixtures';
import {
  finishOnboarding,
  goHome,
  holdWhenAsked,
  labelTag,
  recordTake,
  scan,
} from './support/journeys';
import { typeWithLeastRoom, WHOLLY } from './support/keyboard';

const TITLE = 'Blood pressure pills';
const ROW = /^Blood pressure pills/;

test.beforeEach(({ phone }) => finishOnboarding(phone));

test('a locked tag is reported read-only and fails a later write', async ({
  phone,
}) => {
  const tag = await labelTag(phone, TITLE);
  await phone.press(ROW);
  await phone.press('Lock tag');
  await phone.answerAlert('Lock');
  await holdWhenAsked(phone, tag);
  await expect(phone.lines(/^Announced: .*now read-only/)).toBeVisible();
  await goHome(phone);
  await scan(phone, await phone.panel.newBlankTag());
  await recordTake(phone);

  await phone.press('Save');
  await holdWhenAsked(phone, tag);

  await expect(
    phone.app.getByText('Write failed, hold still and try again'),
  ).toBeVisible();
});

for (const name of ['Title (optional)', 'Tag label']) {
  test(`in Edit title, the keyboard hides neither Save nor ${name}`, async ({
    phone,
  }) => {
    await labelTag(phone, TITLE);
    await phone.press(ROW);
    await phone.press('Edit title and label');

    const field = await typeWithLeastRoom(phone, name);

    await expect(field).toBeInViewport(WHOLLY);
    await expect(phone.button('Save')).toBeInViewport(WHOLLY);
  });
}
