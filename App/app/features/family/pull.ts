import type { AppThunk } from '@app/redux/store';
import { loadLibrary } from '@app/features/memos/library';
import { selectMemo } from '@app/features/memos/slice';
import { getChanges } from '@app/api/family';
import { AppError, getErrorCode } from '@app/errors';
import createLock from '@app/utils/createLock';
import type { Services } from '@app/services';

import {
  type Credentials,
  deleteFamily,
  type Membership,
  type PulledRecord,
  readCredentials,
  readMembership,
  readPulledRecords,
  writeFamily,
} from './familyStorage';
import mergeRecords from './mergeRecords';
import {
  familyLeft,
  familyStored,
  selectHasRevision,
  selectIsFamilyLoaded,
  selectMembership,
  selectPulledRecords,
} from './slice';
import { decryptPhoneName } from './transfer';

/** Guards the membership and the pulled records, which only this module writes. */
const withLock = createLock();

function storeFamily(
  membership: Membership,
  records: PulledRecord[] = [],
): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    await writeFamily(storage, membership, records);
    dispatch(familyStored({ membership, records }));
  };
}

/** Makes the phone pull everything again, and push whatever the server turns out to lack. */
function startOver(membership: Membership): AppThunk {
  return (dispatch, getState) => {
    const records = Object.values(selectPulledRecords(getState())).map(
      record => ({ ...record, revision: null }),
    );
    return dispatch(storeFamily({ ...membership, cursor: null }, records));
  };
}

export async function getCredentials({
  secrets,
}: Services): Promise<Credentials> {
  const credentials = await readCredentials(secrets);
  // An iPhone restored from its own backup has the membership, but not the keychain.
  if (!credentials) throw new AppError('notAMember');
  return credentials;
}

/** Loads the library and the family, unless they are loaded already. */
export function loadFamily(): AppThunk {
  return (dispatch, getState, services) =>
    withLock(services, async () => {
      if (selectIsFamilyLoaded(getState())) return;
      await dispatch(loadLibrary());
      const membership = await readMembership(services.storage);
      if (!membership)
        return void dispatch(familyStored({ membership, records: [] }));

      // Pulling everything again repairs a damaged memo or record.
      const { records, unreadable } = await readPulledRecords(services.storage);
      const isDamaged =
        unreadable.length > 0 ||
        records.some(({ id, memo }) => memo && !selectMemo(getState(), id));
      const cursor = isDamaged ? null : membership.cursor;
      dispatch(
        familyStored({ membership: { ...membership, cursor }, records }),
      );
    });
}

/** Starts a new membership or, given null, forgets the family. */
export function setMembership(membership: Membership | null): AppThunk {
  return (dispatch, _getState, services) =>
    withLock(services, async () => {
      if (membership) return dispatch(startOver(membership));
      await deleteFamily(services);
      dispatch(familyLeft());
    });
}

export function markChangeHeard(memoId: string): AppThunk {
  return (dispatch, getState, services) =>
    withLock(services, async () => {
      const membership = selectMembership(getState());
      const record = selectPulledRecords(getState())[memoId];
      if (membership && record?.isChangeUnheard)
        await dispatch(
          storeFamily(membership, [{ ...record, isChangeUnheard: false }]),
        );
    });
}

/** Checks for changes: pulls what is new, page by page, and merges it into the library. */
export function pullChanges(): AppThunk {
  return (dispatch, getState, services) =>
    withLock(services, async () => {
      let membership = selectMembership(getState());
      if (!membership || membership.isCutOff) return;

      try {
        const { key, secret } = await getCredentials(services);
        let hasMore = true;
        while (hasMore) {
          const askedAt = new Date().toISOString();
          const has = selectHasRevision(getState());
          const page = await getChanges(
            services,
            secret,
            membership.cursor?.id,
            has,
          );
          if (page.isReset) {
            membership = { ...membership, cursor: null };
            await dispatch(startOver(membership));
          }

          const records = await dispatch(mergeRecords(key, page.records));
          hasMore = page.remaining > 0;
          membership = {
            ...membership,
            cursor: page.records.at(-1)?.revision ?? membership.cursor,
            lastCheckedAt: hasMore ? membership.lastCheckedAt : askedAt,
            phones: page.phones.map(phone => ({
              ...phone,
              name: decryptPhoneName(services, key, phone) ?? '?',
            })),
          };
          await dispatch(storeFamily(membership, records));
        }
      } catch (error) {
        if (getErrorCode(error) !== 'notAMember') throw error;
        await dispatch(storeFamily({ ...membership, isCutOff: true }));
      }
    });
}
