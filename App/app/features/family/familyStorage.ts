import * as z from 'zod';

import { familyPhoneSchema, revisionSchema } from '@tapeko/data/api/family';
import { memoSchema } from '@tapeko/data/memos/memo';
import { parseJson } from '@tapeko/data/parseJson';

import {
  readRecords,
  type Records,
  writeRecords,
} from '@app/features/memos/memoStorage';
import { AppError } from '@app/errors';
import type { DeviceServices } from '@app/services';
import type { SecretsService, StorageService } from '@app/services/storage';

const CREDENTIALS_KEY = 'family';
const MEMBERSHIP_KEY = 'family';
const RECORD_PREFIX = 'family/';

/** These live in the keychain, so no backup holds them. */
const credentialsSchema = z.object({
  /** Encrypts everything that the family shares. */
  key: z.string(),
  /** Proves to the server that this phone is a member. */
  secret: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const membershipSchema = z.object({
  phoneId: z.string(),
  phoneName: z.string(),
  /** The phone was removed, or was restored from a family phone's backup. */
  isCutOff: z.boolean(),
  joinedAt: z.iso.datetime(),
  /** When the last complete check began. Null until the first one. */
  lastCheckedAt: z.iso.datetime().nullable(),
  /** For a phone that was cut off and has joined again, its last check before that. */
  formerCheckedAt: z.iso.datetime().optional(),
  /** The last revision that this phone has pulled. */
  cursor: revisionSchema.nullable(),
  /** Every phone in the family, with its name decrypted. */
  phones: z.array(familyPhoneSchema),
});
export type Membership = z.infer<typeof membershipSchema>;

/** The family's copy of a memo as last pulled. What differs from it must be pushed. */
const pulledRecordSchema = z.object({
  id: z.guid(),
  /** Null if the server may not have the record, as after a restored dump. */
  revision: revisionSchema.nullable(),
  recordingId: z.guid().nullable(),
  /** Null if the record could not be decrypted or parsed. */
  memo: memoSchema.nullable(),
  /** The version of the app that could not read the record. A later one tries again. */
  unreadableIn: z.string().optional(),
  /** The name of the phone that last changed the recording or text. */
  changedBy: z.string(),
  /** That change came from another phone, and no scan has mentioned it yet. */
  isChangeUnheard: z.boolean(),
  /** The id of the phone that sent this revision, whatever it changed. */
  sentBy: z.string(),
});
export type PulledRecord = z.infer<typeof pulledRecordSchema>;

export async function getCredentials({
  secrets,
}: DeviceServices): Promise<Credentials> {
  const credentials = parseJson(
    credentialsSchema,
    await secrets.get(CREDENTIALS_KEY),
  );
  // An iPhone restored from its own backup has the membership, but not the keychain.
  if (!credentials) throw new AppError('notAMember');
  return credentials;
}

export function writeCredentials(
  secrets: SecretsService,
  credentials: Credentials,
): Promise<void> {
  return secrets.set(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function newMembership(phoneId: string, phoneName: string): Membership {
  return {
    phoneId,
    phoneName,
    isCutOff: false,
    joinedAt: new Date().toISOString(),
    lastCheckedAt: null,
    cursor: null,
    phones: [],
  };
}

/** When the phone's memos were last known to be current. */
export function lastUpdatedAt(membership: Membership): string {
  const { lastCheckedAt, formerCheckedAt, joinedAt } = membership;
  return lastCheckedAt ?? formerCheckedAt ?? joinedAt;
}

export async function readMembership(
  storage: StorageService,
): Promise<Membership | null> {
  const text = await storage.get(MEMBERSHIP_KEY);
  if (text === null) return null;
  // Without a readable membership the memos go stale, which the user must hear.
  return (
    parseJson(membershipSchema, text) ?? {
      ...newMembership('', ''),
      isCutOff: true,
    }
  );
}

export function readPulledRecords(
  storage: StorageService,
): Promise<Records<PulledRecord>> {
  return readRecords(storage, RECORD_PREFIX, z.compile(pulledRecordSchema));
}

/** The membership goes last, so that its cursor never gets ahead of the records. */
export function writeFamily(
  storage: StorageService,
  membership: Membership,
  records: PulledRecord[],
): Promise<void> {
  const entries: Record<string, string> = {};
  for (const record of records)
    entries[RECORD_PREFIX + record.id] = JSON.stringify(record);
  entries[MEMBERSHIP_KEY] = JSON.stringify(membership);
  return writeRecords(storage, entries);
}

export async function deleteFamily({
  secrets,
  storage,
}: DeviceServices): Promise<void> {
  const recordKeys = (await storage.keys()).filter(key =>
    key.startsWith(RECORD_PREFIX),
  );
  await storage.remove([...recordKeys, MEMBERSHIP_KEY]);
  await secrets.remove(CREDENTIALS_KEY);
}
