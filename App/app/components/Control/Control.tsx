import { type ReactElement, type ReactNode, useContext, useRef } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import { TouchableRipple } from 'react-native-paper';

import { GAP, TARGET } from '@app/theme/metrics';

import { LastPressedContext } from './LastPressedContext';

type Props = AccessibilityProps & {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const PRESSED_SHADE = '#80808040';

/** The base of everything that can be pressed: a role, a label and 64 points. */
function Control({
  label,
  onPress,
  style,
  children,
  ...accessibility
}: Props): ReactElement {
  const { i18n } = useTranslation();
  const view = useRef<View>(null);
  const rememberPress = useContext(LastPressedContext);

  return (
    <TouchableRipple
      ref={view}
      borderless
      role="button"
      aria-label={label}
      accessibilityLanguage={i18n.language}
      rippleColor={PRESSED_SHADE}
      underlayColor={PRESSED_SHADE}
      style={[styles.control, style]}
      onPress={() => {
        rememberPress(view);
        onPress();
      }}
      {...accessibility}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
});

export default Control;
