import { once } from 'node:events';
import { type ClientRequest, request } from 'node:http';
import { Readable } from 'node:stream';

import { bytesOf, type Client } from './client';

export type StalledUpload = {
  /** Sends the other half, and gives the answer's status. */
  finish: () => Promise<number>;
  abandon: () => void;
};

function open(client: Client, method: string, path: string): ClientRequest {
  const { address, headers } = client;
  // A broken connection is expected here. `statusOf` reports it.
  return request(address + path, { method, headers }).on('error', () => {});
}

async function statusOf(outgoing: ClientRequest): Promise<number> {
  const [response] = await once(outgoing, 'response');
  outgoing.destroy();
  return response.statusCode;
}

/** Sends half of a form, once the server has begun to handle the request. */
export async function stallUpload(
  client: Client,
  method: string,
  path: string,
  form: FormData,
): Promise<StalledUpload> {
  const encoded = new Response(form);
  const body = await bytesOf(encoded);
  const half = Math.floor(body.length / 2);
  const headers = {
    ...Object.fromEntries(encoded.headers),
    Expect: '100-continue',
  };

  const outgoing = open(client.with(headers), method, path);
  await once(outgoing, 'continue');
  outgoing.write(body.subarray(0, half));
  return {
    finish: () => statusOf(outgoing.end(body.subarray(half))),
    abandon: () => outgoing.destroy(),
  };
}

/** Sends spaces until the server answers, and gives the answer's status. */
export function sendEndlessly(
  client: Client,
  method: string,
  path: string,
): Promise<number> {
  const spaces = Buffer.alloc(65_536, ' ');
  const endless: Readable = new Readable({ read: () => endless.push(spaces) });
  return statusOf(endless.pipe(open(client, method, path)));
}
