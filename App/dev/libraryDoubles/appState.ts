import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from '@app/services/subscription';

type AppStateDouble = { moveTo(state: AppStateStatus): void };

/** Resets React Native's `AppState` to active, with no listeners. */
export default function resetAppState(): AppStateDouble {
  const changes = createEmitter<AppStateStatus>();
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => ({
    remove: changes.subscribe(listener),
  });
  return {
    moveTo(state) {
      AppState.currentState = state;
      changes.emit(state);
    },
  };
}
