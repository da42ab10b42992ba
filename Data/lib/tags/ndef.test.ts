import { utf8 } from '../../dev/sampleRecords';
import { parseMessage } from './ndef';

const [T, U] = utf8('TU');

test('records come in the order they were written', () => {
  expect(parseMessage([0x91, 1, 2, U, 7, 8, 0x51, 1, 1, T, 9])).toEqual([
    { tnf: 1, type: 'U', payload: [7, 8] },
    { tnf: 1, type: 'T', payload: [9] },
  ]);
});

test('a long record has a length of four bytes', () => {
  const payload = Array(300).fill(7);

  expect(parseMessage([0xc1, 1, 0, 0, 1, 44, T, ...payload])).toEqual([
    { tnf: 1, type: 'T', payload },
  ]);
});

test('a record’s id is no part of its payload', () => {
  expect(parseMessage([0xd9, 1, 1, 2, T, 5, 6, 9])).toEqual([
    { tnf: 1, type: 'T', payload: [9] },
  ]);
});

test('chunks are joined into one record', () => {
  expect(
    parseMessage([0xb1, 1, 1, T, 7, 0x36, 0, 1, 8, 0x56, 0, 1, 9]),
  ).toEqual([{ tnf: 1, type: 'T', payload: [7, 8, 9] }]);
});

test('a record that is cut off is left out', () => {
  expect(parseMessage([0x91, 1, 1, U, 7, 0x51, 1, 5, T, 9])).toEqual([
    { tnf: 1, type: 'U', payload: [7] },
  ]);
});

test('what lies after the last record is not read', () => {
  expect(parseMessage([0xd1, 1, 1, U, 7, 0xd1, 1, 1, T, 9])).toHaveLength(1);
});
