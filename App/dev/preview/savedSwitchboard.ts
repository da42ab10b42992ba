import { createSwitchboard, type Switchboard } from '@dev/standIns/switches';

/** Outlives a reload, and follows changes made in the browser's other tabs. */
export function createSavedSwitchboard<State>(
  key: string,
  defaults: State,
): Switchboard<State> {
  function load(): State {
    return { ...defaults, ...JSON.parse(localStorage.getItem(key) ?? '{}') };
  }

  const board = createSwitchboard(load());

  function save(): void {
    localStorage.setItem(key, JSON.stringify(board.get()));
  }

  save();
  window.addEventListener('storage', event => {
    if (event.key === key) board.set(load());
  });

  return {
    ...board,
    set(changes) {
      board.set(changes);
      save();
    },
  };
}
