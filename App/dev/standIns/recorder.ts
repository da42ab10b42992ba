import type { RecorderService, RecorderTick } from '@app/services/audio';
import { createEmitter } from '@app/services/subscription';

import type { Bytes, Disk } from './disk';
import type { Switches } from './switches';

export type Take = { bytes: Bytes; durationMs: number };

/** What turns sound into the bytes of a file. */
export type SoundInput = {
  /** Opens the microphone, and resolves the function that closes it. */
  open(onTick: (tick: RecorderTick) => void): Promise<() => Promise<Take>>;
  /** Rejects if the bytes are not a finished recording. */
  measure(bytes: Bytes): Promise<number>;
};

export type Recorder = {
  service: RecorderService;
  /** Closes the microphone as a phone call does. `stop` still gets the take. */
  interrupt(): void;
};

type Recording = { path: string; close(): Promise<Take>; take?: Promise<Take> };

export function createRecorder(
  input: SoundInput,
  disk: Disk,
  switches: Switches,
): Recorder {
  const ticked = createEmitter<RecorderTick>();
  const interrupted = createEmitter();
  let recording: Recording | null = null;

  return {
    service: {
      async start(path) {
        if (recording) throw new Error('Already recording');
        if (switches.get().microphoneDenied) {
          throw new Error('The microphone is not allowed');
        }
        // As with a real m4a, the file is unusable until it is closed.
        await disk.write(path, new Uint8Array());
        recording = { path, close: await input.open(ticked.emit) };
      },
      async stop() {
        if (!recording) throw new Error('Not recording');
        const { path, close, take } = recording;
        recording = null;
        const { bytes, durationMs } = await (take ?? close());
        await disk.write(path, bytes);
        return durationMs;
      },
      measure: path =>
        disk
          .read(path)
          .then(input.measure)
          .catch(() => null),
      onTick: ticked.subscribe,
      onInterruption: interrupted.subscribe,
    },
    interrupt() {
      if (!recording || recording.take) return;
      recording.take = recording.close();
      interrupted.emit();
    },
  };
}
