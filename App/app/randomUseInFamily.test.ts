import '@dev/testing/faults/productionMode';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { FAMILY_ACTIONS } from '@dev/testing/faults/family';
import playInFamily from '@dev/testing/faults/playInFamily';
import {
  randomSteps,
  SEEDS,
  shortestFailure,
} from '@dev/testing/faults/randomSteps';

/** Some are listed again, because they are rarely offered or make changes meet. */
const ACTION_NAMES = [
  ...Object.keys(FAMILY_ACTIONS),
  ...Array(6).fill('join'),
  ...Array(3).fill('share'),
  ...Array(3).fill('eraseAll'),
  'delete',
  'goOffline',
  ...Array(3).fill('waitForCheck'),
];

const anyClockOffset = fc.constantFrom(
  0,
  millisecondsInHour,
  -millisecondsInHour,
  365 * millisecondsInDay,
  -365 * millisecondsInDay,
);

const LABEL_TWO_BOXES = [
  { who: 'Mum', action: 'label', box: 0 },
  { who: 'Dad', action: 'label', box: 1 },
  { action: 'check' },
];

async function play(steps, clockOffsetsMs) {
  const { violations } = await playInFamily(
    [...LABEL_TWO_BOXES, ...steps],
    clockOffsetsMs,
  );
  return violations;
}

test.each(SEEDS)(
  'random use with faults and wrong clocks keeps every invariant (seed %i)',
  async seed => {
    const clockOffsetsMs = fc.sample(anyClockOffset, { seed, numRuns: 3 });
    const story = randomSteps(seed, ACTION_NAMES, {
      who: fc.constantFrom('Mum', 'Dad', 'Carer'),
      thenScans: fc.boolean(),
    });

    const failure = await shortestFailure(story, steps =>
      play(steps, clockOffsetsMs),
    );

    expect(failure).toEqual([]);
  },
);
