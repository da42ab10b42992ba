import type { Memo } from '@tapeko/data/memos/memo';

import type { TestPhone } from '@dev/standIns/createTestPhone';
import { problem } from '@dev/standIns/server/answers';
import { createTestServer } from '@dev/standIns/server/createTestServer';
import { removePhone } from '@app/features/family/membership';
import { selectMembership, syncRequested } from '@app/features/family/slice';

import { act, openTab, press, type } from './driveApp';
import { createRelative, type Relative } from './family';
import { openAppWith } from './memos';

export const NAME_FIELD = 'This phone’s name';
/** Long enough for one phone to check, and for another to learn that it has. */
export const TWO_CHECKS_MS = 61_000;

export async function openFamilyScreen() {
  await openTab('Settings');
  await press(/^Family/);
}

/** From Home to the Family screen, as Mum. */
export async function startFamily() {
  await openFamilyScreen();
  await type(NAME_FIELD, 'Mum');
  await press('Start a family');
}

export async function openInvitation(phone: TestPhone, url: string) {
  await act(() => phone.openLink(url));
}

/** From an open invitation to the Family screen, as Mum. */
export async function join() {
  await type(NAME_FIELD, 'Mum');
  await press('Join');
}

/** A family of Dad's phone alone, and an invitation to it. */
export async function createDadsFamily(memos: Memo[] = []) {
  const server = createTestServer();
  const dad = await createRelative('Dad', server, memos);
  await dad.startFamily();
  return { server, dad, url: await dad.invite() };
}

/** On the Family screen of Mum's phone, whose memos Dad has yet to fetch. */
export async function joinDadWith(memos: Memo[]) {
  const { server, dad, url } = await createDadsFamily();
  const phone = await openAppWith(memos, { server });
  await openInvitation(phone, url);
  await join();
  return { phone, server, dad };
}

/** On the Family screen of a family that has no room for these memos. */
export async function startFullFamily(memos: Memo[]) {
  const server = createTestServer();
  const phone = await openAppWith(memos, {
    server: async request =>
      request.method === 'PUT'
        ? problem(409, 'familyStorageFull')
        : server(request),
  });
  await startFamily();
  return phone;
}

export async function removeMum(dad: Relative) {
  await dad.run(syncRequested());
  const { phones } = selectMembership(dad.state());
  await dad.run(removePhone(phones.find(phone => phone.name === 'Mum').id));
}
