import { AppError } from '@app/errors';

import logger from './logger';

const PRIVATE = 'Blood pressure pills, tag 04A1B2C3D4E580';

afterEach(() => jest.restoreAllMocks());

describe.each(['warn', 'error'])('%s', level => {
  test.each([
    ['an error', new TypeError(PRIVATE), 'TypeError'],
    [
      'an error’s own fields',
      Object.assign(new Error(), { path: PRIVATE, code: PRIVATE }),
      'Error',
    ],
    [
      'an app error and its cause',
      new AppError('notStored', {
        cause: new RangeError(PRIVATE),
        memoName: PRIVATE,
      }),
      'notStored, caused by RangeError',
    ],
    ['a thrown string', PRIVATE, 'string'],
    ['a thrown object', { name: PRIVATE }, 'object'],
  ])('logs nothing private from %s', (_kind, error, logged) => {
    const output = jest.spyOn(console, level).mockImplementation();

    logger('scan')[level]('Could not save', error);

    expect(output.mock.calls).toEqual([[`[scan] Could not save: ${logged}`]]);
  });
});
