import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  BufferSource,
  BufferTarget,
  Input,
  MediaStreamAudioTrackSource,
  MP4,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

import type { Bytes } from '@dev/standIns/disk';

const BITS_PER_SECOND = 64_000;

// Chromium plays AAC, but does not encode it on every system.
registerAacEncoder();

/** Encodes a live stream, and resolves the function that ends the file. */
export async function startEncoding(
  stream: MediaStream,
): Promise<() => Promise<Bytes>> {
  const [track] = stream.getAudioTracks();
  if (!track) throw new Error('The stream has no sound');

  const source = new MediaStreamAudioTrackSource(track, {
    codec: 'aac',
    quality: new Quality({ bitrate: BITS_PER_SECOND }),
    transform: { numberOfChannels: 1 },
  });
  source.errorPromise.catch(console.error);
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  output.addAudioTrack(source);
  await output.start();

  return async () => {
    await output.finalize();
    if (!target.buffer) throw new Error('Nothing was recorded');
    return new Uint8Array(target.buffer);
  };
}

export async function measureMs(bytes: Bytes): Promise<number> {
  const input = new Input({ formats: [MP4], source: new BufferSource(bytes) });
  return Math.round((await input.computeDuration()) * 1000);
}
