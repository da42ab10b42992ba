import {
  deleteItem,
  getItem,
  isIntegrityViolationError,
  setItem,
} from 'react-native-sensitive-info';

import type { SecretsService } from '@app/services/storage';

/**
 * By default the library asks for a fingerprint or face on every read. Our patch
 * keeps items without that protection from being restored to another iPhone.
 */
const OPTIONS = { service: 'tapeko', accessControl: 'none' } as const;

const secrets: SecretsService = {
  async get(key) {
    try {
      return (await getItem(key, OPTIONS))?.value ?? null;
    } catch (error) {
      // An item from version 1.0 can arrive in another iPhone's backup. The
      // library's signing key does not, so the item counts as missing.
      if (isIntegrityViolationError(error)) return null;
      throw error;
    }
  },
  async set(key, value) {
    await setItem(key, value, OPTIONS);
  },
  async remove(key) {
    await deleteItem(key, OPTIONS);
  },
};

export default secrets;
