import * as z from 'zod';

import {
  type EncryptedRecording,
  encryptedRecordingSchema,
  type FamilyChanges,
  familyChangesSchema,
  familyProblemSchema,
  type Invitation,
  invitationSchema,
  type NewPhone,
  phoneRemovedSchema,
  type RecordWrite,
  type Revision,
  revisionSchema,
} from '@tapeko/data/api/family';

import { AppError } from '@app/errors';

import {
  ApiError,
  type ApiServices,
  request,
  type RequestOptions,
} from './request';

/** Five minutes of encrypted audio on a poor mobile connection. */
const RECORDING_TIMEOUT_MS = 6 * 60 * 1000;
/** A full page of records on the same connection. */
const CHANGES_TIMEOUT_MS = 30 * 1000;

/** `secret` proves which phone asks. Every failure becomes an `AppError`. */
async function familyRequest<Response>(
  services: ApiServices,
  secret: string | null,
  options: RequestOptions,
  schema: z.ZodType<Response>,
): Promise<Response> {
  const headers = secret ? { Authorization: `Bearer ${secret}` } : undefined;
  try {
    return await request(services, { ...options, headers }, schema);
  } catch (cause) {
    if (!(cause instanceof ApiError))
      throw new AppError('familyOutOfReach', { cause });
    const code = familyProblemSchema.safeParse(cause.code).data;
    throw new AppError(code ?? 'familyServerFailed', { cause });
  }
}

export function createFamily(
  services: ApiServices,
  secret: string,
  phone: NewPhone,
): Promise<null> {
  return familyRequest(
    services,
    secret,
    { method: 'POST', path: '/families', json: phone },
    z.null(),
  );
}

export function createInvitation(
  services: ApiServices,
  secret: string,
  id: string,
): Promise<null> {
  return familyRequest(
    services,
    secret,
    { method: 'POST', path: '/family/invitations', json: { id } },
    z.null(),
  );
}

export function getInvitation(
  services: ApiServices,
  id: string,
): Promise<Invitation> {
  return familyRequest(
    services,
    null,
    { path: `/invitations/${id}` },
    invitationSchema,
  );
}

export function acceptInvitation(
  services: ApiServices,
  secret: string,
  id: string,
  phone: NewPhone,
): Promise<null> {
  return familyRequest(
    services,
    secret,
    { method: 'POST', path: `/invitations/${id}/accept`, json: phone },
    z.null(),
  );
}

export function deletePhone(
  services: ApiServices,
  secret: string,
  id: string,
): Promise<{ wasLastPhone: boolean }> {
  return familyRequest(
    services,
    secret,
    { method: 'DELETE', path: `/family/phones/${id}` },
    phoneRemovedSchema,
  );
}

export function getChanges(
  services: ApiServices,
  secret: string,
  after: string | undefined,
  has: number,
): Promise<FamilyChanges> {
  const query = new URLSearchParams({
    has: String(has),
    ...(after && { after }),
  });
  return familyRequest(
    services,
    secret,
    { path: `/family/changes?${query}`, timeoutMs: CHANGES_TIMEOUT_MS },
    familyChangesSchema,
  );
}

export function putRecord(
  services: ApiServices,
  secret: string,
  id: string,
  record: RecordWrite,
): Promise<Revision> {
  return familyRequest(
    services,
    secret,
    { method: 'PUT', path: `/family/records/${id}`, json: record },
    revisionSchema,
  );
}

export function putRecording(
  services: ApiServices,
  secret: string,
  id: string,
  recording: EncryptedRecording,
): Promise<null> {
  return familyRequest(
    services,
    secret,
    {
      method: 'PUT',
      path: `/family/recordings/${id}`,
      json: recording,
      timeoutMs: RECORDING_TIMEOUT_MS,
    },
    z.null(),
  );
}

export function getRecording(
  services: ApiServices,
  secret: string,
  id: string,
): Promise<EncryptedRecording> {
  return familyRequest(
    services,
    secret,
    { path: `/family/recordings/${id}`, timeoutMs: RECORDING_TIMEOUT_MS },
    encryptedRecordingSchema,
  );
}
