import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

/** Declares tests for behaviour that only one platform has. */
export function onlyOn(
  platform: 'ios' | 'android',
  declareTests: () => void,
): void {
  if (Platform.OS === platform) declareTests();
}
