import { createEmitter, type Subscribe } from '@app/services/subscription';

/** An object that tells its subscribers of each change. */
export type ObservableState<State> = {
  get(): State;
  set(changes: Partial<State>): void;
  subscribe: Subscribe;
};

export function createObservableState<State>(
  initial: State,
): ObservableState<State> {
  const changed = createEmitter();
  let current = initial;
  return {
    get: () => current,
    set(changes) {
      current = { ...current, ...changes };
      changed.emit();
    },
    subscribe: changed.subscribe,
  };
}
