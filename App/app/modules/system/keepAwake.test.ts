import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import keepAwake from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen is held awake', () => {
  keepAwake.set(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the screen is let go', () => {
  keepAwake.set(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
