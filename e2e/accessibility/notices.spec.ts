import { expect, test } from '../support/fixtures';
import { finishOnboarding } from '../support/journeys';

test('at 200% text, an error far from its button is scrolled into view', async ({
  phone,
}) => {
  await finishOnboarding(phone);
  await phone.panel.choose('Entitlement state', 'Expired');
  await phone.panel.choose('Text size', '200%');
  await phone.panel.choose('Screen', '320×568');
  await phone.press('Label several');

  await phone.press('Restore purchases');

  await expect(phone.app.getByText(/^No paid plan was found/)).toBeInViewport({
    ratio: 0.9,
  });
});
