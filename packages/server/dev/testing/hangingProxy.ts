import { once } from 'node:events';
import net from 'node:net';

import pg from 'pg';

type HangingProxy = {
  /** The database's address through the proxy. */
  url: string;
  /** From now on, connections stay open but nothing passes through them. */
  hang: () => void;
  close: () => void;
};

/** A TCP proxy in front of a test's database, to make it hang like a lost network. */
export async function startHangingProxy(
  databaseUrl: string,
): Promise<HangingProxy> {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets: net.Socket[] = [];
  let isHanging = false;

  function forward(from: net.Socket, to: net.Socket): void {
    sockets.push(from);
    from.on('data', bytes => {
      if (!isHanging) to.write(bytes);
    });
    from.on('end', () => {
      if (!isHanging) to.end();
    });
    from.on('error', () => to.destroy());
  }

  const proxy = net.createServer({ allowHalfOpen: true }, client => {
    const database = net.connect(target);
    forward(client, database);
    forward(database, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as net.AddressInfo).port}`;
  return {
    url: url.href,
    hang() {
      isHanging = true;
    },
    close() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
