import { textStyle } from './typography';

/** From the smallest to the largest that an iPhone offers. */
const SCALES = [0.82, 1, 1.12, 1.35, 1.5, 1.79, 2, 2.64, 3.57];

function fontSize(variant, scale) {
  return textStyle(variant, 'en', scale).fontSize;
}

test.each(SCALES)(
  'a title is a quarter larger than body text at a scale of %d',
  scale => {
    expect(fontSize('title', scale)).toBeGreaterThan(
      1.25 * fontSize('body', scale),
    );
  },
);

test.each(SCALES)('body text follows a scale of %d in full', scale => {
  expect(fontSize('body', scale)).toBeCloseTo(20 * scale);
});

test.each(['el', 'ja-JP'])('text in %s is set in the system font', lang => {
  expect(textStyle('body', lang, 1).fontFamily).toBeUndefined();
});
