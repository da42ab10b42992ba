import {
  type FamilyProblem,
  MAX_FAMILY_BYTES,
  MAX_FAMILY_MEMOS,
  MAX_FAMILY_PHONES,
} from '@tapeko/data/api/family';

import { MB } from '../bytes';
import { HttpError } from '../http/httpError';
import { STORAGE_FULL } from '../storage/audioLimits';

const PROBLEMS: Record<FamilyProblem, [status: number, detail: string]> = {
  notAMember: [401, 'This phone is in no family.'],
  invitationUnknown: [404, 'No invitation has this id.'],
  invitationUsed: [410, 'This invitation has been used.'],
  invitationExpired: [410, 'This invitation has expired.'],
  invitationCancelled: [410, 'This invitation was cancelled.'],
  tooManyPhones: [409, `A family can have ${MAX_FAMILY_PHONES} phones.`],
  tooManyMemos: [409, `A family can have ${MAX_FAMILY_MEMOS} memos.`],
  familyStorageFull: [409, `A family can store ${MAX_FAMILY_BYTES / MB} MB.`],
  staleWrite: [409, 'The record has changed. Pull, merge and write again.'],
  recordingMissing: [404, 'The family has no recording with this id.'],
};

export function familyError(code: FamilyProblem): HttpError {
  const [status, detail] = PROBLEMS[code];
  return new HttpError(status, detail, { code });
}

/** It has a full family's code, so that the phone marks the memo and syncs the others. */
export function serverFullError(): HttpError {
  return new HttpError(409, STORAGE_FULL, { code: 'familyStorageFull' });
}
