export function delay(ms: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ms));
}

/** Settles as `promise` does, or resolves undefined on a timeout or an abort. */
export async function waitFor<Result>(
  promise: Promise<Result>,
  { timeoutMs, signal }: { timeoutMs?: number; signal?: AbortSignal },
): Promise<Result | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const gaveUp = new Promise<undefined>(resolve => {
    if (signal?.aborted) resolve(undefined);
    signal?.addEventListener('abort', () => resolve(undefined));
    if (timeoutMs) timer = setTimeout(() => resolve(undefined), timeoutMs);
  });

  try {
    return await Promise.race([gaveUp, promise]);
  } finally {
    clearTimeout(timer);
  }
}
