export function delay(ms: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ms));
}

/** Settles as `promise` does, or resolves undefined once `ms` have passed. */
export function waitAtMost<Result>(
  ms: number,
  promise: Promise<Result>,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => resolve(undefined), ms);
    promise.then(resolve, reject).finally(() => clearTimeout(deadline));
  });
}

/** One caller's use of a device, which a later caller can end at any moment. */
export type Turn<Reason = void> = {
  isOver: boolean;
  over: Promise<Reason>;
  end(reason: Reason): void;
};

export function createTurn<Reason = void>(): Turn<Reason> {
  let resolveOver: (reason: Reason) => void;
  const turn: Turn<Reason> = {
    isOver: false,
    over: new Promise(resolve => {
      resolveOver = resolve;
    }),
    end(reason) {
      turn.isOver = true;
      resolveOver(reason);
    },
  };
  return turn;
}
