import { createTestServer } from '@dev/standIns/server/createTestServer';

import { type Box, newBox } from './box';
import { createUser, type User } from './user';

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Something a user can do about a box, and when the app offers it. */
export type Action = {
  isOffered(box: Box): unknown;
  run(box: Box, world: World): Promise<unknown>;
};

beforeEach(() => {
  jest.useFakeTimers();
  // redux-persist logs every write that a fault strikes.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

/** An Android phone, an iPhone, a server, and two boxes for each phone. */
export async function createWorld() {
  jest.clearAllTimers();
  const server = createTestServer();
  const android = await createUser({ server, reading: 'always' });
  const iphone = await createUser({ server, reading: 'systemSheet' });
  const boxes = [
    newBox('Aspirin', android, iphone),
    newBox('Insulin', android, iphone),
    newBox('Soup', iphone, android),
    newBox('Bleach', iphone, android),
  ];
  return {
    server,
    users: [android, iphone],
    boxes,
    neighbourOf: (box: Box) =>
      boxes.find(other => other !== box && other.owner === box.owner),
    boxesOf: (user: User) => boxes.filter(box => box.owner === user),
  };
}
