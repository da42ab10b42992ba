import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';

import { MB } from '../bytes';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/httpError';
import type { Settings } from '../settings';
import { countStoredBytes } from './queries';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_ADDRESSES = 100_000;
/** Counting reads every recording's size, which is too slow for each upload. */
const RECOUNT_AFTER_MS = 10_000;

export const STORAGE_FULL =
  'The server has no room for more audio. Tell its operator.';

/** The limits that every route which stores audio must apply. */
export type AudioLimits = {
  /** Counts an upload against its address's daily limit. Throws 429 past it. */
  chargeUpload: (request: Request, bytes: number) => void;
  /** Returns whether stored audio may grow by `bytes`. Call it before writing. */
  reserveStorage: (database: Queryable, bytes: number) => Promise<boolean>;
};

export function createAudioLimits(
  settings: Settings,
  log: Logger,
): AudioLimits {
  // An address's day starts with its first upload. Addresses are never stored.
  const uploadedBytes = new LRUCache<string, number>({
    max: MAX_ADDRESSES,
    ttl: DAY_MS,
    noUpdateTTL: true,
  });
  const quotaBytes = settings.STORAGE_QUOTA_MB * MB;
  let storedBytes = 0;
  let recountAt = 0;

  return {
    chargeUpload(request, bytes) {
      // IPv6 addresses count by subnet, because one client holds many of them.
      const address = ipKeyGenerator(request.ip ?? '');
      const total = (uploadedBytes.get(address) ?? 0) + bytes;
      if (total > settings.UPLOAD_MB_PER_DAY * MB) {
        const waitMs = uploadedBytes.getRemainingTTL(address) || DAY_MS;
        throw new HttpError(
          429,
          `An address can upload ${settings.UPLOAD_MB_PER_DAY} MB a day.`,
          { headers: { 'Retry-After': String(Math.ceil(waitMs / 1000)) } },
        );
      }
      uploadedBytes.set(address, total);
    },

    async reserveStorage(database, bytes) {
      if (bytes <= 0) return true;

      // Also recount before refusing, so that freed space can be used at once.
      if (performance.now() >= recountAt || storedBytes + bytes > quotaBytes) {
        storedBytes = await countStoredBytes(database);
        recountAt = performance.now() + RECOUNT_AFTER_MS;
      }
      if (storedBytes + bytes > quotaBytes) {
        log.error('upload refused: STORAGE_QUOTA_MB is used up');
        return false;
      }
      storedBytes += bytes;
      return true;
    },
  };
}
