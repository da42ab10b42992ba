import '@dev/testing/faults/productionMode';

import { ACTIONS } from '@dev/testing/faults/actions';
import { everyFault } from '@dev/testing/faults/injectFault';
import {
  describeVersion,
  violatedInvariants,
} from '@dev/testing/faults/invariants';
import { createUser } from '@dev/testing/faults/user';
import { addBox, createWorld } from '@dev/testing/faults/world';

const FIRST = 'Box 0, take 1 (Title 1, 2031-01-01)';
const UNTITLED = 'Box 0, take 1 (no title, 2031-01-01)';
const MOVED = 'Box 0, take 1 (Title 1, no date)';
const REPLACED = 'Box 0, take 2 (Title 1, no date)';
const REDONE = 'Box 0, take 2 (no title, 2031-01-01)';
const EMPTIED = 'Box 0, take 2 (no title, no date)';
const REFILLED = 'Box 0, take 2 (no title, 2032-01-01)';
const SECOND_BOX = 'Box 1, take 1 (Title 2, 2032-01-01)';
const ON_LOCKED_TAG = 'Box 1, take 1 (no title, no date)';

/** Faults strike the last action. Without one, the tags play `plays` and listeners get `shares`. */
const SCENARIOS = [
  { actions: 'label', plays: [FIRST] },
  { actions: 'label', plays: [FIRST], phone: 'iPhone' },
  { actions: 'labelUnformatted', plays: [FIRST] },
  { actions: 'labelByTyping', plays: [FIRST] },
  { actions: 'scanAndRecord touchToSave', plays: [FIRST] },
  {
    actions: 'label nextBox scanAndRecord holdWrongTag',
    plays: [FIRST, 'nothing'],
  },
  { actions: 'nextWriteErases label save', plays: [FIRST] },
  { actions: 'nextWriteLandsUnreported label save', plays: [FIRST] },
  {
    actions: 'label nextBox nextWriteLandsUnreported label scan',
    plays: [FIRST, SECOND_BOX],
  },
  {
    actions: 'nextWriteLandsUnreported label useAnotherTag',
    plays: ['nothing', FIRST],
  },
  { actions: 'nextWriteLandsUnreported label discard', plays: ['nothing'] },
  {
    actions: 'nextWriteLandsUnreported labelSeveralBySave recordAgain',
    plays: [REDONE],
  },

  { actions: 'labelSeveralByTouch', plays: [UNTITLED] },
  { actions: 'labelSeveralBySave', plays: [UNTITLED], phone: 'iPhone' },
  { actions: 'labelSeveralByTouch redoLastOne', plays: [REDONE] },
  { actions: 'label share refill', plays: [REFILLED], shares: [REFILLED] },
  { actions: 'label refill', plays: [REFILLED], phone: 'iPhone' },

  { actions: 'label share replace', plays: [REPLACED], shares: [REPLACED] },
  {
    actions: 'label replace replace',
    plays: ['Box 0, take 3 (Title 1, no date)'],
  },
  { actions: 'label recordReplacement touchToSave', plays: [REPLACED] },
  {
    actions: 'label recordReplacement rename save',
    plays: ['Box 0, take 2 (Title 2, no date)'],
  },
  { actions: 'label share replaceByTyping', plays: [REPLACED] },
  { actions: 'label share newContents', plays: [EMPTIED], shares: [EMPTIED] },
  { actions: 'label share newContents undo', plays: [FIRST], shares: [FIRST] },
  { actions: 'label refill undo undo', plays: [REFILLED] },
  {
    actions: 'label share setDate',
    plays: ['Box 0, take 1 (Title 1, 2032-01-01)'],
    shares: ['Box 0, take 1 (Title 1, 2032-01-01)'],
  },
  {
    actions: 'label share rename',
    plays: ['Box 0, take 1 (Title 2, 2031-01-01)'],
    shares: ['Box 0, take 1 (Title 2, 2031-01-01)'],
  },

  { actions: 'label share', plays: [FIRST], shares: [FIRST] },
  { actions: 'label share stopSharing', plays: [FIRST] },
  { actions: 'label lock', plays: [FIRST] },
  { actions: 'label share move', plays: ['nothing', MOVED] },
  { actions: 'label move moveBack', plays: [MOVED, 'nothing'] },
  {
    actions: 'label nextWriteLandsUnreported move scan',
    plays: ['nothing', MOVED],
  },

  { actions: 'label share delete', plays: ['nothing'] },
  { actions: 'label delete undelete', plays: [FIRST] },
  { actions: 'label delete reuseTag', plays: [SECOND_BOX] },
  { actions: 'label delete reuseTag undelete', plays: [SECOND_BOX] },
  {
    actions: 'label delete reuseTag undelete move',
    plays: [SECOND_BOX, MOVED],
  },
  { actions: 'label share lock delete reuseLockedTag', plays: [ON_LOCKED_TAG] },
  {
    actions: 'label lock delete reuseLockedTag undelete',
    plays: [ON_LOCKED_TAG],
  },
  { actions: 'label replace delete eraseAll', plays: ['nothing'] },

  { actions: 'label backUp rename delete eraseAll restore', plays: [FIRST] },
  {
    actions: 'label backUp replace share restore',
    plays: [REPLACED],
    shares: [REPLACED],
  },
  {
    actions: 'label backUp nextWriteLandsUnreported move delete restore',
    plays: ['nothing', MOVED],
  },
  {
    actions: 'label fillOneBatch nextBox label backUp reinstall restore',
    plays: [FIRST, SECOND_BOX],
  },
  { actions: 'label share changePhone', plays: [FIRST], shares: [FIRST] },
].map(scenario => ({ phone: 'Android', shares: [], ...scenario }));

async function play({ actions, phone }, fault) {
  const world = createWorld();
  const reading = phone === 'Android' ? 'always' : 'systemSheet';
  const user = await createUser('Mum', { server: world.server, reading });
  let box = addBox(world, user);

  const names = actions.split(' ');
  const last = ACTIONS[names.pop()];
  for (const name of names) {
    if (name === 'nextBox') box = addBox(world, user);
    else await ACTIONS[name].run(user, box, world);
  }
  const calls = await user.injectFault(fault, () => last.run(user, box, world));
  return { world, user, calls };
}

describe.each(SCENARIOS)('$actions, on $phone', scenario => {
  test('leaves the right versions on tags and shares', async () => {
    const { world, user } = await play(scenario, null);

    const violations = await violatedInvariants(user, world);
    const played = [];
    for (const tag of world.tags) played.push((await user.scan(tag)).played);

    expect(violations).toEqual([]);
    expect(played.map(describeVersion)).toEqual(scenario.plays);
    expect(world.server.liveShares().map(describeVersion)).toEqual(
      scenario.shares,
    );
  });

  test('keeps every invariant, whichever call a fault strikes', async () => {
    expect.hasAssertions();
    const { calls } = await play(scenario, null);

    for (const fault of everyFault(calls)) {
      const { world, user } = await play(scenario, fault);

      const violations = await violatedInvariants(user, world);

      expect({ fault, violations }).toEqual({ fault, violations: [] });
    }
  });
});
