import { AppState } from 'react-native';

import type { LifecycleService } from '@app/services/system';

const lifecycle: LifecycleService = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'unknown' && state !== 'extension') listener(state);
    });
    return () => subscription.remove();
  },
};

export default lifecycle;
