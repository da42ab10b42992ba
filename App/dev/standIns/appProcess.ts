const SUBSCRIPTION = /^on[A-Z]/;

/** One run of the app, from its launch until the system kills it. */
export type AppProcess = {
  /**
   * Ties a service to this run. Once it is killed, calls change nothing and
   * never settle, those under way included, and listeners hear nothing more.
   */
  own<Service extends object>(service: Service): Service;
  kill(): void;
};

export function createAppProcess(): AppProcess {
  const unsubscribes: (() => void)[] = [];
  const never = new Promise<never>(() => {});
  let alive = true;

  function subscribe(start: () => () => void): () => void {
    if (!alive) return () => {};
    const unsubscribe = start();
    unsubscribes.push(unsubscribe);
    return unsubscribe;
  }

  function call(start: () => unknown): unknown {
    if (!alive) return never;
    const result = start();
    if (!(result instanceof Promise)) return result;
    return result.finally(() => (alive ? undefined : never));
  }

  return {
    own: service =>
      new Proxy(service, {
        get(target, name) {
          const member = Reflect.get(target, name);
          if (typeof member !== 'function') return member;
          const run = SUBSCRIPTION.test(String(name)) ? subscribe : call;
          // A proxy, unlike a wrapper, leaves a test's spy recognisable.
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
