import type { RunningServer } from './server';

/** Keeps listening for signals, since npm passes on a second copy of each. */
function stopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** Runs a server as this process. If it cannot start, prints just the cause. */
export async function runUntilStopped(
  start: () => Promise<RunningServer>,
): Promise<void> {
  const server = await start().catch(error => {
    console.error(error.cause?.message ?? error.message);
    process.exit(1);
  });
  await stopSignal();
  await server.stop();
}
