import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { runSql } from '../../dev/postgres';
import {
  FamilyPhone,
  refusalOf,
  startFamily,
} from '../../dev/testing/familyPhone';
import { startInstance, testDatabase } from '../../dev/testing/testServer';

const { api, logLines } = await startInstance();

beforeEach(() => runSql('delete from families', testDatabase.url));

async function phoneIdsSeenBy(phone) {
  const { phones } = await phone.pull();
  return phones.map(({ id }) => id);
}

async function addPhones(phone, count) {
  for (let added = 0; added < count; added += 1) await phone.addPhone();
}

function ageInvitations(hours) {
  return runSql(
    `update family_invitations set expires_at = expires_at - interval '${hours} hours'`,
    testDatabase.url,
  );
}

async function dumpDatabase() {
  const [{ dump }] = await runSql(
    "select schema_to_xml('public', true, false, '') as dump",
    testDatabase.url,
  );
  return dump;
}

test('starting again keeps the same family', async () => {
  const mum = await startFamily(api);
  const record = await mum.write();

  const response = await mum.start();

  assert.equal(response.status, 204);
  assert.deepEqual(await mum.pullAll(), [record]);
});

test('overlapping tries to start all succeed', async () => {
  const mum = new FamilyPhone(api);

  const responses = await Promise.all([mum.start(), mum.start(), mum.start()]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [204, 204, 204],
  );
});

test('a short secret cannot start a family', async () => {
  const { id, name } = new FamilyPhone(api);
  const phone = api.with({ Authorization: 'Bearer short' });

  const response = await phone.sendJson('POST', '/families', { id, name });

  assert.equal(response.status, 400);
});

test('a phone that joined a family cannot start another', async () => {
  const mum = await startFamily(api);
  const dad = await mum.addPhone();

  assert.equal((await dad.start()).status, 409);
});

test('an invitation shows who is in the family', async () => {
  const mum = await startFamily(api);

  const invitation = await api.json(`/invitations/${await mum.invite()}`);

  assert.deepEqual(invitation, { phones: [{ id: mum.id, name: mum.name }] });
});

test('reading an invitation does not use it up', async () => {
  const mum = await startFamily(api);
  const dad = new FamilyPhone(api);
  const invitation = await mum.invite();
  await api.json(`/invitations/${invitation}`);

  await dad.accept(invitation);

  assert.deepEqual(await phoneIdsSeenBy(dad), [mum.id, dad.id]);
});

test('the phone that used an invitation can accept it again', async () => {
  const mum = await startFamily(api);
  const dad = new FamilyPhone(api);
  const invitation = await mum.invite();
  await dad.accept(invitation);

  assert.equal((await dad.accept(invitation)).status, 204);
});

test('creating a used invitation again does not reopen it', async () => {
  const mum = await startFamily(api);
  const invitation = await mum.invite();
  await new FamilyPhone(api).accept(invitation);

  await mum.invite(invitation);

  const response = await new FamilyPhone(api).accept(invitation);
  assert.equal(await refusalOf(response), '410 invitationUsed');
});

test('of several phones that accept at once, one joins', async () => {
  const mum = await startFamily(api);
  const invitation = await mum.invite();

  const responses = await Promise.all(
    Array.from({ length: 4 }, () => new FamilyPhone(api).accept(invitation)),
  );

  assert.deepEqual(
    responses.map(({ status }) => status).sort(),
    [204, 410, 410, 410],
  );
});

test('an invitation still works near the end of its second day', async () => {
  const mum = await startFamily(api);
  const invitation = await mum.invite();
  await ageInvitations(46);

  assert.equal((await new FamilyPhone(api).accept(invitation)).status, 204);
});

test('an invitation expires after two days', async () => {
  const mum = await startFamily(api);
  const invitation = await mum.invite();
  await ageInvitations(50);

  const response = await new FamilyPhone(api).accept(invitation);

  assert.equal(await refusalOf(response), '410 invitationExpired');
});

test('a damaged invitation id is unknown', async () => {
  const response = await api.get('/invitations/cut%20off');

  assert.equal(await refusalOf(response), '404 invitationUnknown');
});

