import { memoIdOf } from '@tapeko/data/memos/draft';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import type { SimulatedTag } from '@dev/standIns/tags';
import { selectMemo } from '@app/features/memos/slice';
import { selectUnsavedDrafts } from '@app/features/recording/slice';

import { createUser, type User } from './user';

/** The model: what is true of one labelled thing, whatever the app has stored. */
export type Box = {
  name: string;
  owner: User;
  listener: User;
  memoId: string;
  /** Every tag ever stuck on it. */
  tags: SimulatedTag[];
  /** The tag that the app has confirmed, and that must therefore play. */
  sureTag: SimulatedTag | null;
  takes: string[];
  lastFinishedTake: string | null;
  deletedWords: string | null;
  /** What its memo may say. Null stands for no memo. */
  mayShow: (string | null)[];
};

export type World = Awaited<ReturnType<typeof createWorld>>;

beforeEach(() => {
  jest.useFakeTimers();
  // redux-persist logs every write that a fault strikes.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

export function memoOf(box: Box) {
  return selectMemo(box.owner.state(), box.memoId);
}

export function draftOf(box: Box) {
  return selectUnsavedDrafts(box.owner.state()).find(
    draft => memoIdOf(draft) === box.memoId,
  );
}

function newBox(name: string, owner: User, listener: User): Box {
  return {
    name,
    owner,
    listener,
    memoId: '',
    tags: [],
    sureTag: null,
    takes: [],
    lastFinishedTake: null,
    deletedWords: null,
    mayShow: [null],
  };
}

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
    boxesOf: (user: User) => boxes.filter(box => box.owner === user),
  };
}
