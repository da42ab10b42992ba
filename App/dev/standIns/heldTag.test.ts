import { readContent } from '@tapeko/data/tags/content';

import { createHeldTag } from './heldTag';
import { createSwitches } from './switches';
import {
  blankTag,
  linkTag,
  lockedTag,
  textTag,
  tooSmallTag,
  unformattedTag,
} from './tags';

const url = 'https://tapeko.test/m/6f1c2a0e-8f43-4c55-9d0b-2f6f6f1a7c11';

function hold(tag, switches = {}) {
  return createHeldTag(tag, createSwitches({ ...switches }));
}

test('a written tag reads back its link and title', async () => {
  const title = { text: 'Χάπια', lang: 'el' };

  const records = await hold(blankTag()).write({ url, title });

  expect(readContent(records)).toMatchObject({ uris: [url], texts: [title] });
});

test.each([
  ['readOnly', lockedTag()],
  ['tooSmall', tooSmallTag()],
])('a tag that is %s refuses a write', async (failure, tag) => {
  await expect(hold(tag).write({ url })).rejects.toMatchObject({
    code: failure,
  });

  expect(tag.bytes).toEqual([]);
});

test.each([
  ['unchanged', textTag('Spare keys').bytes],
  ['erased', []],
  ['written', linkTag(url).bytes],
])('a slip can fail a write and leave the tag %s', async (slip, bytes) => {
  const tag = textTag('Spare keys');

  await expect(hold(tag, { slip }).write({ url })).rejects.toThrow(
    'writeFailed',
  );

  expect(tag.bytes).toEqual(bytes);
});

test('the write after a slip succeeds', async () => {
  const held = hold(blankTag(), { slip: 'erased' });
  await expect(held.write({ url })).rejects.toThrow();

  expect(await held.write({ url })).toHaveLength(1);
});

test('formatting writes the link alone and reads nothing back', async () => {
  const tag = unformattedTag();

  const records = await hold(tag).write({
    url,
    title: { text: 'Soup', lang: 'en' },
  });

  expect(records).toBeNull();
  expect(tag.bytes).toEqual(linkTag(url).bytes);
});

test('an iPhone cannot use an unformatted tag', () => {
  const held = hold(unformattedTag(), { reading: 'systemSheet' });

  expect(held.access).toBe('unsupported');
});
