import AxeBuilder from '@axe-core/playwright';

import { LIGHT } from '../../App/app/theme/palettes';
import {
  contrast,
  MIN_TEXT_CONTRAST,
  rgbOf,
} from '../../App/dev/testing/accessibilityAudit/contrast';
import type { Phone } from '../support/Phone';
import type { Box, MeasuredView, Measures } from './measureScreen';

export const PILL_COLORS = [LIGHT.pill, LIGHT.recordingPill].map(rgbOf);

const MIN_TARGET = 64;
const MIN_PILL = 96;
/** Fixed bars must leave at least this much of the screen for reading. */
const MIN_SCROLLING_FRACTION = 0.6;
const ROUNDING = 0.5;

function isWithin(inner: Box, outer: Box) {
  return (
    inner.left >= outer.left - ROUNDING &&
    inner.top >= outer.top - ROUNDING &&
    inner.right <= outer.right + ROUNDING &&
    inner.bottom <= outer.bottom + ROUNDING
  );
}

function overlaps(one: Box, other: Box) {
  const width =
    Math.min(one.right, other.right) - Math.max(one.left, other.left);
  const height =
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
  return width > ROUNDING && height > ROUNDING;
}

function findOverlaps(views: MeasuredView[]) {
  return views.flatMap((one, index) =>
    views
      .slice(index + 1)
      .filter(
        other => one.scrolls === other.scrolls && overlaps(one.box, other.box),
      )
      .map(other => `“${one.name}” overlaps “${other.name}”`),
  );
}

export function findSmallTargets({ controls }: Measures) {
  return controls
    .filter(({ box, background }) => {
      const isPill = PILL_COLORS.some(
        color => color.join() === background.join(),
      );
      const size = Math.min(box.right - box.left, box.bottom - box.top);
      return size < (isPill ? MIN_PILL : MIN_TARGET) - ROUNDING;
    })
    .map(({ name }) => `“${name}” is too small a target`);
}

export function findLowContrast({ texts }: Measures) {
  return texts
    .filter(({ isIcon, color, background }) => {
      // The contrast is NaN for a text without a background, which fails too.
      const isClear = contrast(color, background) >= MIN_TEXT_CONTRAST;
      return !isIcon && !isClear;
    })
    .map(({ name }) => `“${name}” has too little contrast`);
}

export function findLayoutProblems({
  texts,
  controls,
  scrollingFraction,
}: Measures) {
  const problems = [...texts, ...controls]
    .filter(({ box, bounds }) => !bounds.every(bound => isWithin(box, bound)))
    .map(({ name }) => `“${name}” is cut off`);
  problems.push(...findOverlaps(texts), ...findOverlaps(controls));
  if (scrollingFraction < MIN_SCROLLING_FRACTION) {
    problems.push('too little of the screen scrolls');
  }
  return problems;
}

export async function findAxeViolations({ page }: Phone) {
  const { violations } = await new AxeBuilder({ page })
    .include('.app')
    // The page has no frames, so axe needs no second tab to join their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This is axe's slowest rule, and `findLowContrast` is stricter.
    .disableRules('color-contrast')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `axe ${id}: ${html}`),
  );
}
