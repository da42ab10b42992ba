import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Request } from 'express';
import pLimit from 'p-limit';
import type { z } from 'zod';

import { HttpError, validate } from './problems';

export const KB = 1024;
export const MB = 1024 * KB;

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** Refuses at the limit. Express's parsers first wait for the body's end. */
async function* chunksUpTo(
  maxBytes: number,
  request: Request,
): AsyncGenerator<Buffer> {
  function checkSize(size: number): void {
    if (size <= maxBytes) return;
    throw new HttpError(413, `The body is larger than ${maxBytes} bytes.`);
  }

  if (request.get('Content-Encoding')) {
    throw new HttpError(415, 'Send the body without a Content-Encoding.');
  }
  checkSize(Number(request.get('Content-Length') ?? 0));

  let received = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    received += chunk.length;
    checkSize(received);
    yield chunk;
  }
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch {
    throw new HttpError(400, 'The body is not JSON in UTF-8.');
  }
}

export async function readJson<Body>(
  request: Request,
  schema: z.ZodType<Body>,
  maxBytes: number = 16 * KB,
): Promise<Body> {
  const chunks: Buffer[] = [];
  for await (const chunk of chunksUpTo(maxBytes, request)) chunks.push(chunk);
  return validate(schema, parseJson(Buffer.concat(chunks)), 'body');
}

export type LargeBodyReader = <Result>(
  request: Request,
  handle: (body: Buffer) => Promise<Result>,
) => Promise<Result>;

/**
 * Bodies arrive on disk, and only `atOnce` complete ones are in memory. So
 * many senders cannot fill the memory, and slow ones hold up nobody.
 */
export function createLargeBodyReader(limits: {
  maxBytes: number;
  atOnce: number;
}): LargeBodyReader {
  const inTurn = pLimit(limits.atOnce);

  return async (request, handle) => {
    const path = join(tmpdir(), `tapeko-${randomUUID()}`);
    const file = await open(path, 'wx+', 0o600);
    try {
      // Without a name, the file is gone even if the process is killed.
      await unlink(path);
      await writeFile(file, chunksUpTo(limits.maxBytes, request));
      const { size } = await file.stat();
      return await inTurn(async () => {
        const { buffer } = await file.read(Buffer.alloc(size), 0, size, 0);
        return handle(buffer);
      });
    } finally {
      await file.close();
    }
  };
}