test('a phone of another family is refused, and the invitation stays open', async () => {
  const mum = await startFamily(api);
  const neighbour = await startFamily(api);
  const invitation = await mum.invite();

  const response = await neighbour.accept(invitation);

  assert.equal(response.status, 409);
  assert.deepEqual(await phoneIdsSeenBy(neighbour), [neighbour.id]);
  assert.equal(await api.status(`/invitations/${invitation}`), 200);
});

test("a family cannot take over another's invitation", async () => {
  const mum = await startFamily(api);
  const neighbour = await startFamily(api);

  await assert.rejects(
    neighbour.invite(await mum.invite()),
    /Another invitation/,
  );
});

test('a thirteenth phone cannot join', async () => {
  const mum = await startFamily(api);
  const invitation = await mum.invite();
  await addPhones(mum, 11);

  const response = await new FamilyPhone(api).accept(invitation);

  assert.equal(await refusalOf(response), '409 tooManyPhones');
});

test('a family of twelve cannot invite', async () => {
  const mum = await startFamily(api);
  await addPhones(mum, 11);

  await assert.rejects(mum.invite(), /tooManyPhones/);
});

for (const [action, send] of [
  ['check', phone => phone.api.get('/family/changes?has=0')],
  ['write', phone => phone.putRecord()],
  ['upload', (phone, recordingId) => phone.putRecording(recordingId)],
  ['download', (phone, recordingId) => phone.getRecording(recordingId)],
  ['remove a phone', phone => phone.remove(phone)],
  [
    'invite',
    (phone, id) => phone.api.sendJson('POST', '/family/invitations', { id }),
  ],
]) {
  test(`a removed phone cannot ${action}`, async () => {
    const mum = await startFamily(api);
    const dad = await mum.addPhone();
    const recordingId = await dad.upload();
    await mum.remove(dad);

    const response = await send(dad, recordingId);

    assert.equal(await refusalOf(response), '401 notAMember');
  });
}

test('leaving cancels all open invitations', async () => {
  const mum = await startFamily(api);
  const dad = await mum.addPhone();
  const invitation = await mum.invite();

  await dad.remove(dad);

  assert.equal(
    await refusalOf(await dad.accept(invitation)),
    '410 invitationCancelled',
  );
});

test('a repeated removal leaves a newer invitation open', async () => {
  const mum = await startFamily(api);
  const dad = await mum.addPhone();
  await mum.remove(dad);
  const invitation = await mum.invite();

  const response = await mum.remove(dad);

  assert.deepEqual(await response.json(), { wasLastPhone: false });
  assert.equal(await api.status(`/invitations/${invitation}`), 200);
});

test("a family cannot remove another's phone", async () => {
  const mum = await startFamily(api);
  const neighbour = await startFamily(api);

  await neighbour.remove(mum);

  assert.deepEqual(await phoneIdsSeenBy(mum), [mum.id]);
});

test('the last phone to leave erases everything', async () => {
  const emptyDatabase = await dumpDatabase();
  const mum = await startFamily(api);
  await mum.write({ recordingId: await mum.upload() });
  await mum.invite();

  const response = await mum.remove(mum);

  assert.deepEqual(await response.json(), { wasLastPhone: true });
  assert.equal(await dumpDatabase(), emptyDatabase);
});

test('neither the database nor the log holds a secret or an invitation id', async () => {
  const mum = await startFamily(api);
  const dad = new FamilyPhone(api);
  const invitation = await mum.invite();
  await api.json(`/invitations/${invitation}`);
  await dad.accept(invitation);

  const stored = (await dumpDatabase()) + logLines.join();

  assert.match(stored, new RegExp(dad.id));
  assert.doesNotMatch(
    stored,
    new RegExp([mum.secret, dad.secret, invitation].join('|')),
  );
});

test('an address can start only so many families an hour', async () => {
  const limited = await startInstance({ DEVICES_PER_HOUR: '1' });
  await startFamily(limited.api);

  assert.equal((await new FamilyPhone(limited.api).start()).status, 429);
});

test('an address can make only so many invitations an hour', async () => {
  const limited = await startInstance({ DEVICES_PER_HOUR: '1' });
  const mum = await startFamily(limited.api);
  await mum.invite();

  await assert.rejects(mum.invite(), /Too Many Requests/);
});
