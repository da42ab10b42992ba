import { millisecondsInDay } from 'date-fns/constants';
import { v4 as uuid } from 'uuid';

import {
  type EncryptedRecording,
  type FamilyPhone,
  type FamilyProblem,
  type FamilyRecord,
  INVITATION_DAYS,
  MAX_FAMILY_PHONES,
  type NewPhone,
  type RecordWrite,
} from '@tapeko/data/api/family';

import type { HttpRequest, HttpResponse } from '@app/services/network';

import { json, NO_CONTENT, problem } from './answers';

const PAGE_SIZE = 200;

type Family = {
  /** By the `Authorization` header that each phone sends. */
  phones: Map<string, FamilyPhone>;
  invitations: Map<string, { createdAt: number; closedAs?: FamilyProblem }>;
  /** In the order of their revisions. */
  records: Map<string, FamilyRecord>;
  recordings: Map<string, EncryptedRecording>;
  revisionIds: string[];
};

export type FamilyStore = {
  serve(request: HttpRequest): HttpResponse;
  /** Takes a dump of the database, and returns the function that restores it. */
  dump(): () => void;
  /** Gives a memo's record a new revision that no phone can decrypt. */
  damageRecord(memoId: string): void;
};

function addPhone(
  family: Family,
  authorization: string,
  phone: NewPhone,
): HttpResponse {
  if (family.phones.size === MAX_FAMILY_PHONES)
    return problem(409, 'tooManyPhones');
  const lastCheckedAt = new Date().toISOString();
  family.phones.set(authorization, { ...phone, hasRevision: 0, lastCheckedAt });
  return NO_CONTENT;
}

function removePhone(family: Family, id: string): HttpResponse {
  for (const [authorization, phone] of family.phones) {
    if (phone.id === id) family.phones.delete(authorization);
  }
  for (const invitation of family.invitations.values())
    invitation.closedAs ??= 'invitationCancelled';
  return json({ wasLastPhone: family.phones.size === 0 });
}

function writeRecord(
  family: Family,
  id: string,
  { baseRevisionId, data, recordingId }: RecordWrite,
): HttpResponse {
  if ((family.records.get(id)?.revision.id ?? null) !== baseRevisionId)
    return problem(409, 'staleWrite');
  if (recordingId && !family.recordings.has(recordingId))
    return problem(404, 'recordingMissing');

  const replacedId = family.records.get(id)?.recordingId;
  if (replacedId && replacedId !== recordingId)
    family.recordings.delete(replacedId);
  const revision = { id: uuid(), number: family.revisionIds.length + 1 };
  family.revisionIds.push(revision.id);
  family.records.delete(id);
  family.records.set(id, { id, revision, data, recordingId });
  return json(revision);
}

function listChanges(
  family: Family,
  phone: FamilyPhone,
  query: URLSearchParams,
): HttpResponse {
  const after = query.get('after');
  const afterNumber = after ? family.revisionIds.lastIndexOf(after) + 1 : 0;
  const isReset = after !== null && afterNumber === 0;
  if (!isReset) phone.hasRevision = Number(query.get('has'));
  phone.lastCheckedAt = new Date().toISOString();

  const isUpToDate = afterNumber === family.revisionIds.length;
  const newer = isUpToDate
    ? []
    : [...family.records.values()].filter(
        record => record.revision.number > afterNumber,
      );
  const records = newer.slice(0, PAGE_SIZE);
  return json({
    isReset,
    records,
    remaining: newer.length - records.length,
    phones: [...family.phones.values()],
  });
}

export function createFamilyStore(): FamilyStore {
  let families: Family[] = [];

  function startFamily(authorization: string, phone: NewPhone): HttpResponse {
    const family: Family = {
      phones: new Map(),
      invitations: new Map(),
      records: new Map(),
      recordings: new Map(),
      revisionIds: [],
    };
    families.push(family);
    return addPhone(family, authorization, phone);
  }

  function serveInvitation(
    id: string,
    authorization: string,
    phone: NewPhone | null,
  ): HttpResponse {
    const family = families.find(({ invitations }) => invitations.has(id));
    const invitation = family?.invitations.get(id);
    if (!family || !invitation) return problem(404, 'invitationUnknown');
    if (invitation.closedAs) return problem(410, invitation.closedAs);
    if (Date.now() - invitation.createdAt > INVITATION_DAYS * millisecondsInDay)
      return problem(410, 'invitationExpired');
    if (!phone) return json({ phones: [...family.phones.values()] });

    const answer = addPhone(family, authorization, phone);
    if (answer === NO_CONTENT) invitation.closedAs = 'invitationUsed';
    return answer;
  }

  function serve({ method, url, headers, body }: HttpRequest): HttpResponse {
    const { pathname, searchParams } = new URL(url);
    const [, subject, part = '', id = ''] = pathname.split('/');
    const input = body ? JSON.parse(String(body)) : null;
    const authorization = headers.Authorization ?? '';
    const family = families.find(({ phones }) => phones.has(authorization));
    const phone = family?.phones.get(authorization);

    // Starting or joining again with the same secret is a repeat.
    if (family && subject !== 'family') return NO_CONTENT;
    if (subject === 'families') return startFamily(authorization, input);
    if (subject === 'invitations')
      return serveInvitation(part, authorization, input);
    if (!family || !phone) return problem(401, 'notAMember');

    switch (`${method} ${part}`) {
      case 'GET changes':
        return listChanges(family, phone, searchParams);
      case 'PUT records':
        return writeRecord(family, id, input);
      case 'PUT recordings':
        if (!family.recordings.has(id)) family.recordings.set(id, input);
        return NO_CONTENT;
      case 'GET recordings':
        return family.recordings.has(id)
          ? json(family.recordings.get(id))
          : problem(404, 'recordingMissing');
      case 'POST invitations':
        family.invitations.set(input.id, { createdAt: Date.now() });
        return NO_CONTENT;
      case 'DELETE phones':
        return removePhone(family, id);
      default:
        return problem(404);
    }
  }

  return {
    serve,
    dump() {
      const dumped = structuredClone(families);
      return () => void (families = structuredClone(dumped));
    },
    damageRecord(memoId) {
      for (const family of families) {
        const baseRevisionId = family.records.get(memoId)?.revision.id;
        if (baseRevisionId)
          writeRecord(family, memoId, {
            baseRevisionId,
            data: 'AAAA',
            recordingId: null,
          });
      }
    },
  };
}
