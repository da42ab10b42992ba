import { useWindowDimensions } from 'react-native';

import useIsTextLarge from './useIsTextLarge';

/** True when room is short, because the text is large or the screen is small. */
export default function useIsCompact(): boolean {
  const { width, height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  return isTextLarge || width < 360 || height < 640;
}
