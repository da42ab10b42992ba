const SUBSCRIPTION = /^on[A-Z]/;

/** One run of the app, from its launch until the system kills it. */
export type AppProcess = {
  /**
   * Wraps a service so that it stops working when the app is killed: new calls
   * do nothing, no promise settles, and its listeners are removed.
   */
  untilKilled<Service extends object>(service: Service): Service;
  kill(): void;
};

export function createAppProcess(): AppProcess {
  const unsubscribes: (() => void)[] = [];
  const neverSettles = new Promise<never>(() => {});
  let alive = true;

  function subscribe(start: () => () => void): () => void {
    if (!alive) return () => {};
    const unsubscribe = start();
    unsubscribes.push(unsubscribe);
    return unsubscribe;
  }

  function call(start: () => unknown): unknown {
    if (!alive) return neverSettles;
    const result = start();
    if (!(result instanceof Promise)) return result;
    return result.finally(() => (alive ? undefined : neverSettles));
  }

  return {
    untilKilled: service =>
      new Proxy(service, {
        get(target, name) {
          const member = Reflect.get(target, name);
          if (typeof member !== 'function') return member;
          const run = SUBSCRIPTION.test(String(name)) ? subscribe : call;
          // Unlike a wrapper function, a proxy keeps the properties of a Jest spy.
          return new Proxy(member, {
            apply: (_member, _this, args) =>
              run(() => Reflect.apply(member, target, args)),
          });
        },
      }),
    kill() {
      alive = false;
      unsubscribes.forEach(unsubscribe => unsubscribe());
    },
  };
}
