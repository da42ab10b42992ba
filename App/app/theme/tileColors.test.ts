import { tileColorForLabel } from './tileColors';

test('a tag label has one colour, however it is capitalised', () => {
  expect(tileColorForLabel('FREEZER ')).toBe(tileColorForLabel('Freezer'));
});

test('numbered tag labels differ in colour from their neighbours', () => {
  expect(tileColorForLabel('Box 1')).not.toBe(tileColorForLabel('Box 2'));
});

test('a memo without a tag label is blue', () => {
  expect(tileColorForLabel('')).toBe('blue');
});
