import { audioFileName } from './sendCopy';

test.each([
  ['血圧の薬', '血圧の薬.m4a'],
  ['1/2 pill at 8:00?', '1_2 pill at 8_00_.m4a'],
  ['../pills', '__pills.m4a'],
  ['Two\nlines', 'Two_lines.m4a'],
])('the title %j is sent as %j', (title, name) => {
  expect(audioFileName(title)).toBe(name);
});
