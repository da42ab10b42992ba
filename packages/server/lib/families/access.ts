import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { families, familyPhones } from '../database/schema';
import { familyError } from './errors';

export type Family = typeof families.$inferSelect;
export type Phone = typeof familyPhones.$inferSelect;

export async function findPhone(
  database: Queryable,
  secretHash: string,
): Promise<Phone | undefined> {
  const [phone] = await database
    .select()
    .from(familyPhones)
    .where(eq(familyPhones.secretHash, secretHash));
  return phone;
}

export async function authenticatePhone(
  database: Queryable,
  secretHash: string,
): Promise<Phone> {
  const phone = await findPhone(database, secretHash);
  if (!phone) throw familyError('notAMember');
  return phone;
}

/** Changes to a family hold this lock until they commit, so they happen one at a time. */
export async function lockFamily(
  transaction: Queryable,
  id: string,
): Promise<Family | undefined> {
  const [family] = await transaction
    .select()
    .from(families)
    .where(eq(families.id, id))
    .for('update');
  return family;
}

export async function lockOwnFamily(
  transaction: Queryable,
  secretHash: string,
): Promise<Family> {
  const { familyId } = await authenticatePhone(transaction, secretHash);
  const family = await lockFamily(transaction, familyId);
  // The phone may have been removed while it waited for the lock.
  const phone = await findPhone(transaction, secretHash);
  if (!family || phone?.familyId !== familyId) throw familyError('notAMember');
  return family;
}
