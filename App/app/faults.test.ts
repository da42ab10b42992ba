import { ACTIONS } from '@dev/testing/faults/actions';
import { FAULT_KINDS } from '@dev/testing/faults/injectFault';
import { scanAll, violatedInvariants } from '@dev/testing/faults/invariants';
import { createWorld } from '@dev/testing/faults/world';

const [FIRST, SECOND, THIRD] = [1, 2, 3].map(take => `Aspirin, take ${take}`);

/** The last action of each is struck. Then: what the owner and a listener hear. */
const SCENARIOS = [
  [['save'], FIRST, null],
  [['scanAndSave'], FIRST, null],
  [['scanUnformattedAndSave'], FIRST, null],
  [['touchWhileSpeaking'], FIRST, null],
  [['touchUnformattedWhileSpeaking'], FIRST, null],
  [['typeAndSave'], FIRST, null],
  [['scanAndRecord', 'saveToWrongTag'], null, null],
  [['scanAndRecord', 'takeUsedTagForBlank'], null, null],
  [['letTagSlip', 'scanAndSave', 'saveToScannedTag'], FIRST, null],
  [['letTagSlipOnceWritten', 'scanAndSave', 'saveToScannedTag'], FIRST, null],
  [['letTagSlipOnceWritten', 'scanAndSave', 'save'], FIRST, null],
  [['letTagSlipOnceWritten', 'scanAndSave', 'recordAgain'], SECOND, null],
  [['save', 'replace'], SECOND, null],
  [['save', 'share', 'typeAndSave'], SECOND, null],
  [['save', 'replace', 'share', 'replace'], THIRD, THIRD],
  [['save', 'share', 'replace', 'undo'], FIRST, FIRST],
  [['save', 'share', 'move'], FIRST, null],
  [['save', 'lock'], FIRST, null],
  [['save', 'share', 'delete'], null, null],
  [['save', 'share'], FIRST, FIRST],
  [['save', 'share', 'revoke'], FIRST, null],
  [['save', 'backUp', 'replace', 'share', 'restoreOldest'], SECOND, SECOND],
  [
    [
      'save',
      'backUp',
      'letTagSlipOnceWritten',
      'move',
      'delete',
      'restoreOldest',
    ],
    FIRST,
    null,
  ],
  [['save', 'share', 'reinstallAndRestore'], FIRST, FIRST],
];

async function play(actions, fault) {
  const world = await createWorld();
  const [box] = world.boxes;
  for (const earlier of actions.slice(0, -1))
    await ACTIONS[earlier].run(box, world);

  const steps = await box.owner.injectFault(fault, () =>
    ACTIONS[actions.at(-1)].run(box, world),
  );
  return { world, box, steps };
}

describe.each(SCENARIOS)('%j', (actions, byOwner, byListener) => {
  test('leaves the right words on the newest tag', async () => {
    const { world, box } = await play(actions, null);

    expect((await scanAll(box, box.owner, world)).at(-1)).toBe(byOwner);
    expect((await scanAll(box, box.listener, world)).at(-1)).toBe(byListener);
  });

  test.each(FAULT_KINDS)(
    'keeps every invariant if at any step the %s',
    async kind => {
      expect.hasAssertions();
      const { steps } = await play(actions, null);

      for (let step = 0; step < steps; step++) {
        const { world } = await play(actions, { kind, step });

        expect({ step, violations: await violatedInvariants(world) }).toEqual({
          step,
          violations: [],
        });
      }
    },
  );
});
