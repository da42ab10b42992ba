import type { RunningServer } from './server';

/** Keeps listening for signals, since npm passes on a second copy of each. */
function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** The error's message followed by those of its causes, without a stack. */
function explain(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  return cause ? `${message} (${explain(cause)})` : message || String(code);
}

/** Runs a server until SIGINT or SIGTERM. If it cannot start, prints why. */
export async function runUntilStopped(
  start: () => Promise<RunningServer>,
): Promise<void> {
  let server: RunningServer;
  try {
    server = await start();
  } catch (error) {
    console.error(explain(error));
    process.exit(1);
  }
  await waitForStopSignal();
  await server.stop();
  // Connections to a hanging database would keep the process alive.
  process.exit(0);
}
