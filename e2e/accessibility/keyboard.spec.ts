import { expect, test } from '../support/fixtures';
import { finishOnboarding, labelTag, scan } from '../support/journeys';
import type { Phone } from '../support/Phone';

const WHOLLY = { ratio: 0.99 };

/** Each is opened from Home. */
const FORMS = [
  {
    title: 'New memo',
    fields: ['Memo text', 'Title (optional)', 'Tag label'],
    async open(phone: Phone) {
      await scan(phone, await phone.panel.newBlankTag());
      await phone.press('Type instead');
    },
  },
  {
    title: 'Edit title',
    fields: ['Title (optional)', 'Tag label'],
    async open(phone: Phone) {
      await labelTag(phone, 'Pills');
      await phone.press(/^Pills,/);
      await phone.press('Edit title');
    },
  },
  {
    title: 'Label several',
    fields: ['Memo text', 'Tag label'],
    async open(phone: Phone) {
      await phone.press('Label several');
      await phone.press('Type instead');
    },
  },
];

for (const { title, fields, open } of FORMS) {
  for (const name of fields) {
    test(`at 200% text on a small screen, the keyboard hides neither Save nor ${name}: ${title}`, async ({
      phone,
    }) => {
      await finishOnboarding(phone);
      await open(phone);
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
}
