import { DeviceEventEmitter, Dimensions, type ScaledSize } from 'react-native';

import { previewSwitches } from '../state';

export const SCREEN_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

const FONT_SCALES = { normal: 1, double: 2 };
const CHANGED = 'previewScreenChanged';

function measureScreen(): ScaledSize {
  const { screenSize, textSize } = previewSwitches.get();
  const fontScale = FONT_SCALES[textSize];
  return { ...SCREEN_SIZES[screenSize], scale: devicePixelRatio, fontScale };
}

/**
 * Makes `Dimensions` describe the frame. react-native-web reports the browser's
 * window and a font scale of 1, and refuses `Dimensions.set`.
 */
export function reportFrameAsWindow(): void {
  let size = measureScreen();
  Dimensions.get = () => size;
  Dimensions.addEventListener = (_type, listener) =>
    DeviceEventEmitter.addListener(CHANGED, listener);
  previewSwitches.subscribe(() => {
    size = measureScreen();
    DeviceEventEmitter.emit(CHANGED, { window: size, screen: size });
  });
}
