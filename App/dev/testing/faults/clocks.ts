import { AsyncLocalStorage } from 'node:async_hooks';

/**
 * How wrong the running phone's clock is. All phones share one `Date`, so the
 * offset follows each phone's own promises.
 */
export const clockOffset = new AsyncLocalStorage<number>();

/** Starts fake timers at a fixed time, with a `Date` that adds `clockOffset`. */
export function startClocks() {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  const TrueDate = Date;
  const now = () => TrueDate.now() + (clockOffset.getStore() ?? 0);

  globalThis.Date = new Proxy(TrueDate, {
    construct: (_target, args) =>
      args.length > 0 ? new TrueDate(...args) : new TrueDate(now()),
    get: (_target, name) => (name === 'now' ? now : TrueDate[name]),
  });
}
