import { strFromU8 } from 'fflate';

import type { SpeechResult } from '@app/services/audio';
import type { HttpRequest, HttpResponse } from '@app/services/network';

import { createDisk, type DiskEntry } from './disk';
import { createFakeEntitlements } from './entitlements';
import type { Server } from './network';
import { createSilentPlayer, type Playback, type Sound } from './player';
import { createScriptedDialogs, type DialogControls } from './scriptedDialogs';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';
import {
  createSwitches,
  DEFAULT_SWITCHES,
  type PhoneSwitches,
} from './switches';
import { createSystem, type SystemControls } from './system';
import { createMemoryTable } from './table';
import { createTextSoundInput, DEFAULT_DURATION_MS } from './textSoundInput';

export const TEST_ORIGIN = 'https://tapeko.test';

export type TestPhoneOptions = Partial<PhoneSwitches> & { server?: Server };

type Controls = {
  /** `Played: …`, `Spoke [de]: …`, `Announced: …`, `Opened: …` and the like. */
  output: string[];
  /** The requests that left the phone. */
  requests: HttpRequest[];
  set(switches: Partial<PhoneSwitches>): void;
  /** The words become the recording, and `Played: <words>` when it plays. */
  speakIntoMicrophone(words: string, ms?: number): void;
  isRecording(): boolean;
  playback(): Playback | null;
  playFor(ms: number): void;
  /** A recording plays, and a voice speaks, until the test finishes it. */
  finishPlaying(): void;
  finishSpeaking(): void;
  /** As TalkBack does to speech, and a call to an iPhone's playback. */
  interruptSpeaking(): void;
  interruptPlaying(): void;
  isSpeaking(): boolean;
};

export type TestPhone = SimulatedPhone &
  DialogControls &
  SystemControls &
  Controls;

async function noServer(): Promise<HttpResponse> {
  throw new Error('The server cannot be reached');
}

function sendWithTimeout(
  server: Server,
  request: HttpRequest,
): Promise<HttpResponse> {
  let timer: ReturnType<typeof setTimeout>;
  const answer = server(request);
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error('Timed out')), request.timeoutMs);
  });
  return Promise.race([answer, deadline]).finally(() => clearTimeout(timer));
}

/** A whole phone in memory. It needs neither a DOM nor a test runner. */
export function createTestPhone({
  server = noServer,
  reading = DEFAULT_SWITCHES.reading,
  ...others
}: TestPhoneOptions = {}): TestPhone {
  const output: string[] = [];
  const requests: HttpRequest[] = [];
  const print = (line: string): void => void output.push(line);
  const switches = createSwitches({
    ...others,
    reading,
  });
  const tables = {
    storage: createMemoryTable<string>(),
    cache: createMemoryTable<string>(),
    secrets: createMemoryTable<string>(),
    disk: createMemoryTable<DiskEntry>(),
  };
  const disk = createDisk(tables.disk, switches);
  const soundInput = createTextSoundInput();
  const player = createSilentPlayer(loadSound, print);
  const system = createSystem(print);
  const dialogs = createScriptedDialogs();
  let endSpeech: ((result: SpeechResult) => void) | null = null;

  /** The output names a stream by its URL, and a file by the words in it. */
  async function loadSound(source: string): Promise<Sound> {
    if (source.startsWith('http')) {
      if (switches.get().offline) throw new Error('The phone is offline');
      return { words: source, durationMs: DEFAULT_DURATION_MS };
    }
    const bytes = await disk.read(source);
    const durationMs = await soundInput.measure(bytes);
    return { words: strFromU8(bytes), durationMs };
  }

  const phone = createSimulatedPhone({
    ...system.services,
    switches,
    print,
    tables,
    build: {
      linkOrigin: TEST_ORIGIN,
      serverUrl: TEST_ORIGIN,
      version: '1.0.0',
    },
    alerts: dialogs.alerts,
    systemDialogs: dialogs.systemDialogs,
    entitlements: createFakeEntitlements(switches, print),
    player: player.service,
    soundInput,
    server(request) {
      requests.push(request);
      return sendWithTimeout(server, request);
    },
    synthesizer: {
      say(_text, _voice, onEnd) {
        endSpeech = onEnd;
      },
      stop() {
        endSpeech = null;
      },
    },
    systemSheet: {
      show: prompt => print(`Scan sheet: ${prompt}`),
      hide(error) {
        if (error) print(`Scan sheet: ${error}`);
      },
    },
  });

  const controls: Controls = {
    output,
    requests,
    set: switches.set,
    speakIntoMicrophone: soundInput.speak,
    isRecording: soundInput.isOpen,
    playback: player.playback,
    playFor: player.playFor,
    finishPlaying: () => player.playFor(Infinity),
    finishSpeaking() {
      endSpeech?.('finished');
      endSpeech = null;
    },
    interruptSpeaking() {
      endSpeech?.('interrupted');
      endSpeech = null;
    },
    interruptPlaying: player.interrupt,
    isSpeaking: () => endSpeech !== null,
  };

  // Spreading `phone` would turn its `services` getter into a stale value.
  return Object.assign(phone, dialogs.controls, system.controls, controls);
}
