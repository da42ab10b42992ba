import type { SoundInput } from '@dev/standIns/recorder';

import pills from '../../samples/blood-pressure-pills.m4a';
import soup from '../../samples/lentil-soup.m4a';
import { previewSwitches, print } from '../state';
import { measureMs, startEncoding } from './m4a';

const SAMPLE_RATE = 48_000;
const TICK_MS = 100;
const SILENCE_DB = -60;

let lastSample = soup;

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    print('No microphone: allow it, or switch on "Record a spoken sample"');
    throw error;
  }
}

/** The two samples take turns, so that a replaced recording sounds new. */
async function openSample(context: AudioContext): Promise<MediaStream> {
  lastSample = lastSample === pills ? soup : pills;
  const response = await fetch(lastSample);
  const buffer = await context.decodeAudioData(await response.arrayBuffer());
  const sample = new AudioBufferSourceNode(context, { buffer, loop: true });
  const destination = context.createMediaStreamDestination();
  sample.connect(destination);
  sample.start();
  return destination.stream;
}

function levelOf(analyser: AnalyserNode): number {
  const wave = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(wave);
  const peak = Math.min(1, Math.max(...wave.map(Math.abs)));
  return Math.max(0, 1 - (20 * Math.log10(peak)) / SILENCE_DB);
}

export const soundInput: SoundInput = {
  async open(onTick) {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    const stream = previewSwitches.get().recordsSample
      ? await openSample(context)
      : await openMicrophone();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    const finishFile = await startEncoding(stream);

    const startedAt = performance.now();
    const ticker = setInterval(() => {
      const elapsedMs = Math.round(performance.now() - startedAt);
      onTick({ elapsedMs, level: levelOf(analyser) });
    }, TICK_MS);

    return async () => {
      clearInterval(ticker);
      try {
        const bytes = await finishFile();
        return { bytes, durationMs: await measureMs(bytes) };
      } finally {
        stream.getTracks().forEach(track => track.stop());
        await context.close();
      }
    };
  },
  measure: measureMs,
};
