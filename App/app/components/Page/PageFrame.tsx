import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import {
  LastPressedContext,
  type RememberPress,
} from '../Control/LastPressedContext';

type Props = {
  isTab: boolean;
  pinned?: ReactNode;
  rememberPress: RememberPress;
  children: ReactNode;
};

/** Keeps a page clear of the system's bars and the keyboard. */
function PageFrame({
  isTab,
  pinned,
  rememberPress,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <LastPressedContext value={rememberPress}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: palette.page }]}
      >
        <View
          style={[styles.fill, safeArea]}
          onAccessibilityEscape={() =>
            navigation.canGoBack() && navigation.goBack()
          }
        >
          {children}
          {pinned && <View style={styles.pinned}>{pinned}</View>}
        </View>
      </KeyboardAvoidingView>
    </LastPressedContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinned: { padding: MARGIN, paddingTop: 8 },
});

export default PageFrame;
