type Outcome = { state: 'pending' | 'resolved' | 'rejected'; value?: unknown };

/** Records how a promise settles, so that a test can advance the clock and then check. */
export default function trackPromise(promise: Promise<unknown>): Outcome {
  const outcome: Outcome = { state: 'pending' };
  promise.then(
    value => Object.assign(outcome, { state: 'resolved', value }),
    value => Object.assign(outcome, { state: 'rejected', value }),
  );
  return outcome;
}
