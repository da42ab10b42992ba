import '@dev/testing/faults/productionMode';

import { ACTIONS } from '@dev/testing/faults/actions';
import { violatedInvariants } from '@dev/testing/faults/invariants';
import {
  randomSteps,
  SEEDS,
  shortestFailure,
} from '@dev/testing/faults/randomSteps';
import { createUser } from '@dev/testing/faults/user';
import { addBox, createWorld } from '@dev/testing/faults/world';

/** Takes each step that the app offers, and resolves the first violations. */
async function play(reading, steps) {
  const world = createWorld();
  const user = await createUser('Mum', { server: world.server, reading });
  for (let count = 0; count < 3; count++) addBox(world, user);

  for (const step of steps) {
    const action = ACTIONS[step.action];
    const box = world.boxes[step.box];
    if (step.action === 'check') {
      const violations = await violatedInvariants(user, world);
      if (violations.length > 0) return violations;
    } else if (box && action.isOffered(user, box, world)) {
      await user.injectFault(step.fault, () => action.run(user, box, world));
    }
  }
  return violatedInvariants(user, world);
}

test.each(SEEDS)(
  'random use with faults keeps every invariant (seed %i)',
  async seed => {
    const reading = seed % 2 === 0 ? 'always' : 'systemSheet';
    const story = randomSteps(seed, Object.keys(ACTIONS));

    const failure = await shortestFailure(story, steps => play(reading, steps));

    expect(failure).toEqual([]);
  },
);
