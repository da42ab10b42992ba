import { createFamily, FAMILY_ACTIONS } from './family';
import {
  leaksToRemovedPhones,
  outdatedScan,
  violatedFamilyInvariants,
} from './familyInvariants';
import type { Fault } from './injectFault';
import { storedState } from './world';

type Step = {
  who: string;
  /** `check` lets the phones agree, and checks every invariant. */
  action: keyof typeof FAMILY_ACTIONS | 'check';
  box: number;
  fault: Fault | null;
  thenScans: boolean;
};

/**
 * Takes each step that the app offers, until an invariant is violated. Resolves
 * the violations, and the calls that each step made.
 */
export default async function playInFamily(
  steps: Step[],
  clockOffsetsMs?: number[],
) {
  const family = await createFamily(clockOffsetsMs);
  const callsByStep = new Map<Step, string[]>();
  const violations = [];

  for (const step of [...steps, { action: 'check' }]) {
    if (violations.length > 0) break;
    if (step.action === 'check') {
      violations.push(...(await violatedFamilyInvariants(family)));
      continue;
    }

    const user = family.users.find(({ name }) => name === step.who);
    const action = FAMILY_ACTIONS[step.action];
    const box = family.boxes[step.box];
    if (!box || !action.isOffered(user, box, family)) continue;

    // Undo is each phone's own, so the model follows the first phone to change a box.
    for (const each of family.boxes) {
      if (each.changedBy.size === 0)
        each.possibleStates = [await storedState(user, each)];
    }
    const calls = await user.injectFault(step.fault, () =>
      action.run(user, box, family),
    );
    callsByStep.set(step, calls);

    if (step.thenScans)
      violations.push(...(await outdatedScan(user, box, family)));
    violations.push(...(await leaksToRemovedPhones(family)));
  }
  return { violations, callsByStep };
}
