type Outcome = { state: 'pending' | 'resolved' | 'rejected'; value?: unknown };

/** Follows a promise, so that a test can move the clock and then look at it. */
export default function watch(promise: Promise<unknown>): Outcome {
  const outcome: Outcome = { state: 'pending' };
  promise.then(
    value => Object.assign(outcome, { state: 'resolved', value }),
    value => Object.assign(outcome, { state: 'rejected', value }),
  );
  return outcome;
}
