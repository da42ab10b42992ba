import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

import { HttpError } from '../http/problems';
import { goneRecording } from './errors';
import { type Slice, SLICE_BYTES } from './slices';

/** `end` is not included. */
type Span = { start: number; end: number };

export type Recording = {
  /** The first bytes, which came with the check that it is still shared. */
  opening: Slice;
  read: (start: number, length: number) => Promise<Slice | undefined>;
};

/** Sets the status and range header. Several ranges get the whole recording. */
function chooseSpan(request: Request, response: Response, size: number): Span {
  const ranges = request.range(size, { combine: true });
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${size}`);
    throw new HttpError(416, `The recording has ${size} bytes.`);
  }
  const isOneRange =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  const range = isOneRange ? ranges[0] : undefined;
  if (!range) return { start: 0, end: size };

  response.status(206);
  response.set('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
  return { start: range.start, end: range.end + 1 };
}

/** Fails if the share is revoked or updated midway, which cuts the download. */
async function* slicesOf(
  { opening, read }: Recording,
  { start, end }: Span,
): AsyncGenerator<Buffer> {
  const known = opening.bytes.subarray(start, end);
  yield known;
  for (let at = start + known.length; at < end; at += SLICE_BYTES) {
    const slice = await read(at, Math.min(SLICE_BYTES, end - at));
    if (!slice) throw goneRecording();
    yield slice.bytes;
  }
}

export async function sendRecording(
  request: Request,
  response: Response,
  recording: Recording,
): Promise<void> {
  const { bytes, size } = recording.opening;
  const span = chooseSpan(request, response, size);
  response.set({
    'Content-Type': 'audio/mp4',
    'Content-Length': span.end - span.start,
    'Accept-Ranges': 'bytes',
  });

  if (request.method === 'HEAD') {
    response.end();
  } else if (span.end <= bytes.length) {
    response.end(bytes.subarray(span.start, span.end));
  } else {
    await pipeline(slicesOf(recording, span), response);
  }
}
