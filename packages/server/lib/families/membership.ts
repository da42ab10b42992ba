import { and, eq, gt, sql } from 'drizzle-orm';

import {
  type Invitation,
  INVITATION_DAYS,
  MAX_FAMILY_PHONES,
  type NewPhone,
} from '@tapeko/data/api/family';

import {
  type Database,
  inTransaction,
  onlyRow,
  type Queryable,
} from '../database/connection';
import { families, familyInvitations, familyPhones } from '../database/schema';
import { HttpError } from '../http/httpError';
import { hashSecret } from '../secrets';
import { findPhone, lockFamily, lockOwnFamily, type Phone } from './access';
import { familyError } from './errors';

const IN_ANOTHER_FAMILY = 'This phone is already in another family.';

type StoredInvitation = typeof familyInvitations.$inferSelect;

export function listPhones(
  database: Queryable,
  familyId: string,
): Promise<Phone[]> {
  return database
    .select()
    .from(familyPhones)
    .where(eq(familyPhones.familyId, familyId))
    .orderBy(familyPhones.joinedAt);
}

function assertRoomForPhone(phones: Phone[]): void {
  if (phones.length >= MAX_FAMILY_PHONES) throw familyError('tooManyPhones');
}

/** Makes a retry wait for the first try, which may still be running. */
async function lockSecret(
  transaction: Queryable,
  secretHash: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${secretHash}, 0))`,
  );
}

async function getInvitation(
  database: Queryable,
  id: string,
): Promise<StoredInvitation> {
  const [invitation] = await database
    .select()
    .from(familyInvitations)
    .where(eq(familyInvitations.idHash, hashSecret(id)));
  if (!invitation) throw familyError('invitationUnknown');
  return invitation;
}

function assertIsOpen({ state, expiresAt }: StoredInvitation): void {
  if (state === 'used') throw familyError('invitationUsed');
  if (state === 'cancelled') throw familyError('invitationCancelled');
  if (expiresAt <= new Date()) throw familyError('invitationExpired');
}

export function startFamily(
  database: Database,
  secretHash: string,
  phone: NewPhone,
): Promise<void> {
  return inTransaction(database, async transaction => {
    await lockSecret(transaction, secretHash);
    const member = await findPhone(transaction, secretHash);
    if (member?.startedFamily) return;
    if (member) throw new HttpError(409, IN_ANOTHER_FAMILY);

    const family = onlyRow(
      await transaction.insert(families).values({}).returning(),
    );
    await transaction.insert(familyPhones).values({
      ...phone,
      familyId: family.id,
      secretHash,
      startedFamily: true,
    });
  });
}

export function createInvitation(
  database: Database,
  secretHash: string,
  id: string,
): Promise<void> {
  return inTransaction(database, async transaction => {
    const family = await lockOwnFamily(transaction, secretHash);
    assertRoomForPhone(await listPhones(transaction, family.id));

    await transaction
      .insert(familyInvitations)
      .values({
        familyId: family.id,
        idHash: hashSecret(id),
        expiresAt: sql`now() + make_interval(days => ${INVITATION_DAYS})`,
      })
      .onConflictDoNothing();
    const invitation = await getInvitation(transaction, id);
    if (invitation.familyId !== family.id) {
      throw new HttpError(409, 'body.id: Another invitation has this id.');
    }
  });
}

export async function readInvitation(
  database: Queryable,
  id: string,
): Promise<Invitation> {
  const invitation = await getInvitation(database, id);
  assertIsOpen(invitation);
  const phones = await listPhones(database, invitation.familyId);
  return { phones: phones.map(phone => ({ id: phone.id, name: phone.name })) };
}

export function acceptInvitation(
  database: Database,
  secretHash: string,
  id: string,
  phone: NewPhone,
): Promise<void> {
  return inTransaction(database, async transaction => {
    await lockSecret(transaction, secretHash);
    const { familyId, idHash } = await getInvitation(transaction, id);
    await lockFamily(transaction, familyId);

    const member = await findPhone(transaction, secretHash);
    if (member?.familyId === familyId) return;
    if (member) throw new HttpError(409, IN_ANOTHER_FAMILY);

    // Read it again, because another phone may have used it while we waited for the lock.
    assertIsOpen(await getInvitation(transaction, id));
    assertRoomForPhone(await listPhones(transaction, familyId));

    const { rowCount } = await transaction
      .insert(familyPhones)
      .values({ ...phone, familyId, secretHash, startedFamily: false })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new HttpError(409, 'body.id: Another phone has this id.');
    }
    await transaction
      .update(familyInvitations)
      .set({ state: 'used' })
      .where(eq(familyInvitations.idHash, idHash));
  });
}

/** Returns whether the family existed. */
export async function eraseFamily(
  database: Queryable,
  id: string,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(families)
    .where(eq(families.id, id));
  return rowCount === 1;
}

export function removePhone(
  database: Database,
  secretHash: string,
  phoneId: string,
): Promise<{ wasLastPhone: boolean }> {
  return inTransaction(database, async transaction => {
    const family = await lockOwnFamily(transaction, secretHash);
    const { rowCount } = await transaction
      .delete(familyPhones)
      .where(
        and(eq(familyPhones.familyId, family.id), eq(familyPhones.id, phoneId)),
      );
    if (rowCount === 0) return { wasLastPhone: false };

    const phonesLeft = await listPhones(transaction, family.id);
    if (phonesLeft.length === 0) {
      await eraseFamily(transaction, family.id);
      return { wasLastPhone: true };
    }

    // The removed phone could come back through an invitation that it has seen.
    await transaction
      .update(familyInvitations)
      .set({ state: 'cancelled' })
      .where(
        and(
          eq(familyInvitations.familyId, family.id),
          eq(familyInvitations.state, 'open'),
          gt(familyInvitations.expiresAt, sql`now()`),
        ),
      );
    return { wasLastPhone: false };
  });
}
