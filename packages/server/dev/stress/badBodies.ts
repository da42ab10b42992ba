import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';

import { MB } from '../../lib/bytes';
import {
  MAX_CSV_DELIMITERS,
  MAX_FILE_BYTES,
} from '../../lib/spreadsheets/limits';
import type { ScratchDatabase } from '../postgres';
import type { Client } from '../testing/client';
import { type FamilyPhone, startFamily } from '../testing/familyPhone';
import { placeItem, recordingOfSize, SOUP } from '../testing/samples';
import { spawnServer } from '../testing/serverProcess';
import { rowXml, workbook } from '../testing/workbook';

const MEMORY_CAP_MB = 512;
const SAMPLE_EVERY_MS = 50;
const DAMAGED_RECORDINGS = 300;
const HEADER = 'id,title_en,text_en\n';

type Attempt = () => Promise<Response>;

function memoryWithChildrenMb(pid: number): number {
  const table = execFileSync('ps', ['-A', '-o', 'pid=,ppid=,rss=']).toString();
  let kilobytes = 0;
  for (const line of table.split('\n')) {
    const [own, parent, resident = 0] = line.trim().split(/ +/).map(Number);
    if (own === pid || parent === pid) kilobytes += resident;
  }
  return Math.round(kilobytes / 1024);
}

type MemoryWatch = { peakMb: () => number; stop: () => void };

/** Samples a server together with its xlsx reader. */
function watchMemory(pid: number): MemoryWatch {
  let peakMb = 0;
  const timer = setInterval(() => {
    peakMb = Math.max(peakMb, memoryWithChildrenMb(pid));
  }, SAMPLE_EVERY_MS);
  return { peakMb: () => peakMb, stop: () => clearInterval(timer) };
}

function fullCsv(filler: string): Buffer {
  const file = Buffer.alloc(MAX_FILE_BYTES, filler);
  file.write(HEADER);
  return file;
}

/** Sets the last file's unpacked size in the zip's directory to 100 bytes. */
function understateSize(zip: Buffer): Buffer {
  const copy = Buffer.from(zip);
  copy.writeUInt32LE(100, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
}

/** Makes a table in the recording claim two billion entries. */
function overstateCount(table: string, countOffset: number): Buffer {
  const copy = Buffer.from(SOUP);
  copy.writeUInt32BE(0x7fffffff, copy.indexOf(table) + countOffset);
  return copy;
}

function withNestedBoxes(depth: number): Buffer {
  const boxes = Buffer.alloc(8 * depth, 'moov');
  for (let at = 0; at < boxes.length; at += 8) {
    boxes.writeUInt32BE(boxes.length - at, at);
  }
  return Buffer.concat([SOUP, boxes]);
}

function attempts(device: Client, phone: FamilyPhone): Record<string, Attempt> {
  const admin = device.asAdmin();
  const put = (body: string): Promise<Response> =>
    admin.send('PUT', '/admin/places/a', body);
  const load = (file: string | Buffer): Promise<Response> =>
    admin.importVenue('museum', file);
  const sync = (body: string): Promise<Response> =>
    phone.api.send('PUT', `/family/recordings/${randomUUID()}`, body);
  const packed = workbook(' '.repeat(400 * MB));
  const manyKeys = Array.from({ length: 60_000 }, (_, key) => [key, 'x']);

  return {
    'JSON of 50 MB': () => put(' '.repeat(50 * MB)),
    'import of 50 MB': () => load(Buffer.alloc(50 * MB)),
    'JSON nested 500,000 deep': () =>
      put('['.repeat(500_000) + ']'.repeat(500_000)),
    'item with 60,000 languages': () =>
      put(JSON.stringify(placeItem({ text: Object.fromEntries(manyKeys) }))),
    'upload of 50 MB': () => device.upload({ audio: Buffer.alloc(50 * MB) }),
    'upload of noise': () =>
      device.upload({ audio: randomBytes(MAX_UPLOAD_BYTES) }),
    'm4a with endless formats': () =>
      device.upload({ audio: overstateCount('stsd', 8) }),
    'm4a nested 60,000 deep': () =>
      device.upload({ audio: withNestedBoxes(60_000) }),
    'm4a nested 600,000 deep': () =>
      device.upload({ audio: withNestedBoxes(600_000) }),
    'recording of 2 million chunks': () =>
      sync(`{"chunks":[${'{},'.repeat(2_000_000)}{}]}`),
    'CSV of noise': () => load(randomBytes(MAX_FILE_BYTES)),
    'CSV of commas': () => load(fullCsv(',')),
    'CSV of quotation marks': () => load(fullCsv('"')),
    'CSV of stray quotation marks': () =>
      load(HEADER + '"a'.repeat(MAX_CSV_DELIMITERS - 10)),
    'CSV of one cell': () => load(fullCsv('a')),
    'CSV of empty rows': () =>
      load(HEADER + '\n'.repeat(MAX_CSV_DELIMITERS - 10)),
    'CSV of one wide row': () =>
      load(HEADER + '"a",'.repeat(MAX_CSV_DELIMITERS - 10)),
    'xlsx that unpacks to 400 MB': () => load(packed),
    'the same, claiming 100 bytes': () => load(understateSize(packed)),
    'xlsx with a far corner cell': () =>
      load(workbook(rowXml([...Array(16_000).fill(''), 'x'], 1_000_000))),
  };
}

/** A damaged recording may be accepted or refused, but must never cause a 5xx. */
async function uploadDamagedRecordings(device: Client): Promise<void> {
  const metadata = SOUP.indexOf('moov');
  for (let count = 0; count < DAMAGED_RECORDINGS; count += 1) {
    const audio = Buffer.from(SOUP);
    const at = metadata + randomInt(SOUP.readUInt32BE(metadata - 4) - 8);
    audio.fill(count % 2 ? randomBytes(4) : 0, at, at + 4);
    const response = await device.upload({ audio });
    assert.ok([201, 415].includes(response.status), await response.text());
  }
}

/** Plays more audio than the cache holds, so that memory is measured with it full. */
async function fillAudioCache(device: Client): Promise<void> {
  for (let count = 0; count < 20; count += 1) {
    const audio = recordingOfSize(MAX_UPLOAD_BYTES);
    const link = await device.share({ audio });
    assert.ok(audio.equals(await device.listen(link)));
  }
}

export async function stressWithBadBodies(
  database: ScratchDatabase,
): Promise<void> {
  const server = await spawnServer(database.url);
  const memory = watchMemory(server.pid);
  const device = await server.api.asNewDevice();
  const phone = await startFamily(server.api);
  await fillAudioCache(device);

  for (const [name, attempt] of Object.entries(attempts(device, phone))) {
    const start = performance.now();
    const { status } = await attempt();
    const ms = Math.round(performance.now() - start);
    console.log(
      `${name.padEnd(30)} ${status} in ${ms} ms, peak so far ${memory.peakMb()} MB`,
    );
    assert.ok(status >= 400 && status < 500);
  }
  await uploadDamagedRecordings(device);
  console.log(
    `${DAMAGED_RECORDINGS} damaged recordings, peak ${memory.peakMb()} MB`,
  );

  assert.equal(await server.api.status('/healthz'), 200);
  assert.ok(memory.peakMb() <= MEMORY_CAP_MB, 'Too much memory');
  memory.stop();
  await server.stop();
}
