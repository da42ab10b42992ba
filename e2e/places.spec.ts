import { expect, TAGS, test } from './support/fixtures';
import { finishOnboarding, goHome, openTab, scan } from './support/journeys';

const BELL = 'Spoke [en]: Sailors called it "Old Thunder".';

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('a place tag opens the closed app and speaks German', async ({
    phone,
  }) => {
    await phone.closeApp();

    await phone.hold(TAGS.harbourBell);

    await expect(
      phone.app.getByRole('heading', { name: 'Die Nebelglocke' }),
    ).toBeVisible();
    await expect(phone.lines(/^Spoke/)).toHaveText([
      'Spoke [de]: Die Nebelglocke',
      /^Spoke \[de\]: Die Seeleute nannten sie/,
    ]);
  });
});

test('a place heard before speaks in airplane mode', async ({ phone }) => {
  await finishOnboarding(phone);
  await scan(phone, TAGS.harbourBell);
  await expect(phone.lines(BELL)).toHaveCount(1);
  await goHome(phone);
  await phone.panel.turnOn('Offline');

  await scan(phone, TAGS.harbourBell);

  await expect(phone.app.getByText(/^Saved copy from/)).toBeVisible();
  await expect(phone.lines(BELL)).toHaveCount(2);
});

test('a venue never visited asks for the internet in airplane mode', async ({
  phone,
}) => {
  await finishOnboarding(phone);
  await phone.panel.turnOn('Offline');

  await scan(phone, TAGS.quayMenu);

  await expect(
    phone.app.getByText('Connect to the internet to hear this place'),
  ).toBeVisible();
});

test('one scan makes the rest of the venue speak in airplane mode', async ({
  phone,
}) => {
  await finishOnboarding(phone);
  const venue = phone.page.waitForResponse(/\/venues\/harbour-museum\//);
  await scan(phone, TAGS.harbourLens);
  await (await venue).finished();
  await goHome(phone);
  await phone.panel.turnOn('Offline');

  await scan(phone, TAGS.harbourBell);

  await expect(phone.lines(BELL)).toHaveCount(1);
});

test('a recent place can be heard in another of its languages', async ({
  phone,
}) => {
  await finishOnboarding(phone);
  await scan(phone, TAGS.harbourBell);
  await expect(phone.lines(BELL)).toHaveCount(1);
  await goHome(phone);
  await openTab(phone, 'Places');
  await phone.press(/^The fog bell/);

  await phone.press(/^Language/);
  await phone.tap(phone.app.getByRole('radio', { name: 'Français' }));

  await expect(phone.lines('Spoke [fr]: Les marins')).toHaveCount(1);
});

test('a venue’s other items can be heard without their tags in airplane mode', async ({
  phone,
}) => {
  await finishOnboarding(phone);
  await scan(phone, TAGS.harbourLens);
  await phone.press('More at this venue');
  await expect(phone.app.getByText('The fog bell')).toBeVisible();
  await phone.panel.turnOn('Offline');

  await phone.press('The fog bell');

  await expect(phone.lines(BELL)).toHaveCount(1);
});

test('Sections jumps to a menu’s desserts', async ({ phone }) => {
  await finishOnboarding(phone);
  await scan(phone, TAGS.quayMenu);
  await phone.press(/^Sections/);

  await phone.press('Desserts');

  await expect(phone.lines('Spoke [en]: Lemon tart')).toHaveCount(1);
});
