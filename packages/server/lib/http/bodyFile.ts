import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Request } from 'express';

import { randomId } from '../secrets';
import { HttpError } from './httpError';

async function* chunksUpTo(
  request: Request,
  limit: number,
): AsyncGenerator<Buffer> {
  let received = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    received += chunk.length;
    if (received > limit) {
      throw new HttpError(413, `The body is larger than ${limit} bytes.`);
    }
    yield chunk;
  }
}

/** Receives a large body into a temporary file, so that a slow upload holds no memory. */
export async function withBodyFile<Result>(
  request: Request,
  { folder, limit }: { folder: string; limit: number },
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  if (request.get('Content-Encoding')) {
    throw new HttpError(415, 'Send the body without a Content-Encoding.');
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const path = join(folder, randomId());
  try {
    await writeFile(path, chunksUpTo(request, limit));
    return await work(path);
  } finally {
    await rm(path, { force: true });
  }
}
