import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useId,
  useRef,
} from 'react';
import {
  type AccessibilityProps,
  type GestureResponderEvent,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import { useAcceptTap } from '../DoubleTapProvider';
import { PageFocusContext } from '../Page/PageFocusContext';

type Props = AccessibilityProps & {
  ref?: RefObject<View | null>;
  label: string;
  disabled?: boolean;
  /** Lets quick taps on this control through, as a stepper's + needs. */
  repeatable?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * The base of everything that can be pressed. It has a role, a label and a
 * 64 pt target, and it ignores the second tap of a double tap.
 */
function Control({
  ref,
  label,
  repeatable = false,
  onPress,
  style,
  children,
  ...touchableProps
}: Props): ReactElement {
  const { i18n } = useTranslation();
  const palette = usePalette();
  const { rememberPress } = useContext(PageFocusContext);
  const acceptTap = useAcceptTap();
  const controlId = useId();
  const ownRef = useRef<View>(null);
  const viewRef = ref ?? ownRef;

  function handlePress(event?: GestureResponderEvent): void {
    const touch = event?.nativeEvent;
    // TalkBack and keyboards send a click that has no coordinates.
    const position =
      touch?.pageX === undefined ? null : { x: touch.pageX, y: touch.pageY };
    if (!acceptTap({ controlId, position, repeatable })) return;

    rememberPress(viewRef);
    onPress();
  }

  return (
    <TouchableRipple
      ref={viewRef}
      borderless
      role="button"
      aria-label={label}
      accessibilityLanguage={i18n.language}
      rippleColor={palette.pressed}
      underlayColor={palette.pressed}
      style={[styles.control, style]}
      onPress={handlePress}
      // Without this, VoiceOver fakes a touch wherever its focus has jumped to.
      onAccessibilityTap={touchableProps.disabled ? undefined : handlePress}
      {...touchableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
  },
});

export default Control;
