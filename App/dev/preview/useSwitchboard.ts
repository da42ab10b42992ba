import { useSyncExternalStore } from 'react';

import type { Switchboard } from '@dev/standIns/switches';

export default function useSwitchboard<State>(
  board: Switchboard<State>,
): State {
  return useSyncExternalStore(board.subscribe, board.get);
}
