import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import disk from '@dev/libraryDoubles/fs';
import {
  box,
  closedM4a,
  FILE_TYPE_BOX,
  movieBox,
  uint32,
  UNCLOSED_M4A,
} from '@dev/libraryDoubles/m4a';
import log from '@dev/libraryDoubles/testLogger';

import measureRecording from './measureRecording';

function measure(...parts) {
  disk.put('/documents/take.m4a', Buffer.concat(parts));
  return measureRecording('/documents/take.m4a', log);
}

test('a closed recording has its length', async () => {
  expect(await measure(closedM4a(299_950))).toBe(299_950);
});

test('a real AAC recording has its length', async () => {
  const sample = readFileSync(
    `${__dirname}/../../../dev/samples/lentil-soup.m4a`,
  );

  expect((await measure(sample)) / 1000).toBeCloseTo(4.2, 1);
});

test.each([0, 1, 2])(
  'the header is found after %i bytes of padding',
  async length => {
    expect(
      await measure(
        FILE_TYPE_BOX,
        box('free', Buffer.alloc(length)),
        movieBox(1200),
      ),
    ).toBe(1200);
  },
);

test('the header is found after sound with a 64-bit size, as Android writes it', async () => {
  const sound = [
    uint32(1),
    Buffer.from('mdat'),
    uint32(0),
    uint32(20),
    Buffer.from('moov'),
  ];

  expect(await measure(FILE_TYPE_BOX, ...sound, movieBox(1200))).toBe(1200);
});

test('a header with 64-bit times is read', async () => {
  const versionAndDates = Buffer.concat([Buffer.of(1), Buffer.alloc(19)]);
  const header = box(
    'mvhd',
    versionAndDates,
    uint32(44_100),
    uint32(0),
    uint32(88_200),
  );

  expect(await measure(FILE_TYPE_BOX, box('moov', header))).toBe(2000);
});

test('a recording cut off by a kill has no length', async () => {
  expect(await measure(UNCLOSED_M4A)).toBeNull();
});

test('a header that was never filled in gives no length', async () => {
  expect(await measure(closedM4a(0))).toBeNull();
});

test('a missing file has no length', async () => {
  expect(await measureRecording('/documents/gone.m4a', log)).toBeNull();
});

test('random bytes have no length', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 64 }), async bytes => {
      expect(await measure(bytes)).toBeNull();
    }),
    { seed: 1 },
  );
});
