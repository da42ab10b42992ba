import {
  createObservableState,
  type ObservableState,
} from '@dev/standIns/observableState';

/** Outlives a reload, and follows changes made in the browser's other tabs. */
export function createSavedState<State>(
  key: string,
  defaults: State,
): ObservableState<State> {
  function load(): State {
    return { ...defaults, ...JSON.parse(localStorage.getItem(key) ?? '{}') };
  }

  const state = createObservableState(load());

  function save(): void {
    localStorage.setItem(key, JSON.stringify(state.get()));
  }

  save();
  window.addEventListener('storage', event => {
    if (event.key === key) state.set(load());
  });

  return {
    ...state,
    set(changes) {
      state.set(changes);
      save();
    },
  };
}
