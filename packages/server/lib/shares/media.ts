import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

import { HttpError } from '../http/httpError';
import { SLICE_BYTES } from './sliceCache';

/** As in HTTP, the byte at `end` is included. */
type ByteRange = { start: number; end: number };

type Recording = {
  size: number;
  /** `offset` is a multiple of SLICE_BYTES. */
  readSlice: (offset: number) => Promise<Buffer>;
};

/** A malformed Range header, or one with several ranges, is ignored. */
function requestedRange(request: Request, size: number): ByteRange | undefined {
  const ranges = request.range(size, { combine: true });
  if (ranges === -1) {
    throw new HttpError(416, `The recording has ${size} bytes.`, {
      headers: { 'Content-Range': `bytes */${size}` },
    });
  }
  const isOneRange =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isOneRange ? ranges[0] : undefined;
}

/** Reads from `start` to the end of its slice or of the range, whichever is first. */
async function readChunk(
  recording: Recording,
  { start, end }: ByteRange,
): Promise<Buffer> {
  const offset = start - (start % SLICE_BYTES);
  const slice = await recording.readSlice(offset);
  return slice.subarray(start - offset, end + 1 - offset);
}

async function* readChunks(
  recording: Recording,
  { start, end }: ByteRange,
): AsyncGenerator<Buffer> {
  for (let position = start; position <= end; position += SLICE_BYTES) {
    yield await readChunk(recording, { start: position, end });
  }
}

/** Sends the recording, or the range of it that the request asks for. */
export async function sendRecording(
  request: Request,
  response: Response,
  recording: Recording,
): Promise<void> {
  const range = requestedRange(request, recording.size);
  const { start, end } = range ?? { start: 0, end: recording.size - 1 };
  const length = end + 1 - start;
  // Read before setting headers, so that a failure can still get an error response.
  const firstChunk = await readChunk(recording, { start, end });

  if (range) {
    response.status(206);
    response.set('Content-Range', `bytes ${start}-${end}/${recording.size}`);
  }
  response.set({
    'Content-Type': 'audio/mp4',
    'Content-Length': length,
    'Accept-Ranges': 'bytes',
  });

  if (request.method === 'HEAD') {
    response.end();
  } else if (firstChunk.length === length) {
    response.end(firstChunk);
  } else {
    response.write(firstChunk);
    const rest = { start: start + firstChunk.length, end };
    await pipeline(readChunks(recording, rest), response);
  }
}
