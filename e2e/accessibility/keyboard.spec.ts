import { expect, test } from '../support/fixtures';
import { finishOnboarding, scan } from '../support/journeys';

const WHOLLY = { ratio: 0.99 };

for (const name of ['Memo text', 'Title (optional)', 'Tag label']) {
  test(`at 200% text on a small screen, the keyboard hides neither Save nor ${name}`, async ({
    phone,
  }) => {
    await finishOnboarding(phone);
    await scan(phone, await phone.panel.newBlankTag());
    await phone.press('Type instead');
    await phone.panel.choose('Text size', '200%');
    await phone.panel.choose('Screen', '320×568');
    await phone.panel.region.getByLabel('Show a keyboard').check();
    const field = phone.app.getByRole('textbox', { name });

    await field.fill('Blood pressure pills, half a tablet every morning');

    await expect(phone.app.getByText('Keyboard')).toBeVisible();
    await expect(field).toBeInViewport(WHOLLY);
    await expect(phone.button('Save')).toBeInViewport(WHOLLY);
  });
}
