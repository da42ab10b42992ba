import { contrast, LEAST_CONTRAST, rgbOf } from '@dev/testing/sweep/contrast';

import { DARK, LIGHT } from './palettes';

const INKS = ['text', 'secondary', 'tint', 'destructive'];
const GROUNDS = ['page', 'card', 'tile'];
const PAIRS = [
  ...INKS.flatMap(ink => GROUNDS.map(ground => [ink, ground])),
  ['onPill', 'pill'],
  ['onPill', 'recordingPill'],
];

describe.each(Object.entries({ light: LIGHT, dark: DARK }))(
  'the %s palette',
  (_name, palette) => {
    const contrastOf = (ink, ground) =>
      contrast(rgbOf(palette[ink]), rgbOf(palette[ground]));

    test.each(PAIRS)('gives %s on %s a contrast of 7:1', (ink, ground) => {
      expect(contrastOf(ink, ground)).toBeGreaterThanOrEqual(LEAST_CONTRAST);
    });

    test('gives the outline of a button a contrast of 3:1', () => {
      expect(contrastOf('outline', 'page')).toBeGreaterThanOrEqual(3);
    });
  },
);
