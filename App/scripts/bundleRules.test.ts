import { bundleProblems } from './bundleRules';

test.each(['App/dev/standIns/nfc.ts', 'Data/dev/sampleMemo.ts'])(
  'a bundle that holds %s may not ship',
  source => {
    expect(bundleProblems({ bytes: 1, sources: [source] })).toEqual([
      `${source} is for development and must not ship`,
    ]);
  },
);

test("a library's own dev folder may ship", () => {
  const sources = ['node_modules/library/dev/index.js'];

  expect(bundleProblems({ bytes: 1, sources })).toEqual([]);
});

test('4.5 MB of bytecode may ship', () => {
  const sources = ['App/index.js'];

  expect(bundleProblems({ bytes: 4_500_000, sources })).toEqual([]);
});

test('more than 4.5 MB of bytecode may not ship', () => {
  expect(bundleProblems({ bytes: 4_500_001, sources: [] })).toEqual([
    'the bytecode is over 4.50 MB',
  ]);
});
