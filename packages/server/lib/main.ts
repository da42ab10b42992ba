import { createLog } from './log';
import { runUntilStopped } from './process';
import { startServer } from './server';
import { readSettings } from './settings';

await runUntilStopped(async () => {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const server = await startServer(settings, log);
  log.info({ port: server.port }, 'listening');
  log.flush();
  return server;
});
