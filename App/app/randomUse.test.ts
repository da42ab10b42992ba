import fc from 'fast-check';

import { ACTIONS } from '@dev/testing/faults/actions';
import { FAULT_KINDS } from '@dev/testing/faults/injectFault';
import { violatedInvariants } from '@dev/testing/faults/invariants';
import { createWorld } from '@dev/testing/faults/world';

const TOTAL_STEPS = Number(process.env.MODEL_STEPS ?? 1000);
const STEPS_A_RUN = 50;

const anyStep = fc.record({
  box: fc.nat(3),
  choice: fc.nat(1000),
  fault: fc.option(
    fc.record({
      kind: fc.constantFrom(...FAULT_KINDS),
      step: fc.oneof(fc.nat(8), fc.nat(30)),
    }),
    { freq: 3 },
  ),
  // Checking scans every tag, which would never let half-done work pile up.
  isChecked: fc.nat(9).map(number => number === 9),
});

async function firstViolations(steps, tried) {
  const world = await createWorld();
  const story = [];

  for (const { box: number, choice, fault, isChecked } of steps) {
    const box = world.boxes[number];
    const offered = Object.keys(ACTIONS).filter(name =>
      ACTIONS[name].isOffered(box),
    );
    const name = offered[choice % offered.length];
    tried.add(name);
    story.push(`${name} ${box.name} ${JSON.stringify(fault)}`);
    await box.owner.injectFault(fault, () => ACTIONS[name].run(box, world));

    const violations = isChecked ? await violatedInvariants(world) : [];
    if (violations.length > 0) return [...story, ...violations];
  }
  const violations = await violatedInvariants(world);
  return violations.length > 0 ? [...story, ...violations] : [];
}

test(
  'random actions and faults on two phones violate no invariant',
  async () => {
    const tried = new Set();
    const anyRun = fc.array(anyStep, {
      minLength: STEPS_A_RUN,
      maxLength: STEPS_A_RUN,
    });

    await fc.assert(
      fc.asyncProperty(anyRun, async steps => {
        expect(await firstViolations(steps, tried)).toEqual([]);
      }),
      {
        seed: 20270107,
        numRuns: TOTAL_STEPS / STEPS_A_RUN,
        endOnFailure: true,
        includeErrorInReport: true,
      },
    );

    expect(tried).toEqual(new Set(Object.keys(ACTIONS)));
  },
  TOTAL_STEPS * 200,
);
