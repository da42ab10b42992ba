import fc from 'fast-check';

import { FAULT_KINDS } from './injectFault';

/** For a long run: `RANDOM_STORIES=300 RANDOM_SEED=1000 npx jest randomUse`. */
const STORY_COUNT = Number(process.env.RANDOM_STORIES ?? 6);
const FIRST_SEED = Number(process.env.RANDOM_SEED ?? 1);
const STEPS_A_STORY = 250;

export const SEEDS = Array.from(
  { length: STORY_COUNT },
  (_, index) => FIRST_SEED + index,
);

/** Most actions make few calls, so early calls are struck more often. */
const anyFault = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  call: fc.oneof(fc.nat(8), fc.nat(40)),
});

/**
 * Steps such as `{ action: 'undo', box: 2, fault: null }`. Most are about the first
 * two boxes, so that changes meet. A `check` is rare, so that half-done work piles up.
 */
export function randomSteps(
  seed: number,
  actionNames: string[],
  otherFields = {},
) {
  const anyStep = fc.record({
    ...otherFields,
    action: fc.constantFrom('check', ...actionNames),
    box: fc.oneof(fc.nat(1), fc.nat(4)),
    fault: fc.option(anyFault, { freq: 2 }),
  });
  return fc.sample(anyStep, { seed, numRuns: STEPS_A_STORY, unbiased: true });
}

/**
 * Plays the steps. If they violate an invariant, drops every step that is not
 * needed for that, and resolves the violations followed by the story that is left.
 */
export async function shortestFailure(steps, play): Promise<string[]> {
  let violations = await play(steps);
  if (violations.length === 0) return [];

  for (const size of [64, 16, 4, 1]) {
    for (let end = steps.length; end > 0; end -= size) {
      const start = Math.max(0, end - size);
      const shorter = [...steps.slice(0, start), ...steps.slice(end)];
      const found = await play(shorter);
      if (found.length > 0) [steps, violations] = [shorter, found];
    }
  }
  return [...violations, ...steps.map(step => JSON.stringify(step))];
}
