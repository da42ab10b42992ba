import { useWindowDimensions } from 'react-native';

/** True when words need the room that decoration would take. */
export default function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
