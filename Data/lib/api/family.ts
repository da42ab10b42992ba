import * as z from 'zod';

import { idSchema } from './fields';

export const MAX_FAMILY_PHONES = 12;
export const MAX_FAMILY_MEMOS = 20_000;
export const MAX_FAMILY_BYTES = 2 * 1024 ** 3;
export const MAX_RECORDING_CHUNKS = 1000;
export const INVITATION_DAYS = 2;

/** The `code` of a problem that the phone has its own words for. */
export const familyProblemSchema = z.enum([
  'notAMember',
  'invitationUnknown',
  'invitationUsed',
  'invitationExpired',
  'invitationCancelled',
  'tooManyPhones',
  'tooManyMemos',
  'familyStorageFull',
  'staleWrite',
  'recordingMissing',
]);
export type FamilyProblem = z.infer<typeof familyProblemSchema>;

/** Encrypted on a phone with the family's key, which the server never gets. */
const ciphertextSchema = z.base64().min(1);

/**
 * A phone makes its own secret, and sends it as the bearer token of every family
 * request, starting and joining included. That makes those two safe to repeat.
 */
export const phoneSecretSchema = z.string().regex(/^[\w-]{43}$/);

/** `POST /families` and `POST /invitations/{id}/accept`. Both answer 204. */
export const newPhoneSchema = z.object({
  id: z.guid(),
  name: ciphertextSchema.max(1024),
});
export type NewPhone = z.infer<typeof newPhoneSchema>;

/** `POST /family/invitations`, which answers 204. The phone makes the random id. */
export const newInvitationSchema = z.object({ id: idSchema.min(22) });

/** `GET /invitations/{id}`. Reading an invitation does not use it up. */
export const invitationSchema = z.object({ phones: z.array(newPhoneSchema) });
export type Invitation = z.infer<typeof invitationSchema>;

/** Each write gets the family's next number, in commit order, and a random id. */
export const revisionSchema = z.object({
  number: z.int().positive(),
  id: z.guid(),
});
export type Revision = z.infer<typeof revisionSchema>;

/** One memo, under the memo's id. */
const familyRecordSchema = z.object({
  id: z.guid(),
  revision: revisionSchema,
  data: z.string(),
  recordingId: z.guid().nullable(),
});
export type FamilyRecord = z.infer<typeof familyRecordSchema>;

/** `PUT /family/records/{id}`, which answers the new revision. */
export const recordWriteSchema = z.object({
  /** The record's current revision, or null for a new one. Any other gets `staleWrite`. */
  baseRevisionId: z.guid().nullable(),
  data: ciphertextSchema.max(128 * 1024),
  /** It must have been uploaded already, or the answer is `recordingMissing`. */
  recordingId: z.guid().nullable(),
});
export type RecordWrite = z.infer<typeof recordWriteSchema>;

/** `PUT /family/recordings/{id}`, which answers 204, and `GET` of the same. */
export const encryptedRecordingSchema = z.object({
  chunks: z
    .array(ciphertextSchema.max(128 * 1024))
    .min(1)
    .max(MAX_RECORDING_CHUNKS),
});
export type EncryptedRecording = z.infer<typeof encryptedRecordingSchema>;

/** The query of `GET /family/changes`. */
export const changesQuerySchema = z.object({
  /** The id of the last revision that the phone has pulled. */
  after: z.guid().optional(),
  /** The phone has every change up to this number, recordings included. */
  has: z.coerce.number().int().nonnegative(),
});

export const familyPhoneSchema = z.object({
  id: z.guid(),
  name: z.string(),
  hasRevision: z.int().nonnegative(),
  lastCheckedAt: z.iso.datetime(),
});
export type FamilyPhone = z.infer<typeof familyPhoneSchema>;

/** `GET /family/changes`: one page of the records written since, oldest first. */
export const familyChangesSchema = z.object({
  /** The server does not know `after`, as after a restored dump, so this is page one. */
  isReset: z.boolean(),
  records: z.array(familyRecordSchema),
  /** At least this many records follow this page. It is 0 only on the last page. */
  remaining: z.int().nonnegative(),
  phones: z.array(familyPhoneSchema),
});
export type FamilyChanges = z.infer<typeof familyChangesSchema>;

/** `DELETE /family/phones/{id}`. Removing the last phone erases the family. */
export const phoneRemovedSchema = z.object({ wasLastPhone: z.boolean() });
