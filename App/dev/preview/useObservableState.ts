import { useSyncExternalStore } from 'react';

import type { ObservableState } from '@dev/standIns/observableState';

export default function useObservableState<State>(
  state: ObservableState<State>,
): State {
  return useSyncExternalStore(state.subscribe, state.get);
}
