import { contrast, rgbOf } from '@dev/testing/accessibilityAudit/contrast';

import { DARK, LIGHT } from './palettes';
import { TILE_COLORS } from './tileColors';

const TEXT_ON_BACKGROUND = [
  ...['text', 'secondary', 'tint', 'destructive'].flatMap(color => [
    [color, 'page'],
    [color, 'card'],
  ]),
  ['tint', 'tonal'],
  ['text', 'plain'],
  ['onSoon', 'soon'],
  ['onPast', 'past'],
  ['onPill', 'pill'],
  ['onPill', 'recordingPill'],
];

function contrastOf(one, other) {
  return contrast(rgbOf(one), rgbOf(other));
}

describe.each(Object.entries({ light: LIGHT, dark: DARK }))(
  'the %s palette',
  (_name, palette) => {
    test.each(TEXT_ON_BACKGROUND)(
      'gives %s on %s a contrast of 7:1',
      (color, background) => {
        expect(
          contrastOf(palette[color], palette[background]),
        ).toBeGreaterThanOrEqual(7);
      },
    );

    test('gives a green tick a contrast of 4.5:1', () => {
      expect(contrastOf(palette.success, palette.page)).toBeGreaterThanOrEqual(
        4.5,
      );
    });

    test('gives the outline of a field a contrast of 3:1', () => {
      expect(contrastOf(palette.outline, palette.page)).toBeGreaterThanOrEqual(
        3,
      );
    });
  },
);

test.each(Object.entries(TILE_COLORS))(
  'the icon on a %s tile has a contrast of 4.5:1',
  (_name, tile) => {
    expect(contrastOf(LIGHT.onTile, tile)).toBeGreaterThanOrEqual(4.5);
  },
);
