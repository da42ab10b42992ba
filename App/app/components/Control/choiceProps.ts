import { type AccessibilityProps, Platform } from 'react-native';

/** The role and state of a control that is one choice among several. */
export default function choiceProps(selected: boolean): AccessibilityProps {
  // On iOS, React Native says "radio button, checked" in English in every language.
  if (Platform.OS === 'ios')
    return { role: 'button', 'aria-selected': selected };
  return { role: 'radio', 'aria-checked': selected };
}
