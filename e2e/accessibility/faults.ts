import AxeBuilder from '@axe-core/playwright';

import { LIGHT } from '../../App/app/theme/palettes';
import {
  contrast,
  LEAST_CONTRAST,
  rgbOf,
} from '../../App/dev/testing/sweep/contrast';
import type { Phone } from '../support/Phone';
import type { Box, Measures, Thing } from './measureScreen';

const LEAST_TARGET = 64;
const LEAST_PILL = 96;
const PILL_GROUNDS = [LIGHT.pill, LIGHT.recordingPill].map(hex =>
  rgbOf(hex).join(),
);
/** What stays fixed must leave at least this much of the screen for reading. */
const LEAST_SCROLLING_SHARE = 0.6;
const ROUNDING = 0.5;

function isWithin(inner: Box, outer: Box) {
  return (
    inner.left >= outer.left - ROUNDING &&
    inner.top >= outer.top - ROUNDING &&
    inner.right <= outer.right + ROUNDING &&
    inner.bottom <= outer.bottom + ROUNDING
  );
}

function overlap(one: Box, other: Box) {
  const width =
    Math.min(one.right, other.right) - Math.max(one.left, other.left);
  const height =
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
  return width > ROUNDING && height > ROUNDING;
}

function overlapsAmong(things: Thing[]) {
  return things.flatMap((one, index) =>
    things
      .slice(index + 1)
      .filter(
        other => one.scrolls === other.scrolls && overlap(one.box, other.box),
      )
      .map(other => `“${one.name}” overlaps “${other.name}”`),
  );
}

export function smallTargets({ controls }: Measures) {
  return controls
    .filter(({ box, ground }) => {
      const least = PILL_GROUNDS.includes(ground.join())
        ? LEAST_PILL
        : LEAST_TARGET;
      return (
        Math.min(box.right - box.left, box.bottom - box.top) < least - ROUNDING
      );
    })
    .map(({ name }) => `“${name}” is too small a target`);
}

export function faintTexts({ texts }: Measures) {
  return texts
    .filter(({ isIcon }) => !isIcon)
    .filter(({ ink, ground }) => !(contrast(ink, ground) >= LEAST_CONTRAST))
    .map(({ name }) => `“${name}” is too faint`);
}

export function layoutFaults({ texts, controls, scrollingShare }: Measures) {
  const cutOff = [...texts, ...controls]
    .filter(({ box, bounds }) => !bounds.every(bound => isWithin(box, bound)))
    .map(({ name }) => `“${name}” is cut off`);
  const cramped =
    scrollingShare < LEAST_SCROLLING_SHARE
      ? ['too little of the screen scrolls']
      : [];
  return [
    ...cutOff,
    ...overlapsAmong(texts),
    ...overlapsAmong(controls),
    ...cramped,
  ];
}

export async function axeViolations({ page }: Phone) {
  const { violations } = await new AxeBuilder({ page })
    .include('.app')
    // The page has no frames, so axe needs no second tab to join their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `axe ${id}: ${html}`),
  );
}
