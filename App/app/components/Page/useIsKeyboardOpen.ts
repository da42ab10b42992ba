import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS reports the keyboard before it moves.
const SHOW = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

export default function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const show = Keyboard.addListener(SHOW, () => setIsOpen(true));
    const hide = Keyboard.addListener(HIDE, () => setIsOpen(false));
    return () => {
      show.remove();
      hide.remove();
    };
  }, []);

  return isOpen;
}
