import { isDevCode } from './isDevCode';

test.each(['App/dev/standIns/nfc.ts', 'Data/dev/sampleMemo.ts'])(
  '%s is dev code',
  source => {
    expect(isDevCode(source)).toBe(true);
  },
);

test.each(['App/index.js', 'node_modules/library/dev/index.js'])(
  '%s is not dev code',
  source => {
    expect(isDevCode(source)).toBe(false);
  },
);
