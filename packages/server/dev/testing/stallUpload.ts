import { once } from 'node:events';
import http from 'node:http';

import { bytesOf, type Client, type Form, shareForm } from './client';

type StalledUpload = {
  /** Sends the other half. Returns the status, or the error of a lost connection. */
  finish: () => Promise<number | Error | undefined>;
  abandon: () => void;
};

/** Starts `POST /shares`, and stops after sending half of the form. */
export async function stallUpload(
  client: Client,
  form: Form,
): Promise<StalledUpload> {
  const encoded = new Response(shareForm(form));
  const body = await bytesOf(encoded);
  const half = Math.floor(body.length / 2);

  const request = http.request(`${client.address}/shares`, {
    method: 'POST',
    headers: {
      ...client.headers,
      ...Object.fromEntries(encoded.headers),
      // The server's "100 Continue" shows that it has begun to handle the request.
      Expect: '100-continue',
    },
  });
  const outcome = new Promise<number | Error | undefined>(resolve => {
    request.on('response', response => resolve(response.resume().statusCode));
    request.on('error', resolve);
  });
  await once(request, 'continue');
  request.write(body.subarray(0, half));

  return {
    finish() {
      request.end(body.subarray(half));
      return outcome;
    },
    abandon: () => request.destroy(),
  };
}
