import { textStyle } from './typography';

/** From the smallest to the largest that an iPhone offers. */
const SCALES = [0.82, 1, 1.12, 1.35, 1.5, 1.79, 2, 2.64, 3.57];

function drawnSize(variant, scale) {
  return Math.round(textStyle(variant, 'en', scale).fontSize * scale);
}

test.each(SCALES)(
  'a title is larger than body text at a scale of %d',
  scale => {
    expect(drawnSize('title', scale)).toBeGreaterThan(drawnSize('body', scale));
  },
);

test.each(['clock', 'title', 'pill', 'reading'])(
  'asking for larger text never makes %s text smaller',
  variant => {
    const sizes = SCALES.map(scale => drawnSize(variant, scale));

    expect(sizes).toEqual([...sizes].sort((one, other) => one - other));
  },
);

test('body text doubles at 200%', () => {
  expect(drawnSize('body', 2)).toBe(40);
});

test.each(['el', 'ja-JP'])('text in %s is set in the system font', lang => {
  expect(textStyle('body', lang).fontFamily).toBeUndefined();
});
