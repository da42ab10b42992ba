import '@dev/testing/faults/productionMode';

import { everyFault } from '@dev/testing/faults/injectFault';
import playInFamily from '@dev/testing/faults/playInFamily';

/** Each story begins with one memo on all three phones. Faults strike the step marked `!`. */
const STORIES = {
  'a changed recording arrives, and the phone then goes offline':
    'Mum replace, Dad waitForCheck !, Dad goOffline',
  'a change is sent': 'Mum recordReplacement, Mum save !',
  'an unsent recording loses':
    'Dad goOffline, Dad replace, Mum replace, Dad goOnline !, Mum replace',
  'another phone updates a share':
    'Mum share, Dad waitForCheck, Dad recordReplacement, Dad save !',
  'another phone stops a share':
    'Mum share, Dad waitForCheck, Dad stopSharing !',
  'a removed phone joins again':
    'Dad getRemoved, Mum replace, Dad waitForCheck, Dad join !',
  'the phone that made a share leaves': 'Dad share, Dad leaveAndDelete !',
  'the server is restored from a dump':
    'Mum dumpServer, Dad replace, Mum restoreDump, Dad waitForCheck !',
};

/** Stories that random use found to fail, with no fault needed. */
const FINDINGS = {
  'a share made on a removed phone can be revoked after that phone is replaced and leaves':
    'Dad getRemoved, Dad share, Dad changePhone, Dad leaveAndKeep',
  'a recording made on a restored phone is kept when it loses after joining':
    'Dad changePhone, Dad replace, Mum replace, Dad join, Mum replace',
  'a recording made after leaving is kept when it loses after joining again':
    'Dad leaveAndKeep, Dad replace, Mum replace, Dad join, Mum replace',
  'a tag written outside the family plays after erasing its memo and joining again':
    'Dad changePhone, Dad share, Dad leaveAndDelete, Dad eraseAll',
  'the sync goes quiet after a memo that the family has erased is restored':
    'Dad backUp, Mum rename, Mum delete, Dad waitForCheck, Dad eraseAll, Dad restore',
};

function stepsOf(story, fault) {
  const lines = `Mum label, Mum waitForCheck, ${story}`.split(', ');
  return lines.map((line, index) => {
    const [who, action, mark] = line.split(' ');
    const isStruck = mark === '!';
    const thenScans = index === lines.length - 1;
    return {
      who,
      action,
      box: 0,
      isStruck,
      fault: isStruck ? fault : null,
      thenScans,
    };
  });
}

describe.each(Object.entries(STORIES))('when %s', (_name, story) => {
  test('every step is offered and every invariant holds', async () => {
    const steps = stepsOf(story, null);

    const { violations, callsByStep } = await playInFamily(steps);

    expect(violations).toEqual([]);
    expect([...callsByStep.keys()]).toEqual(steps);
  });

  test('every invariant holds, whichever call a fault strikes', async () => {
    expect.hasAssertions();
    const steps = stepsOf(story, null);
    const { callsByStep } = await playInFamily(steps);
    const calls = callsByStep.get(steps.find(step => step.isStruck));

    for (const fault of everyFault(calls)) {
      const { violations } = await playInFamily(stepsOf(story, fault));

      expect({ fault, violations }).toEqual({ fault, violations: [] });
    }
  });
});

test.each(Object.entries(FINDINGS))('%s', async (_name, story) => {
  const steps = stepsOf(story, null);

  const { violations, callsByStep } = await playInFamily(steps);

  expect(violations).toEqual([]);
  expect([...callsByStep.keys()]).toEqual(steps);
});
