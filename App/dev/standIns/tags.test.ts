import { tagFromHex } from './tags';

test.each(['d101', 'D1 01\n', 'd1:01', '0xD1, 0x01'])(
  '%j is read as two bytes',
  hex => {
    expect(tagFromHex(hex).bytes).toEqual([0xd1, 0x01]);
  },
);

test.each(['D1 0', 'keys'])('%j is refused as hex', hex => {
  expect(() => tagFromHex(hex)).toThrow('two hex digits');
});
