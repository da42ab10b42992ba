export type Unsubscribe = () => void;

/** Any number of listeners may subscribe at once. */
export type Subscribe<Event = void> = (
  listener: (event: Event) => void,
) => Unsubscribe;

export type Emitter<Event = void> = {
  subscribe: Subscribe<Event>;
  emit: (event: Event) => void;
};

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      [...listeners].forEach(listener => listener(event));
    },
  };
}

/** Returns one function that ends all these subscriptions. */
export function combineUnsubscribes(
  ...subscriptions: Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
