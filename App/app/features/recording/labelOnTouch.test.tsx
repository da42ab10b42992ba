import { screen } from '@testing-library/react-native';

import { blankTag, linkTag, textTag, unformattedTag } from '@dev/standIns/tags';
import { hold, wait } from '@dev/testing/driveApp';
import { button, openLabelSeveral, say } from '@dev/testing/recording';

describe('a tag touched while speaking', () => {
  test.each([
    ['text', textTag('Spare keys')],
    ['a web link', linkTag('https://example.org')],
  ])(
    'is left alone, with only a vibration, if it holds %s',
    async (_content, tag) => {
      const phone = await openLabelSeveral();
      const before = [...tag.bytes];
      await say(phone, 'Rice');

      await hold(phone, tag);

      expect(tag.bytes).toEqual(before);
      expect(phone.vibrations.at(-1)).toBe('failed');
      expect(phone.cues).toEqual(['started']);
    },
  );

  test('gives no sound until it is written', async () => {
    const phone = await openLabelSeveral();

    await say(phone, 'Rice');
    await hold(phone, blankTag());

    expect(phone.cues).toEqual(['started', 'saved']);
  });

  test('is still awaited after a used tag and a long take', async () => {
    const phone = await openLabelSeveral();
    await say(phone, 'A recipe');
    await hold(phone, textTag('Spare keys'));
    await wait(90_000);

    await hold(phone, blankTag());

    expect(screen.getByText('1 memo saved')).toBeOnTheScreen();
  });

  test('leaves the take ready to save if it slips away', async () => {
    const phone = await openLabelSeveral();
    await say(phone, 'Rice');
    phone.set({ slip: 'erased' });

    await hold(phone, blankTag());

    expect(button('Save')).toBeOnTheScreen();
    expect(phone.output.at(-1)).toMatch(/^Announced: Write failed/);
  });

  test('is saved on a second hold if it is unformatted', async () => {
    const phone = await openLabelSeveral();
    const tag = unformattedTag();
    await say(phone, 'Rice');

    await hold(phone, tag);
    await hold(phone, tag);

    expect(screen.getByText('1 memo saved')).toBeOnTheScreen();
  });

  test('does not pass its memo to the next box if that second hold is missed', async () => {
    const phone = await openLabelSeveral();
    const nextBox = blankTag();
    await say(phone, 'Rice');
    await hold(phone, unformattedTag());

    await hold(phone, nextBox);

    expect(nextBox.bytes).toEqual([]);
  });
});
