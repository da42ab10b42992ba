import { getItem, setItem } from 'react-native-sensitive-info';

import type { SecretsService } from '@app/services/storage';

/** By default the library would ask for a fingerprint or face on every read. */
const OPTIONS = { service: 'tapeko', accessControl: 'none' } as const;

const secrets: SecretsService = {
  get: async key => (await getItem(key, OPTIONS))?.value ?? null,
  async set(key, value) {
    await setItem(key, value, OPTIONS);
  },
};

export default secrets;
