import { type ReactElement, useEffect, useState } from 'react';
import { DeviceEventEmitter, Keyboard as NativeKeyboard } from 'react-native';

// react-native-web drops keyboard listeners, so this stand-in takes them.
NativeKeyboard.addListener = (event, listener) =>
  DeviceEventEmitter.addListener(event, listener);

/** Takes the room of a phone's keyboard while one of the app's fields is typed in. */
export default function Keyboard(): ReactElement | null {
  const [isUp, setIsUp] = useState(false);

  useEffect(() => {
    const isTyping = (): boolean =>
      document.querySelector('.app textarea:focus') !== null;
    const listeners = new AbortController();
    document.addEventListener(
      'focusin',
      () => isTyping() && setIsUp(true),
      listeners,
    );
    // Going down at the start of a click would move the button away from under it.
    document.addEventListener(
      'pointerup',
      () => setIsUp(isTyping()),
      listeners,
    );
    return () => listeners.abort();
  }, []);

  useEffect(() => {
    DeviceEventEmitter.emit(isUp ? 'keyboardDidShow' : 'keyboardDidHide');
  }, [isUp]);

  return isUp ? <div className="keyboard">Keyboard</div> : null;
}
